import { gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { updateCrc } from '../zip/updateCrc';

/** A gzip file ends with the CRC-32 and the size of its content. */
function computeExpectedCrc(bytes) {
  return gzipSync(bytes).subarray(-8).readInt32LE();
}

test('updateCrc agrees with zlib wherever the input is split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, offset) => {
      const crc = updateCrc(bytes.subarray(offset), updateCrc(bytes.subarray(0, offset), 0));

      expect(crc).toBe(computeExpectedCrc(bytes));
    }),
    { seed: 1 },
  );
});
