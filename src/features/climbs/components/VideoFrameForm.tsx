import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import type { ClimbDetails } from '@/domain/types';
import type { VideoFrameSource } from '@/routeTypes';
import { useOpenClimb, useRuntime } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';
import { radii, wallColors } from '@/theme';

import { ClimbForm } from './ClimbForm';
import { useNewClimbDetails } from '../hooks/useNewClimbDetails';
import { saveNewClimb } from '../services/saveNewClimb';

/** New Climb, on a frame of one of the open climb's videos. It gets a copy of that video. */
export function VideoFrameForm({ photo, video }: VideoFrameSource): ReactElement {
  const runtime = useRuntime();
  const showClimb = useShowClimb();
  const { discipline, location } = useOpenClimb();
  const form = useNewClimbDetails({ discipline, location });
  useStagedFileCleanup(photo.path);

  async function saveClimb(validDetails: ClimbDetails): Promise<void> {
    await showClimb(
      await saveNewClimb(runtime, validDetails, photo, { media: [video] }),
      'WallEditor',
    );
    runtime.editorStore.setState({ videoId: video.id });
  }

  return (
    <ClimbForm mode="create" {...form} onSave={saveClimb}>
      <Image
        accessible
        accessibilityLabel={strings.climbForm.chosenPhoto}
        source={runtime.services.files.getUri(photo.path)}
        contentFit="contain"
        cachePolicy="none"
        style={styles.preview}
      />
      <Text color="mutedText">{strings.video.videoIsCopied}</Text>
    </ClimbForm>
  );
}

const styles = StyleSheet.create({
  preview: { height: 200, borderRadius: radii.md, backgroundColor: wallColors.background },
});
