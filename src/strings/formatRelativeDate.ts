import { formatCount } from './formatCount';

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

function getLocalDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** "Today", "Yesterday" or "3 days ago" within a week; otherwise the date in the phone's format. */
export function formatRelativeDate(isoTimestamp: string, now = new Date()): string {
  const date = new Date(isoTimestamp);
  const dayCount = getLocalDayNumber(now) - getLocalDayNumber(date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount > 1 && dayCount < 7
    ? `${formatCount(dayCount, 'day')} ago`
    : dateFormat.format(date);
}
