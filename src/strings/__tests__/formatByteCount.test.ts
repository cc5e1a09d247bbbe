import { MAX_VIDEO_BYTES } from '@/domain/limits';

import { formatByteCount } from '../formatByteCount';

test.each([
  [1, '1 KB'],
  [174_224, '171 KB'],
  [1_040_000, '1 MB'],
  [2_417_382, '2.3 MB'],
  [MAX_VIDEO_BYTES, '200 MB'],
  [4_500_000_000, '4.2 GB'],
])('formatByteCount(%i) is %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
