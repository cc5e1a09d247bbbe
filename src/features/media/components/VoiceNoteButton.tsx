import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { MediaItem } from '@/domain/types';
import { strings } from '@/strings';
import { formatDuration } from '@/strings/formatDuration';

import { useFileExists } from '../hooks/useFileExists';
import type { VoiceNotePlayer } from '../hooks/useVoiceNotePlayer';

export const MEDIA_TILE_SIZE = { width: 80, height: 60 };

interface VoiceNoteButtonProps {
  note: MediaItem;
  title: string;
  player: VoiceNotePlayer;
  disabled?: boolean;
  onPlay?: () => void;
}

export function VoiceNoteButton({
  note,
  title,
  player,
  disabled,
  onPlay,
}: VoiceNoteButtonProps): ReactElement {
  const isMissing = useFileExists(note.uri) === false;
  const isUnavailable = isMissing || player.failedIds.includes(note.id);
  const isPlaying = player.playingId === note.id;
  const timeMs = isPlaying ? player.positionMs : note.durationMs;
  const time = timeMs === null ? strings.media.kinds.voice : formatDuration(timeMs);
  const caption = isUnavailable ? strings.media.unavailable : time;
  const action = isPlaying ? strings.media.stop(title) : strings.media.play(title);

  function playNote(): void {
    onPlay?.();
    void player.playNote(note);
  }

  return (
    <Touchable
      aria-label={`${action}, ${caption}`}
      disabled={disabled || isMissing}
      onPress={isPlaying ? player.stopPlaying : playNote}
      style={styles.button}
    >
      {isUnavailable ? (
        <Icon name="alert-circle-outline" color="mutedText" />
      ) : (
        <Icon name={isPlaying ? 'stop-circle' : 'volume-high'} size={26} color="accentText" />
      )}
      <Text variant="caption" isCompact>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...MEDIA_TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
});
