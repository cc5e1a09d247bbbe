import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Text, useIsLandscape } from '@/components/ui';
import { getChangedLimbs, type Pose } from '@/domain/pose';
import type { Move } from '@/domain/types';
import { strings } from '@/strings';
import { fonts, radii, spacing, type Theme, useStyles } from '@/theme';

// The height does not depend on the text, so that the wall keeps its size from move to move.
const MIN_HEIGHT = 124;
const WINDOW_HEIGHT_SHARE = 0.15;

interface MoveCaptionProps {
  moves: Move[];
  poses: Pose[];
  moveIndex: number;
  description: string;
  sectionName?: string;
}

export function MoveCaption({
  moves,
  poses,
  moveIndex,
  description,
  sectionName,
}: MoveCaptionProps): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const height = Math.max(MIN_HEIGHT, useWindowDimensions().height * WINDOW_HEIGHT_SHARE);
  const { technique, note } = moves[moveIndex];
  const pose = poses[moveIndex];

  return (
    <View style={isLandscape ? styles.fill : { height }}>
      <ScrollView
        key={moveIndex}
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        <View style={styles.facts}>
          <Text variant="heading" color="mutedText">
            {strings.climbing.moveOfTotal(moveIndex + 1, moves.length)}
          </Text>
          {getChangedLimbs(poses[moveIndex - 1], pose).map((limb) => (
            <LimbBadge key={limb} limb={limb} isReleased={pose[limb]?.state === 'released'} />
          ))}
          {sectionName !== undefined && (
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
        <Text variant="display">{description}</Text>
        {note ? (
          <Text variant="heading" style={styles.note}>
            {note}
          </Text>
        ) : null}
        {moves.length === 1 && <Text color="mutedText">{strings.playback.singleMoveHint}</Text>}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
    facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
    section: { flexGrow: 1, flexShrink: 1, flexBasis: 48 },
    technique: {
      marginLeft: 'auto',
      paddingHorizontal: spacing.md,
      borderRadius: radii.md,
      backgroundColor: colors.selected,
    },
    note: { fontFamily: fonts.regular },
  });
