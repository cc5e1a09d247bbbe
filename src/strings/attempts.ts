import type { ClimbStatus } from '@/domain/types';

import { formatCount } from './formatCount';

const dayFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const fullDayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});
const monthFormat = new Intl.DateTimeFormat(undefined, { month: 'long', year: 'numeric' });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'narrow' });

export const attempts = {
  title: 'Attempts',
  logAttempt: 'Log attempt',
  editAttempt: 'Edit attempt',
  statuses: {
    untried: 'Not tried',
    project: 'Project',
    sent: 'Sent',
    flashed: 'Flashed',
  } satisfies Record<ClimbStatus, string>,
  note: 'Note (optional)',
  notePlaceholder: 'Foot slipped, too warm…',
  hints: { fall: 'Tap the wall where you fell', start: 'Tap the wall where you started' },
  markers: { fall: 'FELL', start: 'FROM' },
  earlierMove: { fall: 'Fell a move earlier', start: 'Started a move earlier' },
  laterMove: { fall: 'Fell a move later', start: 'Started a move later' },
  noMove: 'Where did you fall?',
  beta: 'Beta',
  noBeta: 'No beta',
  allBetas: 'All',
  link: 'Link',
  day: 'Day',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  formatMonth: (date: Date): string => monthFormat.format(date),
  formatWeekday: (date: Date): string => weekdayFormat.format(date),
  formatFullDay: (date: Date): string => fullDayFormat.format(date),
  discardTitles: { create: 'Discard this attempt?', edit: 'Discard your changes?' },
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
  outcome: 'Outcome',
  sent: 'Sent',
  topped: 'Topped',
  fell: 'Fell',
  fellAtMove: (moveNumber: number): string => `Fell at move ${moveNumber}`,
  startedAtMove: (moveNumber: number): string => `Started at move ${moveNumber}`,
  linkFromMove: (moveNumber: number): string => `Link from move ${moveNumber}`,
  linkToTop: (link: string): string => `${link} to the top`,
  linkToFall: (link: string, fall: string): string => `${link}, ${fall.toLowerCase()}`,
  flashLogged: 'Flash logged. Well climbed!',
  sendLogged: 'Send logged. Well climbed!',
  logged: (result: string): string => `Logged: ${result.toLowerCase()}`,
  updated: 'Attempt updated',
  deleted: 'Attempt deleted',
  attemptCount: (count: number): string => formatCount(count, 'attempt'),
  maxMove: (moveNumber: number): string => `High point: move ${moveNumber}`,
  chartTitle: 'How far each attempt got',
  chartTop: 'Top',
  chartLimit: (count: number): string => `The chart shows the latest ${count}.`,
  chartDay: (isoTimestamp: string): string => dayFormat.format(new Date(isoTimestamp)),
  emptyTitle: 'No attempts yet',
  emptyMessage: 'Log each go to see how far you get and where you fall.',
  deleteAttempt: 'Delete attempt',
};
