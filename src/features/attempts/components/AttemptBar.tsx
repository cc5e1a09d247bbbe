import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { findAttemptBeta, getFallMoveIndex, isFromGround, isSend } from '@/domain/attempts';
import type { Attempt, Climb } from '@/domain/types';
import { type Theme, useStyles } from '@/theme';

import { getBarRange } from '../rules/chartLayout';

export function AttemptBar({ climb, attempt }: { climb: Climb; attempt: Attempt }): ReactElement {
  const styles = useStyles(createStyles);
  const moveIndex = getFallMoveIndex(attempt, findAttemptBeta(climb, attempt)?.moves ?? []);
  const { bottom, top } = getBarRange(climb, attempt);
  return (
    <View style={[styles.column, { marginBottom: bottom }]}>
      {isSend(attempt) && <Icon name="checkmark-circle" size={16} color="successText" />}
      {moveIndex !== null && (
        <Text variant="badge" allowFontScaling={false}>
          {moveIndex + 1}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          isSend(attempt) && styles.send,
          !isFromGround(attempt) && styles.link,
          { height: top - bottom },
        ]}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: { alignItems: 'center', backgroundColor: colors.surface },
    bar: {
      width: 20,
      borderTopLeftRadius: 4,
      borderTopRightRadius: 4,
      backgroundColor: colors.gradeBadge,
    },
    send: { backgroundColor: colors.success },
    link: { borderRadius: 4, backgroundColor: colors.warning },
  });
