import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Text } from '@/components/ui';
import { getFallMoveIndex } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import type { Attempt, Beta } from '@/domain/types';
import { strings } from '@/strings';
import { describeAttempt } from '@/strings/describeAttempts';
import { describeMove } from '@/strings/describeMove';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface AttemptRowProps {
  beta: Beta;
  steps: MoveStep[];
  attemptNumber: number;
  attempt: Attempt;
  onDelete: (attempt: Attempt) => void;
}

export const AttemptRow = memo(function AttemptRow({
  beta,
  steps,
  attemptNumber,
  attempt,
  onDelete,
}: AttemptRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const moveIndex = getFallMoveIndex(attempt, beta.moves);
  return (
    <View style={styles.row}>
      {moveIndex === null ? (
        <Icon name="checkmark-circle" color="successText" />
      ) : (
        <Icon name="arrow-down-circle-outline" color="errorText" />
      )}
      <View accessible style={styles.texts}>
        <Text variant="strong">{describeAttempt(attempt, beta.moves)}</Text>
        {moveIndex !== null && (
          <Text variant="secondary" color="mutedText">
            {attempt.moveId === null
              ? strings.attempts.deletedMove
              : describeMove(steps[moveIndex])}
          </Text>
        )}
        {attempt.note ? <Text variant="secondary">{attempt.note}</Text> : null}
      </View>
      <IconButton
        icon="trash-outline"
        label={strings.attempts.deleteLabel(attemptNumber)}
        onPress={() => onDelete(attempt)}
      />
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: spacing.sm,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1, padding: spacing.md, paddingRight: 0 },
  });
