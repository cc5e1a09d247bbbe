const LENGTH_PREFIX_BYTE_COUNT = 4;
const EMULATION_PREVENTION_BYTE = 3;

/** With 7 pending bits, this many more fit in a positive 32-bit integer. */
const MAX_APPENDED_BIT_COUNT = 24;

/** Clause 7.4.1: the payload must not contain a start code. */
function insertEmulationPrevention(bytes: number[]): void {
  for (let index = bytes.indexOf(0); index !== -1; index = bytes.indexOf(0, index + 1)) {
    if (bytes[index + 1] === 0 && bytes[index + 2] <= EMULATION_PREVENTION_BYTE) {
      bytes.splice(index + 2, 0, EMULATION_PREVENTION_BYTE);
    }
  }
}

/** Writes one NAL unit (ITU-T H.264, clause 7.3.1), most significant bit first. */
export class NalUnitWriter {
  private readonly bytes: number[] = [];
  private pendingBits = 0;
  private pendingBitCount = 0;

  constructor(nalUnitType: number) {
    this.writeBits(3, 3); // forbidden_zero_bit, nal_ref_idc: every picture is a reference
    this.writeBits(nalUnitType, 5);
  }

  /** u(n) of clause 7.2, for a `bitCount` of at most 32. */
  writeBits(value: number, bitCount: number): void {
    if (bitCount > MAX_APPENDED_BIT_COUNT) {
      this.writeBits(value >>> 16, bitCount - 16);
      this.writeBits(value & 0xffff, 16);
      return;
    }
    const bits = (this.pendingBits << bitCount) | value;
    let remainingBitCount = this.pendingBitCount + bitCount;
    while (remainingBitCount >= 8) {
      remainingBitCount -= 8;
      this.bytes.push((bits >> remainingBitCount) & 0xff);
    }
    this.pendingBits = bits & 0x7f;
    this.pendingBitCount = remainingBitCount;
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
    this.writeBits(0, (8 - this.pendingBitCount) % 8);
    insertEmulationPrevention(this.bytes);
    return new Uint8Array(this.bytes);
  }
}

/** An MP4 sample holds each NAL unit after its length (ISO/IEC 14496-15). */
export function prefixWithLength(nalUnit: Uint8Array): Uint8Array {
  const sample = new Uint8Array(LENGTH_PREFIX_BYTE_COUNT + nalUnit.length);
  new DataView(sample.buffer).setUint32(0, nalUnit.length);
  sample.set(nalUnit, LENGTH_PREFIX_BYTE_COUNT);
  return sample;
}
