export interface Speech {
  /** Whether the phone has a voice for `language`, an ISO 639-1 code. */
  hasVoice(language: string): Promise<boolean>;
  /** Resolves when the utterance ends or `signal` aborts. A faulty engine may never end it. */
  speakText(text: string, language: string, signal: AbortSignal): Promise<void>;
}
