import type { ReactElement } from 'react';

import { AlignmentEditor } from '@/canvas/alignment/AlignmentEditor';
import { Screen } from '@/components/ui';
import type { PhotoAlignment } from '@/domain/types';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';

import { useReplacePhoto } from '../hooks/useReplacePhoto';

export function PhotoAlignmentScreen({
  navigation,
  route,
}: ScreenProps<'PhotoAlignment'>): ReactElement {
  const { photo } = route.params;
  useStagedFileCleanup(photo.path);
  const climb = useOpenClimb();
  const replacePhoto = useReplacePhoto();

  async function applyAlignment(alignment: PhotoAlignment): Promise<void> {
    await replacePhoto(photo, alignment);
    navigation.popTo('WallEditor');
  }

  return (
    <Screen title={strings.photoAlignment.alignTitle} background="surface">
      <AlignmentEditor climb={climb} photo={photo} onApply={applyAlignment} />
    </Screen>
  );
}
