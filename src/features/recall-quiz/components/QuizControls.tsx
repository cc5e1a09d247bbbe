import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Button, ButtonRow, Touchable } from '@/components/ui';
import { LIMBS } from '@/domain/types';
import { strings } from '@/strings';
import { MAX_CONTENT_WIDTH, radii, spacing, type Theme, useStyles } from '@/theme';

import type { Quiz, QuizInput } from '../hooks/useQuizInput';

/**
 * The controls are the same for every question of a beta, so that they do not reveal the answer.
 * A revealed move can be marked correct, which is how a screen reader's user answers.
 */
export function QuizControls({ quiz, input }: { quiz: Quiz; input: QuizInput }): ReactElement {
  const styles = useStyles(createStyles);
  const isRevealed = quiz.state.missReason !== null;
  const hasRelease = quiz.beta.moves.some(({ limbs }) =>
    LIMBS.some((limb) => limbs[limb]?.state === 'released'),
  );

  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {LIMBS.map((limb) => (
          <Touchable
            key={limb}
            role="radio"
            aria-label={strings.climbing.limbs[limb]}
            aria-checked={limb === input.selectedLimb}
            disabled={isRevealed}
            onPress={() => input.toggleLimb(limb)}
            style={[styles.limb, limb === input.selectedLimb && styles.selected]}
          >
            <LimbBadge limb={limb} size={28} />
          </Touchable>
        ))}
        {hasRelease && (
          <Button
            variant="secondary"
            label={strings.betaEditor.releaseLimb}
            disabled={!input.selectedLimb}
            onPress={input.releaseLimb}
          />
        )}
      </View>
      {isRevealed ? (
        <ButtonRow>
          <Button
            variant="secondary"
            label={strings.recallQuiz.markCorrect}
            onPress={() => quiz.dispatch({ type: 'markCorrect' })}
          />
          <Button
            label={strings.recallQuiz.continue}
            onPress={() => quiz.dispatch({ type: 'continue' })}
          />
        </ButtonRow>
      ) : (
        <Button
          variant="secondary"
          icon="eye-outline"
          label={strings.recallQuiz.show}
          onPress={input.skipQuestion}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    controls: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      alignSelf: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingBottom: spacing.md,
    },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    limb: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      backgroundColor: colors.inset,
    },
    selected: { backgroundColor: colors.selected },
  });
