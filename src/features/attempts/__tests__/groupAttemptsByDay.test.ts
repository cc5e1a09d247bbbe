import { buildAttempt } from '@test/support/builders';

import { groupAttemptsByDay } from '../rules/groupAttemptsByDay';

test('attempts are grouped by the local date', () => {
  const dates = [
    new Date(2026, 4, 1, 0, 5),
    new Date(2026, 4, 1, 23, 55),
    new Date(2026, 4, 2, 0, 5),
  ];
  const attempts = dates.map((date) => buildAttempt({ createdAt: date.toISOString() }));

  expect(groupAttemptsByDay(attempts).map((group) => group.length)).toEqual([2, 1]);
});
