import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Video } from '@/canvas/video';
import { IconButton, type MenuAction, MenuSheet, useAsyncAction } from '@/components/ui';
import type { MediaItem } from '@/domain/types';
import { useReplaceUnmarkedPhoto } from '@/features/photo-alignment';
import type { AppNavigation } from '@/routeTypes';
import type { Photo } from '@/storage/photos';
import { stageVideoFrame } from '@/storage/stageVideoFrame';
import { useServices } from '@/store/hooks';
import { useDraftBeta } from '@/store/useDraftBeta';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, wallColors } from '@/theme';

interface VideoActionsButtonProps {
  item: MediaItem;
  title: string;
  video: Video;
}

/** The player's menu: link the video, or make the displayed frame a wall photo. */
export function VideoActionsButton({ item, title, video }: VideoActionsButtonProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const services = useServices();
  const replaceUnmarkedPhoto = useReplaceUnmarkedPhoto();
  const createDraft = useDraftBeta();
  const { isRunning, runAction } = useAsyncAction();
  const [isOpen, setIsOpen] = useState(false);

  function openMenu(): void {
    video.pausePlaying();
    setIsOpen(true);
  }

  function captureFrame(onCapture: (photo: Photo) => void | Promise<void>): Promise<void> {
    return runAction(async () => {
      const photo = await stageVideoFrame(services, item.uri, video.getDisplayedTimeMs());
      if (navigation.isFocused()) await onCapture(photo);
      else await services.files.removePath(photo.path);
    });
  }

  async function replaceWallPhoto(photo: Photo): Promise<void> {
    if (!(await replaceUnmarkedPhoto(photo))) {
      return navigation.replace('PhotoAlignment', { photo });
    }
    // Nothing is mapped yet, so the next step is to map the beta that the video shows.
    const parameters = navigation.isFocused() && createDraft(item.id);
    if (parameters) navigation.replace('BetaEditor', parameters);
  }

  const actions: MenuAction[] = [
    {
      icon: 'footsteps-outline',
      label: strings.video.linkBeta,
      onPress: () => navigation.navigate('LinkBeta', { mediaId: item.id }),
    },
    {
      icon: 'image-outline',
      label: strings.video.frameAsPhoto,
      onPress: () => captureFrame(replaceWallPhoto),
    },
    {
      icon: 'add-circle-outline',
      label: strings.video.newClimbFromFrame,
      onPress: () =>
        captureFrame((photo) =>
          navigation.navigate('NewClimb', { videoFrame: { photo, video: item } }),
        ),
    },
  ];

  if (isRunning) {
    return (
      <ActivityIndicator
        aria-label={strings.common.loading}
        color={wallColors.foreground}
        style={styles.spinner}
      />
    );
  }
  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={strings.common.moreActions(title)}
        disabled={video.status !== 'ready'}
        onPress={openMenu}
      />
      {isOpen && <MenuSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TOUCH_SIZE } });
