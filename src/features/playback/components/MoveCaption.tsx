import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, useIsLandscape } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { fonts, radii, spacing, type Theme, useStyles } from '@/theme';

// The height does not depend on the text, so that the wall keeps its size from move to move.
const MIN_HEIGHT = 124;
const WINDOW_HEIGHT_FRACTION = 0.15;

interface MoveCaptionProps {
  step: MoveStep;
  moveCount: number;
}

export function MoveCaption({ step, moveCount }: MoveCaptionProps): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const { technique, note } = step.move;
  const { moveIndex, pose, changedLimbs, sectionName } = step;

  return (
    <View style={isLandscape ? styles.fill : { height }}>
      <ScrollView
        key={moveIndex}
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
        <Text variant="display">{describeMove(step)}</Text>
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
