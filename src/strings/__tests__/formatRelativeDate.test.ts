import { formatRelativeDate } from '../formatRelativeDate';

test.each([
  ['2026-05-10T00:05', /^Today$/],
  ['2026-05-09T23:55', /^Yesterday$/],
  ['2026-05-04T12:00', /^6 days ago$/],
  ['2026-05-03T12:00', /2026/],
])('on 10 May, local time %s reads %s', (timestamp, expectedPattern) => {
  expect(formatRelativeDate(timestamp, new Date('2026-05-10T09:00'))).toMatch(expectedPattern);
});
