import { buf as updateCrcByBytes } from 'crc-32';

const POLYNOMIAL = 0xedb88320;
const BLOCK_BYTES = 16;

/** What the low and the high 16 bits of the register become after 32 shifts. */
interface WordTables {
  low: Int32Array;
  high: Int32Array;
}

let wordTables: WordTables | undefined;

function createWordTables(): WordTables {
  const byteTable = new Int32Array(2 ** 8).map((_, value) => {
    let register = value;
    for (let bit = 0; bit < 8; bit += 1) {
      register = (register >>> 1) ^ (register & 1 ? POLYNOMIAL : 0);
    }
    return register;
  });
  const shiftByte = (register: number): number => byteTable[register & 0xff] ^ (register >>> 8);
  const high = new Int32Array(2 ** 16).map((_, value) => shiftByte(shiftByte(value)));
  return { high, low: high.map((register) => high[register & 0xffff] ^ (register >>> 16)) };
}

/**
 * Continues a CRC-32, which starts at 0. Without a JIT the time goes on array reads: this takes
 * three for four bytes, where the crc-32 package takes eight. It assumes a little-endian CPU.
 */
export function updateCrc(bytes: Uint8Array, crc: number): number {
  if (bytes.byteOffset % 4 !== 0) return updateCrcByBytes(bytes, crc);
  wordTables ??= createWordTables();
  const { low, high } = wordTables;
  const tailOffset = bytes.length - (bytes.length % BLOCK_BYTES);
  const wordCount = tailOffset / 4;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, wordCount);

  let register = ~crc;
  for (let index = 0; index < wordCount; index += 4) {
    register ^= words[index];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 1];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 2];
    register = low[register & 0xffff] ^ high[register >>> 16] ^ words[index + 3];
    register = low[register & 0xffff] ^ high[register >>> 16];
  }
  return updateCrcByBytes(bytes.subarray(tailOffset), ~register);
}
