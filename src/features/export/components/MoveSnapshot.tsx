import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipPath, Defs, G, Image, Polygon, Svg } from 'react-native-svg';

import { buildSvgElements } from '@/canvas/renderers/svgElements';
import { buildDetailPhotoOutline } from '@/canvas/shapes/detailPhotoShapes';
import { buildGridShapes } from '@/canvas/shapes/gridShapes';
import { fonts, radii, wallColors } from '@/theme';

import { formatCorners } from '../guide/wallMarkup';
import type { WallView } from '../rules/wallViews';
import type { GuideExcerpt } from '../services/loadPreviews';

interface MoveSnapshotProps extends Pick<GuideExcerpt, 'background'> {
  snapshot: WallView;
}

/** The same picture as in a row of the PDF. */
export const MoveSnapshot = memo(function MoveSnapshot({
  background: { canvasSize, photo, details },
  snapshot: { crop, canvasPixelsPerScreenPoint, shapes },
}: MoveSnapshotProps): ReactElement {
  const gridShapes = photo ? [] : buildGridShapes(canvasSize, canvasPixelsPerScreenPoint);
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio: crop.width / crop.height }]}>
      <Svg width="100%" height="100%" viewBox={`${crop.x} ${crop.y} ${crop.width} ${crop.height}`}>
        {photo && <Image href={photo.content} {...photo.area} preserveAspectRatio="none" />}
        {details.map(({ photo: detailPhoto, content }, index) => (
          <G key={detailPhoto.id}>
            <Defs>
              <ClipPath id={`detail${index}`}>
                <Polygon points={formatCorners(detailPhoto, canvasSize)} />
              </ClipPath>
            </Defs>
            {content && (
              <Image
                href={content.content}
                {...content.area}
                preserveAspectRatio="none"
                clipPath={`url(#detail${index})`}
              />
            )}
            {buildSvgElements(
              buildDetailPhotoOutline(
                detailPhoto,
                !content,
                canvasSize,
                canvasPixelsPerScreenPoint,
              ),
            )}
          </G>
        ))}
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
