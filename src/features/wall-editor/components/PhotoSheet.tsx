import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import { LIMITS } from '@/domain/limits';
import type { DetailPhoto, Rect } from '@/domain/types';
import { DetailPhotoList } from '@/features/detail-photos';
import { useReplaceUnmarkedPhoto } from '@/features/photo-alignment';
import type { AppNavigation } from '@/routeTypes';
import type { Photo } from '@/storage/photos';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { PhotoSources } from './PhotoSources';

const { detailPhotos, photoAlignment, errors } = strings;
const PICK_TEXTS = {
  detailPhoto: { title: detailPhotos.addPhoto, message: detailPhotos.addMessage },
  wallPhoto: { title: photoAlignment.replacePhoto, message: photoAlignment.sheetMessage },
};

interface PhotoSheetProps {
  /** The canvas pixels that the editor shows. A new detail photo starts in their middle. */
  visibleArea: Rect;
  onClose: () => void;
}

/** Adds, moves, replaces and crops photos. */
export function PhotoSheet({ visibleArea, onClose }: PhotoSheetProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const climb = useOpenClimb();
  const { photoUri } = climb;
  const replaceUnmarkedPhoto = useReplaceUnmarkedPhoto();
  const [pickType, setPickType] = useState<keyof typeof PICK_TEXTS | null>(null);
  const isAtLimit = climb.detailPhotos.length >= LIMITS.detailPhotoCount;

  async function handlePick(photo: Photo): Promise<void> {
    if (pickType === 'detailPhoto') navigation.navigate('AddDetailPhoto', { photo, visibleArea });
    else if (!(await replaceUnmarkedPhoto(photo))) navigation.navigate('PhotoAlignment', { photo });
    onClose();
  }

  function openDetailPhoto(photo: DetailPhoto): void {
    navigation.navigate('EditDetailPhoto', { photo });
    onClose();
  }

  function openCropScreen(photoPath: string): void {
    navigation.navigate('PhotoCrop', { photoPath });
    onClose();
  }

  if (pickType) {
    const { title, message } = PICK_TEXTS[pickType];
    return (
      <Sheet title={title} onClose={onClose}>
        <PhotoSources
          purpose={{ type: pickType, climbId: climb.id }}
          message={message}
          onPick={handlePick}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={detailPhotos.sheetTitle} onClose={onClose}>
      <Text color="mutedText">
        {isAtLimit ? errors.byLimit.detailPhotoCount : detailPhotos.addMessage}
      </Text>
      <Button
        icon="add"
        label={detailPhotos.addPhoto}
        disabled={isAtLimit}
        onPress={() => setPickType('detailPhoto')}
      />
      {climb.detailPhotos.length > 0 && (
        <DetailPhotoList photos={climb.detailPhotos} onSelect={openDetailPhoto} />
      )}
      <Text role="heading" variant="label">
        {photoAlignment.wallPhoto}
      </Text>
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label={photoAlignment.replacePhoto}
        onPress={() => setPickType('wallPhoto')}
      />
      {photoUri !== null && (
        <Button
          variant="secondary"
          icon="crop-outline"
          label={photoAlignment.cropAndRotate}
          onPress={() => openCropScreen(photoUri)}
        />
      )}
    </Sheet>
  );
}
