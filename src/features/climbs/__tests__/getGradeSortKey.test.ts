import { getGradeSortKey } from '../rules/getGradeSortKey';

test.each([
  [['VB', 'V2', 'Ｖ５', 'V10']],
  [['5.9', '5.10a', '5.10a R', '5.10b']],
  [['6a', '6A+', '6a+/6b', 'Font 6B']],
  [['V0', '5.9', '6a', '7-', '5.12a', '7b+', 'V10']],
  [['9c', '9c+/9c+', 'E5 6b', 'E10 7a', 'V99', 'Yellow', '']],
])('%j is in order', (expectedGrades) => {
  const grades = expectedGrades
    .toReversed()
    .sort((a, b) => (getGradeSortKey(a) < getGradeSortKey(b) ? -1 : 1));

  expect(grades).toEqual(expectedGrades);
});
