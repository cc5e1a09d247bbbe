import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { getSections } from '@/domain/sections';
import type { Beta } from '@/domain/types';
import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

import { AttemptBar, getBarHeight, MAX_BAR_HEIGHT } from './AttemptBar';
import { groupAttemptsByDay } from '../rules/groupAttemptsByDay';

const LABEL_HEIGHT = 16;
const AXIS_WIDTH = 64;
/** The chart is not virtualised, so it shows only the latest attempts. */
const MAX_BAR_COUNT = 100;

/** A bar for each attempt, grouped by day, over a grid line for each section's start and the top. */
export function AttemptChart({ beta: { attempts, moves } }: { beta: Beta }): ReactElement {
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const gridLines = [
    ...getSections(moves).map(({ name, firstMoveIndex }) => ({
      name,
      height: getBarHeight(firstMoveIndex - 1, moves.length),
    })),
    { name: strings.attempts.chartTop, height: MAX_BAR_HEIGHT },
  ];

  return (
    <View accessible role="img" aria-label={strings.attempts.chartTitle}>
      {gridLines.map(({ name, height }, index) => {
        const distanceToNext = (gridLines.at(index + 1)?.height ?? Infinity) - height;
        return (
          <View key={height} style={[styles.gridLine, { bottom: LABEL_HEIGHT + height }]}>
            <Text
              variant="badge"
              color="mutedText"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.gridLabel}
            >
              {distanceToNext >= spacing.md ? name : ''}
            </Text>
          </View>
        );
      })}
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={styles.plot}
        contentContainerStyle={styles.days}
      >
        {groupAttemptsByDay(attempts.slice(-MAX_BAR_COUNT)).map((dayAttempts) => (
          <View key={dayAttempts[0].id} style={styles.day}>
            <View style={styles.bars}>
              {dayAttempts.map((attempt) => (
                <AttemptBar key={attempt.id} attempt={attempt} moves={moves} />
              ))}
            </View>
            <Text variant="badge" color="mutedText" allowFontScaling={false} style={styles.date}>
              {strings.attempts.chartDay(dayAttempts[0].createdAt)}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    gridLine: {
      position: 'absolute',
      left: 0,
      right: 0,
      borderBottomWidth: 1,
      borderColor: colors.border,
    },
    gridLabel: { width: AXIS_WIDTH },
    plot: { height: MAX_BAR_HEIGHT + 2 * LABEL_HEIGHT + spacing.xs, marginLeft: AXIS_WIDTH },
    days: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'space-around', gap: spacing.md },
    day: { alignItems: 'center' },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
    date: { lineHeight: LABEL_HEIGHT },
  });
