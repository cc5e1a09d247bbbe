const LENGTH_PREFIX_BYTE_COUNT = 4;
const EMULATION_PREVENTION_BYTE = 3;

const INITIAL_BYTE_COUNT = 256;

/** Clause 7.4.1: the payload must not contain a start code. */
function insertEmulationPrevention(payload: Uint8Array): Uint8Array {
  // At most one byte is inserted for every two.
  const unit = new Uint8Array(Math.ceil(payload.length * 1.5));
  let copiedCount = 0;
  let insertedCount = 0;
  for (let index = payload.indexOf(0); index !== -1; index = payload.indexOf(0, index + 2)) {
    if (payload[index + 1] === 0 && payload[index + 2] <= EMULATION_PREVENTION_BYTE) {
      unit.set(payload.subarray(copiedCount, index + 2), copiedCount + insertedCount);
      copiedCount = index + 2;
      unit[copiedCount + insertedCount] = EMULATION_PREVENTION_BYTE;
      insertedCount += 1;
    }
  }
  unit.set(payload.subarray(copiedCount), copiedCount + insertedCount);
  return unit.subarray(0, payload.length + insertedCount);
}

/** Writes one NAL unit (ITU-T H.264, clause 7.3.1), most significant bit first. */
export class NalUnitWriter {
  private bytes = new Uint8Array(INITIAL_BYTE_COUNT);
  private byteCount = 0;
  /** The 32 bits that follow `bytes`, of which the lowest `freeBitCount` are not yet written. */
  private word = 0;
  private freeBitCount = 32;

  constructor(nalUnitType: number) {
    this.writeBits(3, 3); // forbidden_zero_bit, nal_ref_idc: every picture is a reference
    this.writeBits(nalUnitType, 5);
  }

  /** u(n) of clause 7.2, for a `bitCount` of at most 32. */
  writeBits(value: number, bitCount: number): void {
    const freeBitCount = this.freeBitCount - bitCount;
    if (freeBitCount > 0) {
      this.word |= value << freeBitCount;
      this.freeBitCount = freeBitCount;
    } else {
      this.appendWord(this.word | (value >>> (0 - freeBitCount)));
      this.word = freeBitCount ? value << (freeBitCount + 32) : 0;
      this.freeBitCount = freeBitCount + 32;
    }
  }

  private appendWord(word: number): void {
    const { byteCount } = this;
    if (byteCount === this.bytes.length) {
      const grownBytes = new Uint8Array(byteCount * 4);
      grownBytes.set(this.bytes);
      this.bytes = grownBytes;
    }
    const { bytes } = this;
    bytes[byteCount] = word >> 24;
    bytes[byteCount + 1] = word >> 16;
    bytes[byteCount + 2] = word >> 8;
    bytes[byteCount + 3] = word;
    this.byteCount = byteCount + 4;
  }

  /** ue(v) of clause 9.1, for a `value` below 65,535. */
  writeUnsignedGolomb(value: number): void {
    const leadingZeroCount = 31 - Math.clz32(value + 1);
    this.writeBits(value + 1, 2 * leadingZeroCount + 1);
  }

  /** se(v) of clause 9.1.1. */
  writeSignedGolomb(value: number): void {
    this.writeUnsignedGolomb(value > 0 ? 2 * value - 1 : -2 * value);
  }

  /** Appends rbsp_trailing_bits (clause 7.3.2.11) and returns the unit. */
  finishUnit(): Uint8Array {
    this.writeBits(1, 1);
    this.appendWord(this.word);
    const byteCount = this.byteCount - (this.freeBitCount >> 3);
    return insertEmulationPrevention(this.bytes.subarray(0, byteCount));
  }
}

/** An MP4 sample holds each NAL unit after its length (ISO/IEC 14496-15). */
export function prefixWithLength(nalUnit: Uint8Array): Uint8Array {
  const sample = new Uint8Array(LENGTH_PREFIX_BYTE_COUNT + nalUnit.length);
  new DataView(sample.buffer).setUint32(0, nalUnit.length);
  sample.set(nalUnit, LENGTH_PREFIX_BYTE_COUNT);
  return sample;
}
