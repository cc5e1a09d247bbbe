import { useRef, useState } from 'react';

import { type PlaybackOptions } from '@/canvas';
import { rejectAfterTimeout } from '@/services/Clock';
import { useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';
import { getErrorMessage } from '@/strings/getErrorMessage';

/** Allows for the start of the speech engine, and then for half the usual speaking rate. */
const BASE_TIMEOUT_MS = 6000;
const TIMEOUT_MS_PER_CHARACTER = 150;

export interface Narration {
  isEnabled: boolean;
  setIsEnabled: (isEnabled: boolean) => void;
  /** Undefined while narration is disabled. */
  narrateMove: PlaybackOptions['narrateMove'];
}

/** Speaks moves. With no voice, an error or a timeout, it tells the user and disables itself. */
export function useNarration(getMoveText: (moveIndex: number) => string): Narration {
  const { speech, clock } = useServices();
  const { showToast } = useToast();
  const [isEnabled, setIsEnabled] = useState(false);
  const hasVoiceRef = useRef(false);
  const { language, noVoice, failed } = strings.playback.narration;

  function disableWithMessage(message: string): void {
    setIsEnabled(false);
    showToast(message, 'warning');
  }

  async function speakText(text: string, signal: AbortSignal): Promise<void> {
    if (!hasVoiceRef.current) hasVoiceRef.current = await speech.hasVoice(language);
    if (signal.aborted) return;
    if (hasVoiceRef.current) await speech.speakText(text, language, signal);
    else disableWithMessage(noVoice);
  }

  async function narrateMove(moveIndex: number, signal: AbortSignal): Promise<void> {
    const text = getMoveText(moveIndex);
    const timeoutMs = BASE_TIMEOUT_MS + text.length * TIMEOUT_MS_PER_CHARACTER;
    try {
      await rejectAfterTimeout(clock, speakText(text, signal), timeoutMs);
    } catch (error) {
      // Some engines report a cancelled utterance as an error.
      if (!signal.aborted) disableWithMessage(getErrorMessage(error, failed));
    }
  }

  return { isEnabled, setIsEnabled, narrateMove: isEnabled ? narrateMove : undefined };
}
