import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { getFallMoveIndex } from '@/domain/attempts';
import type { Attempt, Move } from '@/domain/types';
import { type Theme, useStyles } from '@/theme';

import { getBarHeight } from '../rules/chartLayout';

export function AttemptBar({ attempt, moves }: { attempt: Attempt; moves: Move[] }): ReactElement {
  const styles = useStyles(createStyles);
  const moveIndex = getFallMoveIndex(attempt, moves);
  const height = getBarHeight(moveIndex ?? moves.length, moves.length);
  return (
    <View style={styles.column}>
      {moveIndex === null ? (
        <Icon name="checkmark-circle" size={16} color="successText" />
      ) : (
        <Text variant="badge" allowFontScaling={false}>
          {moveIndex + 1}
        </Text>
      )}
      <View style={[styles.bar, moveIndex === null && styles.sent, { height }]} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: { alignItems: 'center', backgroundColor: colors.surface },
    bar: {
      width: 20,
      minHeight: 2,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.gradeBadge,
    },
    sent: { backgroundColor: colors.success },
  });
