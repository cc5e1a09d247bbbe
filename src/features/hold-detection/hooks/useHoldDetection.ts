import { useRef, useState } from 'react';

import { useAsyncAction } from '@/components/ui';
import { AppError } from '@/domain/errors';
import type { Point } from '@/domain/types';
import { useRuntime } from '@/store/hooks';
import { type DetectedHold, detectHolds } from '@/vision/segmentation/detectHolds';
import type { IndexedImage } from '@/vision/segmentation/indexedImage';
import { isNaturalRock } from '@/vision/segmentation/naturalRock';
import { readIndexedImage } from '@/vision/segmentation/readIndexedImage';

interface Detection {
  tap: Point;
  tolerance: number;
  holds: DetectedHold[];
  isRock: boolean;
}

interface HoldDetection {
  detection: Detection | null;
  isDetecting: boolean;
  runDetection: (tap: Point, tolerance: number) => Promise<void>;
  clearDetection: () => void;
}

export function useHoldDetection(photoPath: string): HoldDetection {
  const { imageCache, drawing } = useRuntime();
  const { isRunning, runAction } = useAsyncAction();
  const imageRef = useRef<IndexedImage>(null);
  const [detection, setDetection] = useState<Detection | null>(null);

  async function loadIndexedImage(): Promise<IndexedImage> {
    try {
      const photo = await imageCache.acquireImage(photoPath);
      if (!photo) throw new AppError('imageUndecodable', `photoPath ${photoPath} is not an image`);
      return await readIndexedImage(drawing.skia, photo);
    } finally {
      await imageCache.releaseImage(photoPath);
    }
  }

  function runDetection(tap: Point, tolerance: number): Promise<void> {
    return runAction(async () => {
      // The detection blocks the JS thread, so the progress indicator is given a frame to appear.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
      imageRef.current ??= await loadIndexedImage();
      const holds = detectHolds(imageRef.current, tap, tolerance);
      setDetection({
        tap,
        tolerance,
        holds,
        isRock: holds.length === 0 && isNaturalRock(imageRef.current),
      });
    });
  }

  return {
    detection,
    isDetecting: isRunning,
    runDetection,
    clearDetection: () => setDetection(null),
  };
}
