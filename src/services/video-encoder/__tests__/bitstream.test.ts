import { writeResidualBlocks } from '../cavlc';
import * as tables from '../cavlcTables';
import { NalUnitWriter } from '../NalUnitWriter';
import { BLOCK_POSITIONS, createPicture } from '../picture';

/** The bits between the NAL unit's header and its trailing bits. */
function getPayloadBits(write) {
  const writer = new NalUnitWriter(1);
  write(writer);
  const bytes = [...writer.finishUnit().subarray(1)];
  return bytes
    .map((byte) => byte.toString(2).padStart(8, '0'))
    .join('')
    .replace(/10*$/, '');
}

test.each([
  [0, '1'],
  [1, '010'],
  [6, '00111'],
  [3600, '00000000000111000010001'],
])('the unsigned Exp-Golomb code of %i is %s', (value, expectedBits) => {
  expect(getPayloadBits((writer) => writer.writeUnsignedGolomb(value))).toBe(expectedBits);
});

test.each([
  [0, '1'],
  [1, '010'],
  [-2, '00101'],
])('the signed Exp-Golomb code of %i is %s', (value, expectedBits) => {
  expect(getPayloadBits((writer) => writer.writeSignedGolomb(value))).toBe(expectedBits);
});

test('a start code in the payload gets an emulation prevention byte', () => {
  const writer = new NalUnitWriter(5);

  writer.writeBits(0x000001, 24);

  expect([...writer.finishUnit()]).toEqual([0x65, 0, 0, 3, 1, 0x80]);
});

test('CAVLC writes a block as its token, signs, levels, zero count and zero runs', () => {
  const levels = { mask: 0b10111010, values: [0, 3, 0, 1, -1, -1, 0, 1] };
  const plane = createPicture({ width: 16, height: 16 }).luma;
  const blocks = BLOCK_POSITIONS.map((position) => ({ ...position, levels }));

  const bits = getPayloadBits((writer) =>
    writeResidualBlocks(writer, { plane, blocks }, 1, 16, 0, 0),
  );

  const firstBlockBits = ['0000100', '011', '10010', '111', '101101'].join('');
  expect(bits.slice(0, firstBlockBits.length)).toBe(firstBlockBits);
});

test.each(Object.entries(tables))('no code in %s is a prefix of another', (name, table) => {
  const codeSets = name.startsWith('COEFF_TOKENS') ? [table.flat()] : table;

  const ambiguousCodes = codeSets.flatMap((codes) => {
    const words = codes.map(({ value, bitCount }) => value.toString(2).padStart(bitCount, '0'));
    return words.filter((word) => words.filter((other) => other.startsWith(word)).length > 1);
  });

  expect(ambiguousCodes).toEqual([]);
});

test('a long run of zero bytes gets an emulation prevention byte after each pair', () => {
  const writer = new NalUnitWriter(5);

  writer.writeBits(0, 32);
  writer.writeBits(0, 8);

  expect([...writer.finishUnit()]).toEqual([0x65, 0, 0, 3, 0, 0, 3, 0, 0x80]);
});
