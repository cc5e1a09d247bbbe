import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BrandMark } from '@/components/ui';
import type { ClimbSummary } from '@/domain/types';
import { useThumbnailUri } from '@/features/media';
import { radii, wallColors } from '@/theme';

import { getThumbnailLayout } from '../rules/thumbnailLayout';

/** On a phone in landscape, a square photo would push the name off the screen. */
const MIN_HEIGHT_FOR_SQUARE_PHOTO = 480;
const WIDE_ASPECT_RATIO = 1.6;
/** Of the frame's height. */
const RING_WIDTH_FRACTION = 0.011;
const BACKDROP_BLUR_RADIUS = 12;

function toPercentage(fraction: number): DimensionValue {
  return `${100 * fraction}%`;
}

/** The wall's cached thumbnail, framed on the route, with its rings. */
export function RouteThumbnail({ summary }: { summary: ClimbSummary }): ReactElement {
  const aspectRatio =
    useWindowDimensions().height < MIN_HEIGHT_FOR_SQUARE_PHOTO ? WIDE_ASPECT_RATIO : 1;
  const thumbnailUri = useThumbnailUri(summary.photoUri);
  const { frame, ringPathData } = getThumbnailLayout(summary, aspectRatio);
  const ringWidth = RING_WIDTH_FRACTION * frame.height;
  const isFrameBeyondPhoto = frame.x < 0 || frame.y < 0;
  const imageRect = {
    left: toPercentage(-frame.x / frame.width),
    top: toPercentage(-frame.y / frame.height),
    width: toPercentage(summary.photoWidth / frame.width),
    height: toPercentage(summary.photoHeight / frame.height),
  };

  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {ringPathData === '' && (
        <BrandMark size={56} lineColor={wallColors.grid} holdColor={wallColors.grid} />
      )}
      {thumbnailUri && isFrameBeyondPhoto ? (
        <Image
          source={thumbnailUri}
          accessibilityLabel=""
          recyclingKey={thumbnailUri}
          cachePolicy="memory"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
      ) : null}
      {thumbnailUri ? (
        <Image
          source={thumbnailUri}
          accessibilityLabel=""
          recyclingKey={thumbnailUri}
          cachePolicy="memory"
          contentFit="fill"
          style={[styles.layer, imageRect]}
        />
      ) : null}
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`${frame.x} ${frame.y} ${frame.width} ${frame.height}`}
        fill="none"
        style={styles.layer}
      >
        <Path
          d={ringPathData}
          stroke={wallColors.outline}
          strokeWidth={2.2 * ringWidth}
          opacity={0.75}
        />
        <Path d={ringPathData} stroke={wallColors.highlight} strokeWidth={ringWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: wallColors.blankCanvas,
  },
  backdrop: { opacity: 0.6, pointerEvents: 'none' },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
