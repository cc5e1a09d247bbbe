export const recallQuiz = {
  title: 'Test me',
  chooseSection: 'Choose a section',
  sectionMenuTitle: 'Test me on',
  progress: (questionNumber: number, questionCount: number): string =>
    `${questionNumber} of ${questionCount}`,
  question: (moveNumber: number): string => `What’s move ${moveNumber}?`,
  correct: (moveNumber: number): string => `Move ${moveNumber} was right.`,
  partlyCorrect: 'Right so far. There’s more to this move.',
  incorrect: (moveNumber: number): string => `Not quite. Move ${moveNumber} is:`,
  skipped: (moveNumber: number): string => `Move ${moveNumber} is:`,
  hints: {
    drag: 'Drag a limb to where it goes, or pick one below.',
    dragOrClip: 'Drag a limb to where it goes, or tap a piece to clip it.',
    placeLimb: (limbName: string): string => `Tap where the ${limbName.toLowerCase()} goes.`,
    revealed: 'This counts as a miss, unless you knew it.',
  },
  show: 'Show',
  continue: 'Continue',
  markCorrect: 'I knew it',
  score: (correctCount: number, questionCount: number): string =>
    `${correctCount} of ${questionCount} right`,
  perfectMessage: 'No misses. You know these moves.',
  missedMoves: 'Missed moves',
  retryMissed: 'Practise these',
  restart: 'Start again',
  emptyTitle: 'Nothing to test here',
  emptyMessage: 'A test needs a move after the start in which a limb moves or you clip.',
};
