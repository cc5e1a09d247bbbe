import { formatByteCount } from '../formatByteCount';

test.each([
  [1, '1 KB'],
  [174_224, '175 KB'],
  [999_600, '1 MB'],
  [2_417_382, '2.4 MB'],
  [204_400_000, '204 MB'],
  [4_500_000_000, '4.5 GB'],
])('formatByteCount(%i) is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
