import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HintStrip, WallLayout } from '@/canvas';
import { Button, IconButton, Screen, useAsyncAction } from '@/components/ui';
import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import { getCanvasSize } from '@/domain/geometry';
import type { ScreenProps } from '@/routeTypes';
import { getImageGeometry } from '@/services/ImageProcessor';
import { MAX_PHOTO_SIDE, stagePhoto, toPhotoCanvas } from '@/storage/photos';
import { useOpenClimb, useServices } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { CropCanvas } from '../components/CropCanvas';
import { useReplacePhoto } from '../hooks/useReplacePhoto';
import { getCropAlignment, NO_CROP, rotateCrop } from '../rules/crop';

export function PhotoCropScreen({ navigation, route }: ScreenProps<'PhotoCrop'>): ReactElement {
  const { photoPath } = route.params;
  const services = useServices();
  const climb = useOpenClimb();
  const replacePhoto = useReplacePhoto();
  const { isRunning, runAction } = useAsyncAction();
  const [photoCrop, setPhotoCrop] = useState(NO_CROP);
  const [rotatedClimb, setRotatedClimb] = useState(climb);
  const [rotatedPhotoPath, setRotatedPhotoPath] = useState<string | null>(null);
  useStagedFileCleanup(rotatedPhotoPath);
  const { photoAlignment } = strings;

  const { clampedCount } = useMemo(() => {
    const { outputSize } = getImageGeometry(getCanvasSize(climb), {
      ...photoCrop,
      maxSide: MAX_PHOTO_SIDE,
    });
    return reprojectClimb(
      climb,
      toPhotoCanvas({ path: photoPath, ...outputSize }),
      getCropAlignment(photoCrop),
    );
  }, [climb, photoPath, photoCrop]);

  // Every result is encoded from the stored photo, so repeated rotations lose no quality.
  async function rotatePhoto(addedTurns: number): Promise<void> {
    const rotatedCrop = rotateCrop(photoCrop, addedTurns);
    const rotation = { ...NO_CROP, quarterTurns: rotatedCrop.quarterTurns };
    const canvas = toPhotoCanvas(await stagePhoto(services, photoPath, rotation));
    setRotatedClimb(reprojectClimb(climb, canvas, getCropAlignment(rotation)).climb);
    setRotatedPhotoPath(canvas.photoUri);
    setPhotoCrop(rotatedCrop);
  }

  async function applyCrop(): Promise<void> {
    const photo = await stagePhoto(services, photoPath, photoCrop);
    // Encoding takes seconds, and leaving the screen meanwhile cancels the crop.
    if (!navigation.isFocused()) return;
    await replacePhoto(photo, getCropAlignment(photoCrop));
    navigation.popTo('WallEditor');
  }

  return (
    <Screen title={photoAlignment.cropTitle} background="surface">
      <WallLayout
        wall={
          <>
            <CropCanvas
              key={photoCrop.quarterTurns}
              climb={rotatedClimb}
              crop={photoCrop.crop}
              onChange={(crop) => setPhotoCrop({ ...photoCrop, crop })}
            />
            <HintStrip
              hint={
                clampedCount > 0
                  ? photoAlignment.outsidePhoto(clampedCount)
                  : photoAlignment.cropHint
              }
              isWarning={clampedCount > 0}
            />
          </>
        }
      >
        <View style={styles.controls}>
          <IconButton
            icon="refresh"
            label={photoAlignment.rotateLeft}
            disabled={isRunning}
            onPress={() => runAction(() => rotatePhoto(3))}
            style={styles.mirrored}
          />
          <IconButton
            icon="refresh"
            label={photoAlignment.rotateRight}
            disabled={isRunning}
            onPress={() => runAction(() => rotatePhoto(1))}
          />
          <Button
            label={photoAlignment.apply}
            disabled={photoCrop === NO_CROP}
            isBusy={isRunning}
            onPress={() => runAction(applyCrop)}
            style={styles.applyButton}
          />
        </View>
      </WallLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  mirrored: { transform: [{ scaleX: -1 }] },
  applyButton: { flex: 1 },
});
