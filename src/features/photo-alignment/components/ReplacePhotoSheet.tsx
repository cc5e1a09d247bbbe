import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  MEDIA_SOURCES,
  PermissionNotice,
  Sheet,
  Text,
  usePhotoPicker,
} from '@/components/ui';
import { AppError } from '@/domain/errors';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { useReplaceUnmarkedPhoto } from '../hooks/useReplaceUnmarkedPhoto';

export function ReplacePhotoSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const climb = useOpenClimb();
  const { photoUri } = climb;
  const replaceUnmarkedPhoto = useReplaceUnmarkedPhoto();
  const { common, photoAlignment } = strings;

  const purpose = { type: 'wallPhoto', climbId: climb.id } as const;
  const { isBusy, deniedSource, pickPhoto } = usePhotoPicker(purpose, async (photo) => {
    // Encoding takes seconds. If the editor was left meanwhile, another climb can be the open one.
    if (!navigation.isFocused()) throw new AppError('pickAbandoned', 'The editor is not focused');
    if (!(await replaceUnmarkedPhoto(photo))) navigation.navigate('PhotoAlignment', { photo });
    onClose();
  });

  function openCropScreen(photoPath: string): void {
    navigation.navigate('PhotoCrop', { photoPath });
    onClose();
  }

  return (
    <Sheet
      title={photoAlignment.replacePhoto}
      actions={isBusy && <ActivityIndicator aria-label={common.loading} />}
      onClose={onClose}
    >
      <Text color="mutedText">{photoAlignment.sheetMessage}</Text>
      {deniedSource && <PermissionNotice message={common.permissionDenied[deniedSource]} />}
      {MEDIA_SOURCES.map(({ source, icon, label }) => (
        <Button
          key={source}
          variant="secondary"
          icon={icon}
          label={label}
          disabled={isBusy}
          onPress={() => pickPhoto(source)}
        />
      ))}
      {photoUri !== null && (
        <Button
          variant="secondary"
          icon="crop-outline"
          label={photoAlignment.cropAndRotate}
          disabled={isBusy}
          onPress={() => openCropScreen(photoUri)}
        />
      )}
    </Sheet>
  );
}
