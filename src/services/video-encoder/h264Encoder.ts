import type { Size } from '@/domain/types';

import type { VideoFrame } from '../VideoEncoder';
import { createFrameReader } from './frameReader';
import { createPicture, type Picture } from './picture';
import { createResidualCoder, type ResidualCoder } from './residual';
import { encodeSlice } from './slice';

const KEYFRAME_QP = 26;
const PREDICTED_FRAME_QP = 28;
const QP_RETRY_STEP = 4;
const MAX_QP = 51;
const MAX_KEYFRAME_INTERVAL = 240;

/** ITU-T H.264, clause A.3.1, at level 3.1: a quarter of the 384 bytes of 3,600 macroblocks. */
const MAX_FRAME_BYTE_COUNT = 345_600;

export interface EncodedFrame {
  nalUnit: Uint8Array;
  isKeyframe: boolean;
}

export interface H264Encoder {
  /** What a decoder shows for the latest frame. */
  picture: Picture;
  /** `onBatchEncoded` is awaited between batches of macroblocks, and may throw to stop. */
  encodeFrame(frame: VideoFrame, onBatchEncoded: () => Promise<void>): Promise<EncodedFrame>;
}

export function createH264Encoder(size: Size): H264Encoder {
  const picture = createPicture(size);
  const readFrame = createFrameReader(picture, size);
  const codersByQp = new Map<number, ResidualCoder>();
  let frameNumber = 0;
  let keyframeCount = 0;

  return {
    picture,

    async encodeFrame(frame, onBatchEncoded) {
      const changedMacroblocks = await readFrame(frame, onBatchEncoded);
      function encodeWithQp(qp: number): Promise<Uint8Array> {
        const coder = codersByQp.get(qp) ?? createResidualCoder(picture, qp);
        codersByQp.set(qp, coder);
        const header = { frameNumber, keyframeCount, qp };
        return encodeSlice(picture, changedMacroblocks, coder, header, onBatchEncoded);
      }

      if (frame.isSceneCut) frameNumber = 0;
      let qp = frameNumber === 0 ? KEYFRAME_QP : PREDICTED_FRAME_QP;
      let nalUnit = await encodeWithQp(qp);
      while (nalUnit.length > MAX_FRAME_BYTE_COUNT && qp < MAX_QP) {
        // The first attempt overwrote the reference, which only a keyframe does not need.
        frameNumber = 0;
        qp = Math.min(qp + QP_RETRY_STEP, MAX_QP);
        nalUnit = await encodeWithQp(qp);
      }

      const isKeyframe = frameNumber === 0;
      if (isKeyframe) keyframeCount += 1;
      frameNumber = (frameNumber + 1) % MAX_KEYFRAME_INTERVAL;
      return { nalUnit, isKeyframe };
    },
  };
}
