import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, EmptyState, Screen, Text } from '@/components/ui';
import { getClimbProgress, listBetaAttempts } from '@/domain/attempts';
import { getMoveSteps, type MoveStep } from '@/domain/moveSteps';
import type { Beta, Climb } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useToday } from '@/store/useToday';
import { strings } from '@/strings';
import { describeProgress, summarizeAttempts } from '@/strings/describeAttempts';
import { joinDetails } from '@/strings/joinDetails';
import { MAX_CONTENT_WIDTH, radii, spacing, type Theme, useStyles } from '@/theme';

import { AttemptChart } from '../components/AttemptChart';
import { AttemptRow } from '../components/AttemptRow';

function listTriedBetas({ betas, attempts }: Climb): Beta[] {
  const betaIds = new Set(attempts.map(({ betaId }) => betaId));
  return betas.filter(({ id }) => betaIds.has(id));
}

function indexStepsByMoveId(climb: Climb): Map<string | null, MoveStep> {
  const steps = listTriedBetas(climb).flatMap((beta) => getMoveSteps(climb, beta));
  return new Map(steps.map((step) => [step.move.id, step]));
}

/** The climb's log, or the part of it that is on one beta. */
export function AttemptsScreen({ navigation, route }: ScreenProps<'Attempts'>): ReactElement {
  const styles = useStyles(createStyles);
  const climb = useOpenClimb();
  const today = useToday();
  const stepsByMoveId = useMemo(() => indexStepsByMoveId(climb), [climb]);
  const [betaId, setBetaId] = useState(route.params?.betaId);
  const { attempts: attemptStrings } = strings;

  const isMixed = climb.attempts.some((attempt) => attempt.betaId !== climb.attempts[0].betaId);
  const filterBetas = isMixed ? listTriedBetas(climb) : [];
  const beta = filterBetas.find(({ id }) => id === betaId);
  const attempts = beta ? listBetaAttempts(climb, beta.id) : climb.attempts;
  const summary = beta
    ? summarizeAttempts(attempts, beta.moves)
    : joinDetails([
        attemptStrings.attemptCount(attempts.length),
        describeProgress(getClimbProgress(climb)),
      ]);

  const header = (
    <View style={styles.header}>
      {isMixed && (
        <ChipRow>
          {[undefined, ...filterBetas].map((filterBeta) => (
            <Chip
              key={filterBeta?.id ?? ''}
              label={filterBeta?.name ?? attemptStrings.allBetas}
              isSelected={filterBeta === beta}
              onPress={() => setBetaId(filterBeta?.id)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.card}>
        <Text role="heading" variant="heading">
          {summary}
        </Text>
        <AttemptChart climb={climb} attempts={attempts} />
      </View>
    </View>
  );

  return (
    <Screen title={attemptStrings.title} subtitle={climb.name}>
      <View style={styles.column}>
        {attempts.length === 0 ? (
          <EmptyState
            icon="stats-chart-outline"
            title={attemptStrings.emptyTitle}
            message={attemptStrings.emptyMessage}
          />
        ) : (
          <FlashList
            data={attempts.toReversed()}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={header}
            renderItem={({ item }) => (
              <AttemptRow
                climb={climb}
                attempt={item}
                fallStep={stepsByMoveId.get(item.moveId)}
                today={today}
              />
            )}
          />
        )}
        <Button
          icon="add"
          label={attemptStrings.logAttempt}
          onPress={() => navigation.navigate('LogAttempt', { betaId: beta?.id })}
          style={styles.logButton}
        />
      </View>
    </Screen>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    list: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
    header: { gap: spacing.md },
    card: {
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    logButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  });
