import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, useIsLandscape, useScrollReset } from '@/components/ui';
import { clamp } from '@/domain/geometry';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { fonts, radii, spacing, type Theme, useStyles } from '@/theme';

import { estimateCaptionHeight, getDescriptionVariant } from '../rules/captionLayout';

const MIN_HEIGHT = 124;
/** A caption that needs more scrolls. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;

interface MoveCaptionProps {
  steps: MoveStep[];
  moveIndex: number;
}

export function MoveCaption({ steps, moveIndex }: MoveCaptionProps): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const scrollRef = useScrollReset(moveIndex);
  const window = useWindowDimensions();
  // In landscape, the column beside the wall is about as wide as the window's shorter side.
  const textWidth = (Math.min(window.width, window.height) - 2 * spacing.lg) / window.fontScale;
  // One height for the whole beta, so that the wall keeps its size from move to move.
  const contentHeight = useMemo(
    () => Math.max(...steps.map((item) => estimateCaptionHeight(item, textWidth))),
    [steps, textWidth],
  );
  const height = clamp(
    spacing.md + contentHeight * window.fontScale,
    MIN_HEIGHT,
    MAX_WINDOW_HEIGHT_FRACTION * window.height,
  );
  const step = steps[moveIndex];
  const moveCount = steps.length;
  const description = describeMove(step);
  const { technique, note } = step.move;
  const { pose, changedLimbs, sectionName } = step;

  return (
    <View style={isLandscape ? styles.fill : { height }}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        <View style={styles.metadata}>
          <Text variant="heading" color="mutedText">
            {strings.climbing.moveOfTotal(moveIndex + 1, moveCount)}
          </Text>
          {changedLimbs.map((limb) => (
            <LimbBadge key={limb} limb={limb} isReleased={pose[limb]?.state === 'released'} />
          ))}
          {sectionName !== null && (
            <Text variant="heading" color="accentText" numberOfLines={1} style={styles.section}>
              {sectionName}
            </Text>
          )}
          {technique && (
            <Text variant="heading" color="onSelected" style={styles.technique}>
              {strings.climbing.techniques[technique]}
            </Text>
          )}
        </View>
        <Text variant={getDescriptionVariant(description, textWidth)}>{description}</Text>
        {note ? (
          <Text variant="heading" style={styles.note}>
            {note}
          </Text>
        ) : null}
        {moveCount === 1 && <Text color="mutedText">{strings.playback.singleMoveHint}</Text>}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    metadata: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    section: { flexGrow: 1, flexShrink: 1, flexBasis: 48 },
    technique: {
      marginLeft: 'auto',
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      backgroundColor: colors.selected,
    },
    note: { fontFamily: fonts.regular },
  });
