import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '@/components/ui';
import { MAX_VOICE_NOTE_MS } from '@/domain/limits';
import { strings } from '@/strings';
import { formatDuration } from '@/strings/formatDuration';
import { spacing } from '@/theme';

interface RecordingBarProps {
  elapsedMs: number;
  onStop: () => void;
}

/** It keeps the screen on, since locking it would end the recording. */
export function RecordingBar({ elapsedMs, onStop }: RecordingBarProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.bar}>
      <Icon name="radio-button-on" color="errorText" />
      <Text role="timer" variant="label" style={styles.time}>
        {strings.media.recordingTime(formatDuration(elapsedMs), formatDuration(MAX_VOICE_NOTE_MS))}
      </Text>
      <Button
        variant="destructive"
        icon="stop"
        label={strings.media.stopRecording}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
