const POLYNOMIAL = 0xedb88320;
const BLOCK_BYTES = 32;

/** What the low 8 bits of the register become after 8 shifts. */
const BYTE_TABLE = new Int32Array(2 ** 8).map((_, value) => {
  let register = value;
  for (let bit = 0; bit < 8; bit += 1) {
    register = (register >>> 1) ^ (register & 1 ? POLYNOMIAL : 0);
  }
  return register;
});

/** What the low and the high 16 bits of the register become after 32 shifts. */
interface WordTables {
  low: Int32Array;
  high: Int32Array;
}

let wordTables: WordTables | undefined;

function shiftByte(register: number): number {
  return BYTE_TABLE[register & 0xff] ^ (register >>> 8);
}

function createWordTables(): WordTables {
  const high = new Int32Array(2 ** 16).map((_, value) => shiftByte(shiftByte(value)));
  return { high, low: high.map((register) => high[register & 0xffff] ^ (register >>> 16)) };
}

function updateCrcByBytes(bytes: Uint8Array, crc: number): number {
  return ~bytes.reduce((register, byte) => shiftByte(register ^ byte), ~crc);
}

/**
 * Continues a CRC-32, which starts at 0. Without a JIT the time goes on array reads, and this takes
 * three for four bytes, where a byte-wise table takes eight. It assumes a little-endian CPU.
 */
export function updateCrc(bytes: Uint8Array, crc: number): number {
  if (bytes.byteOffset % 4 !== 0) return updateCrcByBytes(bytes, crc);
  wordTables ??= createWordTables();
  const { low, high } = wordTables;
  const tailOffset = bytes.length - (bytes.length % BLOCK_BYTES);
  const wordCount = tailOffset / 4;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);

  let register = ~crc;
  for (let index = 0; index < wordCount; index += 8) {
    register ^= words[index];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 1];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 2];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 3];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 4];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 5];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 6];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 7];
    register = low[register & 0xffff] ^ high[register >>> 16];
  }
  return updateCrcByBytes(bytes.subarray(tailOffset), ~register);
}
