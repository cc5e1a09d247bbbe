import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, MEDIA_SOURCES, PermissionNotice, Text, useMediaPicker } from '@/components/ui';
import { deleteMediaItem, listHoldMedia } from '@/domain/edits/media';
import type { MediaItem } from '@/domain/types';
import { useClimbActions, useOpenClimb, useRuntime } from '@/store/hooks';
import { useUndoToast } from '@/store/useUndoToast';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { MediaTile } from './MediaTile';
import { RecordingBar } from './RecordingBar';
import { MEDIA_TILE_SIZE } from './VoiceNoteButton';
import { useVoiceNotePlayer } from '../hooks/useVoiceNotePlayer';
import { useVoiceNoteRecorder } from '../hooks/useVoiceNoteRecorder';
import { getMediaTitle, storeSiblingTitles } from '../rules/getMediaTitle';
import { attachPickedFile } from '../services/attachMedia';

const PAGE_SIZE = 24;

/** A hold's close-ups and voice notes. Deleting one is an undo step. */
export function HoldMediaSection({ holdId }: { holdId: string }): ReactElement {
  const runtime = useRuntime();
  const climb = useOpenClimb();
  const items = listHoldMedia(climb, [holdId]);
  const { applyEdit } = useClimbActions();
  const showUndoToast = useUndoToast();
  const player = useVoiceNotePlayer(items);
  const recorder = useVoiceNoteRecorder(holdId);
  const { isBusy, deniedSource, pickMedia } = useMediaPicker(
    'photo',
    { type: 'attachment', climbId: climb.id, holdId },
    (pickedFile) => attachPickedFile(runtime, { climb, holdId }, pickedFile),
  );

  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  const isHintVisible = items.length === 0 && !isBusy && !recorder.isPermissionDenied;

  function startRecording(): void {
    player.stopPlaying();
    void recorder.startRecording();
  }

  function deleteItem(item: MediaItem): void {
    applyEdit((current) => deleteMediaItem(storeSiblingTitles(current, item.id), item.id));
    showUndoToast(strings.media.deleted(getMediaTitle(item, items)));
  }

  return (
    <View style={styles.section}>
      {recorder.elapsedMs === null ? (
        <View style={styles.row}>
          {MEDIA_SOURCES.map(({ source, icon, label }) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              label={label}
              disabled={isBusy}
              onPress={() => pickMedia(source)}
              style={styles.button}
            />
          ))}
          <Button
            variant="secondary"
            icon="mic-outline"
            label={strings.media.record}
            disabled={recorder.isPermissionDenied}
            onPress={startRecording}
            style={styles.button}
          />
        </View>
      ) : (
        <RecordingBar elapsedMs={recorder.elapsedMs} onStop={recorder.stopRecording} />
      )}
      {deniedSource && <PermissionNotice message={strings.common.permissionDenied[deniedSource]} />}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={strings.media.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <View style={styles.row}>
        {items.slice(-visibleCount).map((item) => (
          <MediaTile
            key={item.id}
            item={item}
            title={getMediaTitle(item, items)}
            player={player}
            disabled={recorder.elapsedMs !== null}
            onDelete={() => deleteItem(item)}
          />
        ))}
        {isBusy && (
          <ActivityIndicator aria-label={strings.common.loading} style={MEDIA_TILE_SIZE} />
        )}
        {isHintVisible && (
          <Text variant="secondary" color="mutedText" style={styles.hint}>
            {strings.media.holdHint}
          </Text>
        )}
      </View>
      {recorder.isPermissionDenied && <PermissionNotice message={strings.media.microphoneDenied} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: 6 },
  hint: { flexShrink: 1 },
});
