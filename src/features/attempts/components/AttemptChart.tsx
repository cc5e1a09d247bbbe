import { memo, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { findAttemptBeta } from '@/domain/attempts';
import type { Attempt, Climb } from '@/domain/types';
import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

import { AttemptBar } from './AttemptBar';
import { getGridLines, MAX_BAR_HEIGHT } from '../rules/chartLayout';
import { groupAttemptsByDay } from '../rules/groupAttemptsByDay';

const LABEL_HEIGHT = 16;
const AXIS_WIDTH = 64;
/** The chart is not virtualised, so it shows only the latest attempts. */
const MAX_BAR_COUNT = 100;

/** A bar for each attempt, grouped by day, over the sections of the beta if they share one. */
export const AttemptChart = memo(function AttemptChart({
  climb,
  attempts,
}: {
  climb: Climb;
  attempts: Attempt[];
}): ReactElement {
  const styles = useStyles(createStyles);
  const scrollRef = useRef<ScrollView>(null);
  const hasOneBeta = attempts.every(({ betaId }) => betaId === attempts[0].betaId);
  const sharedBeta = hasOneBeta ? findAttemptBeta(climb, attempts[0]) : undefined;
  const scrollToNewest = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  return (
    <>
      <View accessible role="img" aria-label={strings.attempts.chartTitle}>
        {getGridLines(sharedBeta?.moves ?? []).map(({ label, height }) => (
          <View key={height} style={[styles.gridLine, { bottom: LABEL_HEIGHT + height }]}>
            <Text
              variant="badge"
              color="mutedText"
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.gridLabel}
            >
              {label}
            </Text>
          </View>
        ))}
        <ScrollView
          ref={scrollRef}
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          onLayout={scrollToNewest}
          onContentSizeChange={scrollToNewest}
          style={styles.plot}
          contentContainerStyle={styles.days}
        >
          {groupAttemptsByDay(attempts.slice(-MAX_BAR_COUNT)).map((dayAttempts) => (
            <View key={dayAttempts[0].id} style={styles.day}>
              <View style={styles.bars}>
                {dayAttempts.map((attempt) => (
                  <AttemptBar key={attempt.id} climb={climb} attempt={attempt} />
                ))}
              </View>
              <Text variant="badge" color="mutedText" allowFontScaling={false} style={styles.date}>
                {strings.attempts.chartDay(dayAttempts[0].createdAt)}
              </Text>
            </View>
          ))}
        </ScrollView>
      </View>
      {attempts.length > MAX_BAR_COUNT && (
        <Text variant="caption" color="mutedText">
          {strings.attempts.chartLimit(MAX_BAR_COUNT)}
        </Text>
      )}
    </>
  );
});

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
