import { type ReactElement, useReducer, useState } from 'react';

import { usePoseSequence } from '@/canvas';
import { IconButton, Screen, SectionMenu } from '@/components/ui';
import { getSections, type Section } from '@/domain/sections';
import type { ScreenProps } from '@/routeTypes';
import { useBeta } from '@/store/useBeta';
import { strings } from '@/strings';

import { QuizQuestion } from '../components/QuizQuestion';
import { QuizResult } from '../components/QuizResult';
import { listQuestions } from '../rules/questions';
import { createQuizState, reduceQuizState } from '../rules/quizState';

export function RecallQuizScreen({ route }: ScreenProps<'RecallQuiz'>): ReactElement {
  // A snapshot keeps the questions valid even if a failed write removes moves.
  const [{ climb, beta }] = useState(useBeta(route.params.betaId));
  const sequence = usePoseSequence(climb, beta.moves);
  const hasSections = getSections(beta.moves).length > 0;
  const [isMenuOpen, setIsMenuOpen] = useState(hasSections);
  const [section, setSection] = useState<Section | null>(null);
  const [state, dispatch] = useReducer(reduceQuizState, sequence.steps, (steps) =>
    createQuizState(listQuestions(steps, null)),
  );
  const quiz = { climb, beta, sequence, state, dispatch };
  const isFinished = state.questionIndex === state.questions.length;

  function startQuiz(chosenSection: Section | null): void {
    setSection(chosenSection);
    dispatch({ type: 'start', questions: listQuestions(sequence.steps, chosenSection) });
  }

  return (
    <Screen
      title={strings.recallQuiz.title}
      subtitle={section ? `${beta.name} · ${section.name}` : beta.name}
      background={isFinished ? 'page' : 'surface'}
      headerRight={
        hasSections && (
          <IconButton
            variant="header"
            icon="bookmark-outline"
            label={strings.recallQuiz.chooseSection}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
    >
      {isFinished ? (
        <QuizResult quiz={quiz} onRestart={() => startQuiz(section)} />
      ) : (
        <QuizQuestion quiz={quiz} />
      )}
      {isMenuOpen && (
        <SectionMenu
          title={strings.recallQuiz.sectionMenuTitle}
          moves={beta.moves}
          onChoose={startQuiz}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
