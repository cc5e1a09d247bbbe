import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  HintStrip,
  ResetViewButton,
  useAnnotationShapes,
  useViewport,
  WallCanvas,
  WallLayout,
} from '@/canvas';
import { Button, ButtonRow, playLightHaptic, Screen } from '@/components/ui';
import { toggleValue } from '@/domain/collections';
import { findItemAt } from '@/domain/snapping';
import type { Hold, Protection } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { buildPickerRings, selectWallParts } from '../rules/wallParts';

/** The first step of a new climb on the open climb's wall: which holds and protection it keeps. */
export function HoldPickerScreen({ navigation }: ScreenProps<'HoldPicker'>): ReactElement {
  const [source] = useState(useOpenClimb());
  const [keptIds, setKeptIds] = useState<string[]>([]);
  const [focusedIndex, setFocusedIndex] = useState(0);
  const items = [...source.holds, ...source.protection];
  const areAllKept = keptIds.length === items.length;
  const { climbForm, climbing } = strings;

  const viewport = useViewport(source);
  const { canvasPixelsPerScreenPoint } = viewport;
  const wall = useMemo(
    () => ({ ...source, ...selectWallParts(source, keptIds) }),
    [source, keptIds],
  );
  const keptShapes = useAnnotationShapes(wall, viewport);
  const staticShapes = useMemo(
    () => [...keptShapes, ...buildPickerRings(source, keptIds, canvasPixelsPerScreenPoint)],
    [source, keptIds, canvasPixelsPerScreenPoint, keptShapes],
  );

  function toggleItem(item?: Hold | Protection): void {
    if (!item) return;
    playLightHaptic();
    setKeptIds((ids) => toggleValue(ids, item.id));
  }

  const focusedItem = items[focusedIndex];
  const focusedName =
    'kind' in focusedItem ? climbing.protectionKinds[focusedItem.kind] : climbing.untypedHold;
  const stepper = {
    index: focusedIndex,
    count: items.length,
    description: climbForm.pickerItem(
      focusedName,
      focusedIndex + 1,
      keptIds.includes(focusedItem.id),
    ),
    onStep: setFocusedIndex,
    onActivate: () => toggleItem(focusedItem),
  };

  return (
    <Screen
      title={strings.climbDetail.newClimbOnWall}
      subtitle={climbing.holdCount(wall.holds.length)}
      background="surface"
    >
      <WallLayout
        wall={
          <WallCanvas
            photoUri={source.photoUri}
            viewport={viewport}
            staticShapes={staticShapes}
            accessibility={{ stepper }}
            onTap={(touch) => toggleItem(findItemAt(source, items, touch))}
          >
            <View style={styles.resetButton}>
              <ResetViewButton viewport={viewport} />
            </View>
          </WallCanvas>
        }
      >
        <HintStrip
          hint={
            source.protection.length > 0 ? climbForm.pickProtectionHint : climbForm.pickHoldsHint
          }
        />
        <View style={styles.buttons}>
          <ButtonRow>
            <Button
              variant="secondary"
              label={areAllKept ? climbForm.startClean : climbForm.keepAll}
              onPress={() => setKeptIds(areAllKept ? [] : items.map(({ id }) => id))}
            />
            <Button
              label={climbForm.next}
              onPress={() => navigation.navigate('NewClimb', { keptIds })}
            />
          </ButtonRow>
        </View>
      </WallLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
