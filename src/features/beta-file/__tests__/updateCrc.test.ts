import { buf as computeExpectedCrc } from 'crc-32';
import * as fc from 'fast-check';

import { updateCrc } from '../zip/updateCrc';

test('updateCrc agrees with the crc-32 package wherever the input is split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, offset) => {
      const crc = updateCrc(bytes.subarray(offset), updateCrc(bytes.subarray(0, offset), 0));

      expect(crc).toBe(computeExpectedCrc(bytes));
    }),
    { seed: 1 },
  );
});
