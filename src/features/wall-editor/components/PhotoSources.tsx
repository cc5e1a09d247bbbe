import { type ReactElement, useEffect, useRef } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, MEDIA_SOURCES, PermissionNotice, Text, usePhotoPicker } from '@/components/ui';
import { AppError } from '@/domain/errors';
import type { Photo } from '@/storage/photos';
import type { PickPurpose } from '@/storage/pickRequest';
import { strings } from '@/strings';

interface PhotoSourcesProps {
  purpose: PickPurpose;
  message: string;
  onPick: (stagedPhoto: Photo) => void | Promise<void>;
}

/** The Camera and Library buttons. Unmounting cancels a photo that is still being encoded. */
export function PhotoSources({ purpose, message, onPick }: PhotoSourcesProps): ReactElement {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const { isBusy, deniedSource, pickPhoto } = usePhotoPicker(purpose, (photo) => {
    if (!isMountedRef.current) throw new AppError('pickAbandoned', 'PhotoSources is unmounted');
    return onPick(photo);
  });

  return (
    <>
      <Text color="mutedText">{message}</Text>
      {deniedSource && <PermissionNotice message={strings.common.permissionDenied[deniedSource]} />}
      {isBusy && <ActivityIndicator aria-label={strings.common.loading} />}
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
    </>
  );
}
