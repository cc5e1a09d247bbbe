import { appendSuffix, limitTextInput, truncateText } from '../text';

test('truncateText counts an emoji as one character', () => {
  expect(truncateText('🧗🧗🧗', 2)).toBe('🧗🧗');
});

test('appendSuffix shortens the text, not the suffix', () => {
  expect(appendSuffix('Long name', ' (2)', 8)).toBe('Long (2)');
});

test('limitTextInput cuts a paste at the limit', () => {
  expect(limitTextInput('ab', 'abcdef', 4)).toBe('abcd');
});

test('limitTextInput ignores typing in the middle of a full field', () => {
  expect(limitTextInput('abcd', 'abXcd', 4)).toBe('abcd');
});
