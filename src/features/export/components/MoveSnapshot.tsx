import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Image, Svg } from 'react-native-svg';

import { buildSvgElements } from '@/canvas/renderers/svgElements';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import { fonts, radii, wallColors } from '@/theme';

import type { WallView } from '../rules/wallViews';
import type { GuideExcerpt } from '../services/loadPreviews';

interface MoveSnapshotProps extends Pick<GuideExcerpt, 'canvasSize' | 'photo'> {
  snapshot: WallView;
}

/** The same picture as in a row of the PDF. */
export const MoveSnapshot = memo(function MoveSnapshot({
  canvasSize,
  photo,
  snapshot: { crop, canvasPixelsPerScreenPoint, shapes },
}: MoveSnapshotProps): ReactElement {
  const gridShapes = photo ? [] : buildGridShapes(canvasSize, canvasPixelsPerScreenPoint);
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: crop.width / crop.height }]}>
      <Svg width="100%" height="100%" viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}>
        {photo && <Image href={photo.content} {...photo.area} preserveAspectRatio="none" />}
        <G fontFamily={fonts.bold}>{buildSvgElements([...gridShapes, ...shapes])}</G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    width: '40%',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: wallColors.background,
  },
});
