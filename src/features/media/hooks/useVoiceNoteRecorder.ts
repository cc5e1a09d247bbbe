import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { MAX_VOICE_NOTE_MS } from '@/domain/limits';
import type { RecordedAudio } from '@/services/AudioRecorder';
import { createStagingPath } from '@/storage/mediaFiles';
import { useOpenClimb, useRuntime, useToast } from '@/store/hooks';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';

import { useMicrophonePermission } from './useMicrophonePermission';
import { attachStagedFile } from '../services/attachMedia';

/** Android's recorder writes no valid file when it is stopped at once. */
const MIN_VOICE_NOTE_MS = 300;

interface VoiceNoteRecorder {
  isPermissionDenied: boolean;
  /** Null while nothing is being recorded. */
  elapsedMs: number | null;
  startRecording: () => Promise<void>;
  stopRecording: () => void;
}

/** Records a note for the hold. However the recording ends, even by unmounting, it is attached. */
export function useVoiceNoteRecorder(holdId: string): VoiceNoteRecorder {
  const runtime = useRuntime();
  const { audioRecorder, files } = runtime.services;
  const climb = useOpenClimb();
  const { showToast } = useToast();
  const { isPermissionDenied, requestPermission } = useMicrophonePermission();
  const controllerRef = useRef<AbortController | null>(null);
  const [elapsedMs, setElapsedMs] = useState<number | null>(null);

  const stopRecording = useCallback(() => controllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  async function recordInForeground(signal: AbortSignal): Promise<RecordedAudio> {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') stopRecording();
    });
    setElapsedMs(0);
    try {
      return await audioRecorder.recordAudio(MAX_VOICE_NOTE_MS, {
        signal,
        onProgress: setElapsedMs,
      });
    } finally {
      subscription.remove();
    }
  }

  async function recordNote(signal: AbortSignal): Promise<void> {
    if (!(await requestPermission()) || signal.aborted) return;
    const audio = await recordInForeground(signal);
    const path = createStagingPath(runtime.services);
    await files.moveFromUri(audio.uri, path);
    if (audio.durationMs < MIN_VOICE_NOTE_MS) {
      await files.removePath(path);
      return showToast(strings.media.recordingTooShort, 'warning');
    }
    const durationMs = Math.min(audio.durationMs, MAX_VOICE_NOTE_MS);
    await attachStagedFile(
      runtime,
      { climb, holdId },
      { ...audio, kind: 'voice', path, durationMs },
    );
  }

  async function startRecording(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      await recordNote(controllerRef.current.signal);
    } catch (error) {
      showToast(getErrorMessage(error, strings.media.recordingFailed), 'error');
    }
    controllerRef.current = null;
    setElapsedMs(null);
  }

  return { isPermissionDenied, elapsedMs, startRecording, stopRecording };
}
