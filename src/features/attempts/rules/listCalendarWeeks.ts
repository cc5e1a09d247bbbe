const DAYS_PER_WEEK = 7;
/** The most that a month spans. A constant count keeps the month buttons under the finger. */
const WEEK_COUNT = 6;

/** The weeks of the month that contains `date`. Each starts on `firstWeekday`; Sunday is 0. */
export function listCalendarWeeks(date: Date, firstWeekday: number): Date[][] {
  const getDay = (dayNumber: number): Date =>
    new Date(date.getFullYear(), date.getMonth(), dayNumber);
  const precedingDayCount = (getDay(1).getDay() + DAYS_PER_WEEK - firstWeekday) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      getDay(1 - precedingDayCount + weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
