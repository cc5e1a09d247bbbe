import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { findAttemptBeta, isFlash, isFromGround, isSend } from '@/domain/attempts';
import type { MoveStep } from '@/domain/moveSteps';
import type { Attempt, Climb } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';
import { describeAttempt } from '@/strings/describeAttempts';
import { describeMove } from '@/strings/describeMove';
import { formatRelativeDate } from '@/strings/formatRelativeDate';
import { joinDetails } from '@/strings/joinDetails';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface AttemptRowProps {
  climb: Climb;
  attempt: Attempt;
  fallStep?: MoveStep;
  today: Date;
}

function AttemptIcon({ climb, attempt }: Pick<AttemptRowProps, 'climb' | 'attempt'>): ReactElement {
  if (!isFromGround(attempt)) return <Icon name="git-commit-outline" color="warningText" />;
  if (!isSend(attempt)) return <Icon name="arrow-down-circle-outline" color="errorText" />;
  return <Icon name={isFlash(climb, attempt) ? 'flash' : 'checkmark-circle'} color="successText" />;
}

/** A tap opens the attempt for correction. */
export const AttemptRow = memo(function AttemptRow({
  climb,
  attempt,
  fallStep,
  today,
}: AttemptRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation<AppNavigation>();
  const betaName = climb.betas.length > 1 ? findAttemptBeta(climb, attempt)?.name : null;
  const details = joinDetails([betaName, fallStep && describeMove(fallStep)]);
  return (
    <Touchable
      accessibilityHint={strings.attempts.editAttempt}
      onPress={() => navigation.navigate('LogAttempt', { attemptId: attempt.id })}
      style={styles.row}
    >
      <AttemptIcon climb={climb} attempt={attempt} />
      <View style={styles.texts}>
        <Text variant="strong">
          {joinDetails([
            describeAttempt(climb, attempt),
            formatRelativeDate(attempt.createdAt, today),
          ])}
        </Text>
        {details !== '' && (
          <Text variant="secondary" color="mutedText">
            {details}
          </Text>
        )}
        {attempt.note !== '' && <Text variant="secondary">{attempt.note}</Text>}
      </View>
      <Icon name="chevron-forward" size={18} color="mutedText" />
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1, padding: spacing.md },
  });
