// Parameter sets and the slice header: ITU-T H.264, clauses 7.3.2 and 7.3.3.

import type { Size } from '@/domain/types';

import { NalUnitWriter } from './NalUnitWriter';
import { MACROBLOCK_SIZE } from './picture';

/** Table 7-1. */
const NAL_UNIT_TYPES = { slice: 1, idrSlice: 5, sequenceParameterSet: 7, pictureParameterSet: 8 };
/** Table 7-6. */
const SLICE_TYPES = { predicted: 5, intra: 7 };

/** profile_idc, the constraint flags and level_idc of Constrained Baseline at level 3.1. */
const PROFILE_AND_LEVEL = [0x42, 0xe0, 0x1f];
export const CODEC_STRING = 'avc1.42e01f';

const FRAME_NUMBER_BIT_COUNT = 8;
const PICTURE_INITIAL_QP = 26;

export interface SliceHeader {
  /** Frames since the latest keyframe, below 256. Zero makes this frame a keyframe. */
  frameNumber: number;
  /** How many keyframes precede this frame. */
  keyframeCount: number;
  /** The quantization parameter: 6 more doubles the step size. */
  qp: number;
}

/** Clause E.1.1. */
function writeVideoUsabilityInformation(writer: NalUnitWriter): void {
  writer.writeBits(0, 2); // aspect_ratio_info_present_flag, overscan_info_present_flag
  writer.writeBits(1, 1); // video_signal_type_present_flag
  writer.writeBits(5, 3); // video_format: unspecified
  writer.writeBits(0, 1); // video_full_range_flag
  writer.writeBits(1, 1); // colour_description_present_flag
  writer.writeBits(0x010101, 24); // primaries, transfer and matrix: BT.709
  writer.writeBits(0, 5); // no chroma location, timing, HRD parameters or pic_struct
  writer.writeBits(1, 1); // bitstream_restriction_flag
  writer.writeBits(1, 1); // motion_vectors_over_pic_boundaries_flag
  writer.writeUnsignedGolomb(0); // max_bytes_per_pic_denom
  writer.writeUnsignedGolomb(0); // max_bits_per_mb_denom
  writer.writeUnsignedGolomb(9); // log2_max_mv_length_horizontal
  writer.writeUnsignedGolomb(9); // log2_max_mv_length_vertical
  writer.writeUnsignedGolomb(0); // max_num_reorder_frames
  writer.writeUnsignedGolomb(1); // max_dec_frame_buffering
}

/** Clause 7.3.2.1.1. */
function buildSequenceParameterSet({ width, height }: Size): Uint8Array {
  const writer = new NalUnitWriter(NAL_UNIT_TYPES.sequenceParameterSet);
  for (const byte of PROFILE_AND_LEVEL) writer.writeBits(byte, 8);
  writer.writeUnsignedGolomb(0); // seq_parameter_set_id
  writer.writeUnsignedGolomb(FRAME_NUMBER_BIT_COUNT - 4); // log2_max_frame_num_minus4
  writer.writeUnsignedGolomb(2); // pic_order_cnt_type: output in decoding order
  writer.writeUnsignedGolomb(1); // max_num_ref_frames
  writer.writeBits(0, 1); // gaps_in_frame_num_value_allowed_flag
  writer.writeUnsignedGolomb(width / MACROBLOCK_SIZE - 1); // pic_width_in_mbs_minus1
  writer.writeUnsignedGolomb(height / MACROBLOCK_SIZE - 1); // pic_height_in_map_units_minus1
  writer.writeBits(1, 1); // frame_mbs_only_flag
  writer.writeBits(1, 1); // direct_8x8_inference_flag
  writer.writeBits(0, 1); // frame_cropping_flag
  writer.writeBits(1, 1); // vui_parameters_present_flag
  writeVideoUsabilityInformation(writer);
  return writer.finishUnit();
}

/** Clause 7.3.2.2. */
function buildPictureParameterSet(): Uint8Array {
  const writer = new NalUnitWriter(NAL_UNIT_TYPES.pictureParameterSet);
  writer.writeUnsignedGolomb(0); // pic_parameter_set_id
  writer.writeUnsignedGolomb(0); // seq_parameter_set_id
  writer.writeBits(0, 1); // entropy_coding_mode_flag: CAVLC
  writer.writeBits(0, 1); // bottom_field_pic_order_in_frame_present_flag
  writer.writeUnsignedGolomb(0); // num_slice_groups_minus1
  writer.writeUnsignedGolomb(0); // num_ref_idx_l0_default_active_minus1
  writer.writeUnsignedGolomb(0); // num_ref_idx_l1_default_active_minus1
  writer.writeBits(0, 3); // weighted_pred_flag, weighted_bipred_idc
  writer.writeSignedGolomb(PICTURE_INITIAL_QP - 26); // pic_init_qp_minus26
  writer.writeSignedGolomb(0); // pic_init_qs_minus26
  writer.writeSignedGolomb(0); // chroma_qp_index_offset
  writer.writeBits(1, 1); // deblocking_filter_control_present_flag
  writer.writeBits(0, 2); // constrained_intra_pred_flag, redundant_pic_cnt_present_flag
  return writer.finishUnit();
}

/** The AVCDecoderConfigurationRecord of ISO/IEC 14496-15. */
export function buildDecoderConfiguration(size: Size): Uint8Array {
  const sequenceSet = buildSequenceParameterSet(size);
  const pictureSet = buildPictureParameterSet();
  return Uint8Array.of(
    ...[1, ...PROFILE_AND_LEVEL, 0xff], // version 1; NAL unit lengths take 4 bytes
    ...[0xe1, 0, sequenceSet.length, ...sequenceSet], // one set, after its 16-bit length
    ...[1, 0, pictureSet.length, ...pictureSet],
  );
}

/** Clause 7.3.3. Returns the writer, ready for the slice data. */
export function startSlice({ frameNumber, keyframeCount, qp }: SliceHeader): NalUnitWriter {
  const isKeyframe = frameNumber === 0;
  const writer = new NalUnitWriter(isKeyframe ? NAL_UNIT_TYPES.idrSlice : NAL_UNIT_TYPES.slice);
  writer.writeUnsignedGolomb(0); // first_mb_in_slice
  writer.writeUnsignedGolomb(isKeyframe ? SLICE_TYPES.intra : SLICE_TYPES.predicted);
  writer.writeUnsignedGolomb(0); // pic_parameter_set_id
  writer.writeBits(frameNumber, FRAME_NUMBER_BIT_COUNT); // frame_num
  if (isKeyframe) {
    writer.writeUnsignedGolomb(keyframeCount % 2); // idr_pic_id: differs from the previous one
    writer.writeBits(0, 2); // no_output_of_prior_pics_flag, long_term_reference_flag
  } else {
    writer.writeBits(0, 3); // default reference count, reference list and reference marking
  }
  writer.writeSignedGolomb(qp - PICTURE_INITIAL_QP); // slice_qp_delta
  writer.writeUnsignedGolomb(1); // disable_deblocking_filter_idc
  return writer;
}
