import type { MovePart, Question } from './questions';

export interface QuizState {
  questions: Question[];
  /** Equals `questions.length` once the quiz is finished. */
  questionIndex: number;
  /** The parts of the current question that were answered or revealed. */
  visibleParts: MovePart[];
  /** Why the current question's move is revealed; null while it is hidden. */
  missReason: 'incorrect' | 'skipped' | null;
  missedQuestions: Question[];
}

export type QuizAction =
  | { type: 'start'; questions: Question[] }
  | { type: 'answer'; part: MovePart; isOnTarget: boolean }
  | { type: 'skip' }
  | { type: 'continue' }
  | { type: 'markCorrect' };

export function createQuizState(questions: Question[]): QuizState {
  return { questions, questionIndex: 0, visibleParts: [], missReason: null, missedQuestions: [] };
}

function advanceQuestion(state: QuizState): QuizState {
  return { ...state, questionIndex: state.questionIndex + 1, visibleParts: [], missReason: null };
}

function revealMove(
  state: QuizState,
  question: Question,
  missReason: QuizState['missReason'],
): QuizState {
  const missedQuestions = [...state.missedQuestions, question];
  return { ...state, visibleParts: question.parts, missReason, missedQuestions };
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

  const pendingParts = question.parts.filter((part) => !state.visibleParts.includes(part));
  if (!action.isOnTarget || !pendingParts.includes(action.part)) {
    return revealMove(state, question, 'incorrect');
  }
  return pendingParts.length === 1
    ? advanceQuestion(state)
    : { ...state, visibleParts: [...state.visibleParts, action.part] };
}
