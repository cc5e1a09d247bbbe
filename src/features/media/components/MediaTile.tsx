import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Touchable } from '@/components/ui';
import type { MediaItem } from '@/domain/types';
import { strings } from '@/strings';
import { radii, type Theme, useStyles } from '@/theme';

import { ThumbnailButton } from './ThumbnailButton';
import { MEDIA_TILE_SIZE, VoiceNoteButton } from './VoiceNoteButton';
import { useOpenMediaItem } from '../hooks/useOpenMediaItem';
import type { VoiceNotePlayer } from '../hooks/useVoiceNotePlayer';

interface MediaTileProps {
  item: MediaItem;
  title: string;
  player: VoiceNotePlayer;
  disabled?: boolean;
  /** Called as the item is opened or played. */
  onOpen?: () => void;
  onDelete?: () => void;
}

/** One of a hold's items. A tap plays a voice note, and opens any other kind. */
export function MediaTile({
  item,
  title,
  player,
  disabled,
  onOpen,
  onDelete,
}: MediaTileProps): ReactElement {
  const styles = useStyles(createStyles);
  const openMediaItem = useOpenMediaItem();
  const label = strings.media.open(title);

  function openItem(): void {
    onOpen?.();
    openMediaItem(item);
  }

  return (
    <View style={styles.tile}>
      {item.kind === 'voice' && (
        <VoiceNoteButton
          note={item}
          title={title}
          player={player}
          disabled={disabled}
          onPlay={onOpen}
        />
      )}
      {item.kind === 'link' && (
        <Touchable aria-label={label} disabled={disabled} onPress={openItem} style={styles.link}>
          <Icon name="link-outline" color="accentText" />
        </Touchable>
      )}
      {(item.kind === 'photo' || item.kind === 'video') && (
        <ThumbnailButton
          item={item}
          label={label}
          disabled={disabled}
          onPress={openItem}
          style={MEDIA_TILE_SIZE}
        />
      )}
      {onDelete && (
        <IconButton icon="trash-outline" label={strings.media.delete(title)} onPress={onDelete} />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    link: { ...MEDIA_TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
  });
