import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { MediaItem } from '@/domain/types';
import { spacing } from '@/theme';

import { MediaTile } from './MediaTile';
import { useVoiceNotePlayer } from '../hooks/useVoiceNotePlayer';
import { getMediaTitle } from '../rules/getMediaTitle';

interface HoldMediaStripProps {
  items: MediaItem[];
  /** Plays the first voice note on mount. */
  shouldAutoplay?: boolean;
  /** Called as an item is opened or played. */
  onOpen?: () => void;
}

/** A read-only row of close-ups and voice notes, laid over the bottom left of the wall. */
export function HoldMediaStrip({
  items,
  shouldAutoplay,
  onOpen,
}: HoldMediaStripProps): ReactElement {
  const player = useVoiceNotePlayer(items);

  const startAutoplay = useEffectEvent(() => {
    const note = items.find(({ kind }) => kind === 'voice');
    if (shouldAutoplay && note) void player.playNote(note);
  });
  useEffect(() => startAutoplay(), []);

  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}
      data={items}
      renderItem={({ item }) => (
        <MediaTile item={item} title={getMediaTitle(item, items)} player={player} onOpen={onOpen} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 0, bottom: 0, maxWidth: '100%' },
  tiles: { gap: spacing.sm, padding: spacing.sm },
});
