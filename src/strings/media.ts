import type { MediaKind } from '@/domain/types';

export const media = {
  kinds: { photo: 'Close-up', voice: 'Voice note', video: 'Video', link: 'Link' } satisfies Record<
    MediaKind,
    string
  >,
  open: (title: string): string => `Open ${title}`,
  play: (title: string): string => `Play ${title}`,
  stop: (title: string): string => `Stop ${title}`,
  delete: (title: string): string => `Delete ${title}`,
  deleted: (title: string): string => `Deleted ${title}`,
  title: 'Title',
  deleteTitle: (title: string): string => `Delete “${title}”?`,
  deleteMessage: 'It is removed from this climb. This can’t be undone.',
  unavailable: 'Unavailable',
  unavailableTitle: 'This file can’t be opened',
  unavailableMessage: 'It is missing, damaged, or in a format that this device can’t read.',

  emptyTitle: 'No videos or links yet',
  emptyMessage: 'Keep your attempts and other people’s beta with the climb.',

  addVideo: 'Add video',
  attached: (kindName: string): string => `${kindName} added`,
  captureSaved: 'What you shot was saved to your photo library instead.',
  captureKept:
    'What you shot is kept. Allow access to your photos and free up space, and Chalkline saves it to your photo library when it next starts.',
  earlierCaptureSaved: 'A photo or video that could not be added is now in your photo library.',

  addLink: 'Add link',
  linkAddress: 'Web address',
  linkAddressPlaceholder: 'youtu.be/…',
  linkTitlePlaceholder: 'Optional',
  linkInvalid: 'Enter a web address, such as https://example.com.',
  linkFailed: 'This link could not be opened.',

  holdHint: 'Add a close-up of this hold, or say how you take it.',
  showEarlier: 'Show earlier',
  record: 'Record',
  stopRecording: 'Stop',
  recordingTime: (elapsed: string, limit: string): string => `Recording ${elapsed} of ${limit}`,
  recordingFailed: 'The voice note could not be recorded.',
  recordingTooShort: 'That was too short to keep. Tap Record, speak, then tap Stop.',
  microphoneDenied: 'Chalkline has no access to the microphone. Allow it in Settings.',
};
