import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, ItemMenuButton, ListRow, type MenuAction } from '@/components/ui';
import { deleteMediaItem, renameMediaItem } from '@/domain/edits/media';
import type { Hold, MediaItem, MediaKind } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';
import { formatDuration } from '@/strings/formatDuration';
import { joinDetails } from '@/strings/joinDetails';
import { radii, type Theme, useStyles } from '@/theme';

import { ThumbnailButton } from './ThumbnailButton';
import { VoiceNoteButton } from './VoiceNoteButton';
import { useOpenMediaItem } from '../hooks/useOpenMediaItem';
import type { VoiceNotePlayer } from '../hooks/useVoiceNotePlayer';
import { storeSiblingTitles } from '../rules/getMediaTitle';

const KIND_ICONS: Record<MediaKind, IconName> = {
  photo: 'image-outline',
  voice: 'mic-outline',
  video: 'videocam-outline',
  link: 'link-outline',
};

interface MediaCardProps {
  item: MediaItem;
  title: string;
  /** The hold that owns the item, if the climb does not. */
  hold?: Hold;
  player: VoiceNotePlayer;
}

function describeHold({ type, label }: Hold): string {
  const { holdTypes, untypedHold } = strings.climbing;
  return joinDetails([type ? holdTypes[type] : untypedHold, label]);
}

export function MediaCard({ item, title, hold, player }: MediaCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation<AppNavigation>();
  const { applyEdit } = useClimbActions();
  const openMediaItem = useOpenMediaItem();
  const { id, kind, uri, durationMs } = item;
  const { media } = strings;
  const action = kind === 'video' ? media.play(title) : media.open(title);
  const duration = durationMs === null ? null : formatDuration(durationMs);
  const linkAction: MenuAction = {
    icon: 'footsteps-outline',
    label: strings.video.linkBeta,
    onPress: () => navigation.navigate('LinkBeta', { mediaId: id }),
  };

  function renameItem(newTitle: string): void {
    applyEdit((climb) => renameMediaItem(storeSiblingTitles(climb, id), id, newTitle), {
      isUndoable: false,
    });
  }

  function deleteItem(): void {
    applyEdit((climb) => deleteMediaItem(storeSiblingTitles(climb, id), id), { isUndoable: false });
  }

  return (
    <View style={styles.card}>
      {(kind === 'video' || kind === 'photo') && (
        <ThumbnailButton
          item={item}
          label={action}
          duration={duration}
          onPress={() => openMediaItem(item)}
          style={styles.thumbnail}
        />
      )}
      <ListRow
        icon={KIND_ICONS[kind]}
        title={title}
        subtitle={kind === 'link' ? uri : hold && describeHold(hold)}
        onPress={kind === 'link' ? () => openMediaItem(item) : undefined}
      >
        {kind === 'voice' && <VoiceNoteButton note={item} title={title} player={player} />}
        <ItemMenuButton
          name={title}
          actions={kind === 'video' ? [linkAction] : []}
          renameDialog={{ label: media.title, onSubmit: renameItem }}
          deleteDialog={{
            title: media.deleteTitle(title),
            message: media.deleteMessage,
            confirmLabel: media.delete(media.kinds[kind].toLowerCase()),
            onConfirm: deleteItem,
          }}
        />
      </ListRow>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { overflow: 'hidden', borderRadius: radii.row, backgroundColor: colors.surface },
    thumbnail: { height: 200 },
  });
