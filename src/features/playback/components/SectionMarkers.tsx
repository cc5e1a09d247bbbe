import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { clamp } from '@/domain/geometry';
import { isInRange, type MoveRange, type Section } from '@/domain/sections';
import { spacing, type Theme, useStyles } from '@/theme';

/** Roughly how far the centre of the slider's thumb stays from each end of the slider. */
const THUMB_INSET = 12;
/** As a percentage of the track. A narrower section has room for only a letter or two. */
const MIN_NAMED_WIDTH = 8;

export interface SectionMarkersProps {
  sections: Section[];
  loopRange: MoveRange | null;
  moveCount: number;
}

/** Drawn behind the scrubber: each section's start and name, and a tint where it is looped. */
export const SectionMarkers = memo(function SectionMarkers({
  sections,
  loopRange,
  moveCount,
}: SectionMarkersProps): ReactElement {
  const styles = useStyles(createStyles);
  const getPercentage = (position: number): number => clamp(position / (moveCount - 1), 0, 1) * 100;

  return (
    <View aria-hidden style={styles.track}>
      {sections.map(({ name, firstMoveIndex, lastMoveIndex }) => {
        const isLooped = loopRange !== null && isInRange(firstMoveIndex, loopRange);
        const start = getPercentage(firstMoveIndex - 0.5);
        const end = getPercentage(lastMoveIndex + 0.5);
        return (
          <View
            key={firstMoveIndex}
            style={[
              styles.section,
              isLooped && styles.looped,
              { left: `${start}%`, width: `${end - start}%` },
            ]}
          >
            <Text
              variant="badge"
              color={isLooped ? 'text' : 'mutedText'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.name}
            >
              {end - start >= MIN_NAMED_WIDTH && name}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      position: 'absolute',
      top: spacing.md,
      bottom: -2,
      left: THUMB_INSET,
      right: THUMB_INSET,
      pointerEvents: 'none',
    },
    section: {
      position: 'absolute',
      height: '100%',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      borderLeftWidth: 2,
      borderColor: colors.accent,
    },
    looped: { backgroundColor: `${colors.accent}4D` },
    name: { marginLeft: spacing.xs },
  });
