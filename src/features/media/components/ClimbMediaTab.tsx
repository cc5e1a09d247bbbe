import { type ReactElement, useState } from 'react';

import {
  Button,
  ButtonRow,
  EmptyState,
  ListPage,
  MEDIA_SOURCES,
  MenuSheet,
  PermissionNotice,
} from '@/components/ui';
import { getById } from '@/domain/collections';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { AddLinkDialog } from './AddLinkDialog';
import { MediaCard } from './MediaCard';
import { useVideoPicker } from '../hooks/useVideoPicker';
import { useVoiceNotePlayer } from '../hooks/useVoiceNotePlayer';
import { getMediaTitle } from '../rules/getMediaTitle';

/** The media of the open climb and of its holds, newest first. */
export function ClimbMediaTab(): ReactElement {
  const climb = useOpenClimb();
  const items = climb.media;
  const player = useVoiceNotePlayer(items);
  const { isBusy, deniedSource, pickMedia } = useVideoPicker(climb);
  const [overlay, setOverlay] = useState<'videoSource' | 'link' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const { media } = strings;

  const addControls = (
    <>
      {deniedSource && <PermissionNotice message={strings.common.permissionDenied[deniedSource]} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="link-outline"
          label={media.addLink}
          onPress={() => setOverlay('link')}
        />
        <Button
          icon="videocam-outline"
          label={media.addVideo}
          isBusy={isBusy}
          onPress={() => setOverlay('videoSource')}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      {items.length === 0 ? (
        <EmptyState icon="film-outline" title={media.emptyTitle} message={media.emptyMessage}>
          {addControls}
        </EmptyState>
      ) : (
        <ListPage
          newestItem="first"
          items={items.toReversed()}
          renderItem={(item) => (
            <MediaCard
              item={item}
              title={getMediaTitle(item, items)}
              hold={item.ownerType === 'hold' ? getById(climb.holds, item.ownerId) : undefined}
              player={player}
            />
          )}
          footer={addControls}
        />
      )}
      {overlay === 'videoSource' && (
        <MenuSheet
          title={media.addVideo}
          actions={MEDIA_SOURCES.map(({ source, icon, label }) => ({
            icon,
            label,
            onPress: () => pickMedia(source),
          }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'link' && <AddLinkDialog onClose={closeOverlay} />}
    </>
  );
}
