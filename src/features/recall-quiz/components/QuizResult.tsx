import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, EmptyState, MoveRow, ScrollPage, Text } from '@/components/ui';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing } from '@/theme';

import type { Quiz } from '../hooks/useQuizInput';

interface QuizResultProps {
  quiz: Quiz;
  onRestart: () => void;
}

export function QuizResult({ quiz, onRestart }: QuizResultProps): ReactElement {
  const navigation = useNavigation();
  const { beta, sequence, state, dispatch } = quiz;
  const { questions, missedQuestions } = state;
  const { recallQuiz } = strings;
  const score = recallQuiz.score(questions.length - missedQuestions.length, questions.length);
  const restartButton = (
    <Button variant="secondary" label={recallQuiz.restart} onPress={onRestart} />
  );

  if (questions.length === 0) {
    return (
      <EmptyState
        icon="school-outline"
        title={recallQuiz.emptyTitle}
        message={recallQuiz.emptyMessage}
      />
    );
  }
  if (missedQuestions.length === 0) {
    return (
      <EmptyState icon="trophy-outline" title={score} message={recallQuiz.perfectMessage}>
        <Button label={strings.common.done} onPress={navigation.goBack} />
        {restartButton}
      </EmptyState>
    );
  }
  return (
    <ScrollPage
      footer={
        <ButtonRow>
          {restartButton}
          <Button
            label={recallQuiz.retryMissed}
            onPress={() => dispatch({ type: 'start', questions: missedQuestions })}
          />
        </ButtonRow>
      }
    >
      <Text role="heading" variant="display" style={styles.score}>
        {score}
      </Text>
      <Text role="heading" variant="heading">
        {recallQuiz.missedMoves}
      </Text>
      <View style={styles.moves}>
        {missedQuestions.map(({ moveIndex }) => {
          const { technique } = beta.moves[moveIndex];
          return (
            <MoveRow
              key={moveIndex}
              moveIndex={moveIndex}
              text={describeMove(sequence.steps[moveIndex])}
              detail={technique && strings.climbing.techniques[technique]}
            />
          );
        })}
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  score: { paddingVertical: spacing.xxl, textAlign: 'center' },
  moves: { gap: spacing.xs },
});
