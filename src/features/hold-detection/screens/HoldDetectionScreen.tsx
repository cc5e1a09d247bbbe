import { type ReactElement, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { HintStrip, useAnnotationShapes, WallLayout } from '@/canvas';
import { Button, Screen, Slider } from '@/components/ui';
import { addHolds } from '@/domain/edits/holds';
import type { WallTouch } from '@/domain/snapping';
import { EditorCanvas, useEditorViewport } from '@/features/editor-shell';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb, useServices } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing, wallColors } from '@/theme';

import { useAreaDrag } from '../hooks/useAreaDrag';
import { useHoldDetection } from '../hooks/useHoldDetection';
import { buildSuggestionRing } from '../rules/buildSuggestionRing';
import {
  createSuggestedHolds,
  listSuggestions,
  NO_CORRECTIONS,
  removeArea,
  toggleSuggestion,
} from '../rules/suggestions';

export function HoldDetectionScreen({
  navigation,
  route,
}: ScreenProps<'HoldDetection'>): ReactElement {
  const { photoPath, holdType } = route.params;
  const climb = useOpenClimb();
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const { detection, isDetecting, runDetection, clearDetection } = useHoldDetection(photoPath);
  const [corrections, setCorrections] = useState(NO_CORRECTIONS);
  const suggestions = useMemo(
    () => listSuggestions(climb, detection?.holds ?? [], corrections),
    [climb, detection, corrections],
  );
  const hasFoundHolds = detection !== null && detection.holds.length > 0;
  const { title, hints, ...labels } = strings.holdDetection;

  const viewport = useEditorViewport(climb);
  const { canvasPixelsPerScreenPoint } = viewport;
  const annotationShapes = useAnnotationShapes(climb, viewport);
  const staticShapes = useMemo(
    () => [
      ...annotationShapes,
      ...suggestions.flatMap((suggestion) =>
        buildSuggestionRing(climb, suggestion, canvasPixelsPerScreenPoint),
      ),
    ],
    [annotationShapes, climb, suggestions, canvasPixelsPerScreenPoint],
  );
  const { drag, movingShapes } = useAreaDrag(viewport, (area) =>
    setCorrections((current) => removeArea(current, area)),
  );

  function getHint(): string {
    if (isDetecting) return hints.searching;
    if (!detection) return hints.tapHold;
    if (detection.isRock) return hints.naturalRock;
    if (!hasFoundHolds) return hints.nothingFound;
    return suggestions.length > 0 ? hints.review : hints.allMarked;
  }

  function handleTap(touch: WallTouch): void {
    if (hasFoundHolds) {
      setCorrections((current) => toggleSuggestion(climb, detection.holds, current, touch));
    } else void runDetection(touch.point, 1);
  }

  function restartDetection(): void {
    clearDetection();
    setCorrections(NO_CORRECTIONS);
  }

  function addSuggestions(): void {
    const holds = createSuggestedHolds(suggestions, holdType, createId);
    if (applyEdit((current) => addHolds(current, holds))) navigation.popTo('WallEditor');
  }

  return (
    <Screen title={title} subtitle={climb.name} background="surface">
      <WallLayout
        wall={
          <>
            <EditorCanvas
              photoUri={photoPath}
              viewport={viewport}
              staticShapes={staticShapes}
              movingShapes={movingShapes}
              drag={hasFoundHolds ? drag : undefined}
              onTap={handleTap}
            >
              {isDetecting && (
                <ActivityIndicator
                  aria-label={hints.searching}
                  size="large"
                  color={wallColors.highlight}
                  style={styles.progress}
                />
              )}
            </EditorCanvas>
            <HintStrip
              hint={getHint()}
              isWarning={detection !== null && !hasFoundHolds && !isDetecting}
            />
          </>
        }
      >
        <View style={styles.controls}>
          <Slider
            label={labels.tolerance}
            min={0.4}
            max={1.6}
            step={0.15}
            value={detection?.tolerance ?? 1}
            disabled={!hasFoundHolds}
            onRelease={(tolerance) => detection && runDetection(detection.tap, tolerance)}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={labels.anotherColor}
              disabled={!hasFoundHolds}
              onPress={restartDetection}
              style={styles.action}
            />
            <Button
              label={labels.addHolds(suggestions.length)}
              disabled={suggestions.length === 0}
              onPress={addSuggestions}
              style={styles.action}
            />
          </View>
        </View>
      </WallLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', inset: 0, backgroundColor: wallColors.overlay },
  controls: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
