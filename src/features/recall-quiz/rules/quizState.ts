import type { MoveStep } from '@/domain/moveSteps';

import { listMoveParts, type MovePart } from './questions';

export interface QuizState {
  questions: MoveStep[];
  /** Equals `questions.length` once the quiz is finished. */
  questionIndex: number;
  /** The parts of the current question that were answered or revealed. */
  visibleParts: MovePart[];
  /** Why the current question's move is revealed; null while it is hidden. */
  missReason: 'incorrect' | 'skipped' | null;
  missedQuestions: MoveStep[];
}

export type QuizAction =
  | { type: 'start'; questions: MoveStep[] }
  | { type: 'answer'; part: MovePart; isOnTarget: boolean }
  | { type: 'skip' }
  | { type: 'continue' }
  | { type: 'markCorrect' };

export function createQuizState(questions: MoveStep[]): QuizState {
  return { questions, questionIndex: 0, visibleParts: [], missReason: null, missedQuestions: [] };
}

function advanceQuestion(state: QuizState): QuizState {
  return { ...state, questionIndex: state.questionIndex + 1, visibleParts: [], missReason: null };
}

function revealMove(
  state: QuizState,
  question: MoveStep,
  missReason: QuizState['missReason'],
): QuizState {
  const missedQuestions = [...state.missedQuestions, question];
  return { ...state, visibleParts: listMoveParts(question), missReason, missedQuestions };
}

export function reduceQuizState(state: QuizState, action: QuizAction): QuizState {
  if (action.type === 'start') return createQuizState(action.questions);
  if (action.type === 'continue') return state.missReason ? advanceQuestion(state) : state;
  if (action.type === 'markCorrect') {
    const missedQuestions = state.missedQuestions.slice(0, -1);
    return state.missReason ? advanceQuestion({ ...state, missedQuestions }) : state;
  }

  const question = state.questions.at(state.questionIndex);
  if (!question || state.missReason) return state;
  if (action.type === 'skip') return revealMove(state, question, 'skipped');

  const pendingParts = listMoveParts(question).filter((part) => !state.visibleParts.includes(part));
  if (!action.isOnTarget || !pendingParts.includes(action.part)) {
    return revealMove(state, question, 'incorrect');
  }
  return pendingParts.length === 1
    ? advanceQuestion(state)
    : { ...state, visibleParts: [...state.visibleParts, action.part] };
}
