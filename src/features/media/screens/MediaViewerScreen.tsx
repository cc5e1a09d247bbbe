import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { MediaPlaceholder } from '../components/MediaPlaceholder';
import { PhotoViewer } from '../components/PhotoViewer';

export function MediaViewerScreen({ route }: ScreenProps<'MediaViewer'>): ReactElement {
  const climb = useOpenClimb();
  const item = climb.media.find(({ id }) => id === route.params.mediaId);

  // A failed write can remove the item while it is shown.
  if (!item) {
    return (
      <Screen title={climb.name}>
        <MediaPlaceholder />
      </Screen>
    );
  }
  return (
    <Screen title={item.title || strings.media.kinds[item.kind]} subtitle={climb.name}>
      <PhotoViewer path={item.uri} />
    </Screen>
  );
}
