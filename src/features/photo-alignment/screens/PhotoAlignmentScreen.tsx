import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignmentEditor } from '@/canvas/alignment/AlignmentEditor';
import { Screen, TaskProgress } from '@/components/ui';
import type { PhotoAlignment } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';
import { spacing } from '@/theme';
import type { PhotoRegistration } from '@/vision/registration/registerPhotos';

import { useRegistration } from '../hooks/useRegistration';
import { useReplacePhoto } from '../hooks/useReplacePhoto';

export function PhotoAlignmentScreen({
  navigation,
  route,
}: ScreenProps<'PhotoAlignment'>): ReactElement {
  const { photo } = route.params;
  useStagedFileCleanup(photo.path);
  const climb = useOpenClimb();
  const replacePhoto = useReplacePhoto();
  const [registration, setRegistration] = useState<PhotoRegistration | null>();
  const task = useRegistration(climb.photoUri, photo.path, setRegistration);

  async function applyAlignment(alignment: PhotoAlignment): Promise<void> {
    await replacePhoto(photo, alignment);
    navigation.popTo('WallEditor');
  }

  return (
    <Screen title={strings.photoAlignment.alignTitle} background="surface">
      {task.isRunning ? (
        <View style={styles.progress}>
          <TaskProgress label={strings.photoAlignment.aligning} task={task} />
        </View>
      ) : (
        <AlignmentEditor
          climb={climb}
          photo={photo}
          proposal={registration ?? undefined}
          initialHint={registration === null ? strings.photoAlignment.notAligned : undefined}
          onApply={applyAlignment}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', padding: spacing.xl },
});
