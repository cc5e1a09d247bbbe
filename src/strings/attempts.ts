import { formatCount } from './formatCount';

const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });

export const attempts = {
  title: 'Attempts',
  logAttempt: 'Log attempt',
  note: 'Note (optional)',
  notePlaceholder: 'Foot slipped, too warm…',
  fallHint: 'Or tap the move you fell at',
  discardTitle: 'Discard this attempt?',
  discardMessage: 'To keep your note, tap Sent or the move you fell at.',
  discard: 'Discard',
  sent: 'Sent',
  fellAtMove: (moveNumber: number): string => `Fell at move ${moveNumber}`,
  sendLogged: 'Send logged. Well climbed!',
  fallLogged: (moveNumber: number): string => `Fall at move ${moveNumber} logged`,
  attemptCount: (count: number): string => formatCount(count, 'attempt'),
  maxMove: (moveNumber: number): string => `High point: move ${moveNumber}`,
  deletedMove: 'This move has since been deleted',
  chartTitle: 'How far each attempt got',
  chartTop: 'Top',
  chartLimit: (count: number): string => `The chart shows the latest ${count}.`,
  chartDay: (isoTimestamp: string): string => dayFormat.format(new Date(isoTimestamp)),
  emptyTitle: 'No attempts yet',
  emptyMessage: 'Log each go to see how far you get and where you fall.',
  deleteAttempt: 'Delete attempt',
  deleteLabel: (attemptNumber: number): string => `Delete attempt ${attemptNumber}`,
  deleteTitle: 'Delete this attempt?',
  deleteMessage: (summary: string): string => `${summary}. This can’t be undone.`,
};
