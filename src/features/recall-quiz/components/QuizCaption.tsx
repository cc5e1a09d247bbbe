import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Text, useIsLandscape } from '@/components/ui';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing } from '@/theme';

import type { Quiz } from '../hooks/useQuizInput';
import type { QuizState } from '../rules/quizState';

function getFeedback(state: QuizState): string {
  const { questions, questionIndex, visibleParts, missReason, missedQuestions } = state;
  const { recallQuiz } = strings;
  if (missReason) return recallQuiz[missReason](questions[questionIndex].moveIndex + 1);
  if (visibleParts.length > 0) return recallQuiz.partlyCorrect;
  const previousQuestion = questions[questionIndex - 1];
  return questionIndex === 0 || missedQuestions.includes(previousQuestion)
    ? ''
    : recallQuiz.correct(previousQuestion.moveIndex + 1);
}

function getPrompt({ climb, beta, sequence, state }: Quiz): string {
  const { moveIndex } = state.questions[state.questionIndex];
  if (!state.missReason) return strings.recallQuiz.question(moveIndex + 1);
  const description = describeMove(sequence.steps[moveIndex]);
  const { technique } = beta.moves[moveIndex];
  return technique ? `${description} · ${strings.climbing.techniques[technique]}` : description;
}

export function QuizCaption({ quiz }: { quiz: Quiz }): ReactElement {
  const isLandscape = useIsLandscape();
  const { questions, questionIndex, missReason } = quiz.state;
  const feedback = getFeedback(quiz.state);
  const prompt = getPrompt(quiz);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${feedback} ${prompt}`);
  }, [feedback, prompt]);

  return (
    <View style={isLandscape ? styles.fill : styles.fixedHeight}>
      <ScrollView key={prompt} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.statusRow}>
          <Text
            variant="label"
            color={missReason ? 'errorText' : 'successText'}
            style={styles.fill}
          >
            {feedback}
          </Text>
          <Text variant="label" color="mutedText">
            {strings.recallQuiz.progress(questionIndex + 1, questions.length)}
          </Text>
        </View>
        <Text variant="title">{prompt}</Text>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The wall keeps its size from question to question.
  fixedHeight: { height: 84 },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  statusRow: { flexDirection: 'row', gap: spacing.sm },
});
