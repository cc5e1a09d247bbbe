import type { MediaSource } from '@/domain/types';

export const common = {
  appName: 'Chalkline',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  rename: 'Rename',
  retry: 'Retry',
  save: 'Save',
  loading: 'Loading',
  openSettings: 'Open Settings',
  labelledValue: (label: string, value: string): string => `${label}: ${value}`,
  moreActions: (name: string): string => `More actions for ${name}`,
  mediaSources: { camera: 'Camera', library: 'Library' } satisfies Record<MediaSource, string>,
  permissionDenied: {
    camera: 'Chalkline has no access to the camera. Allow it in Settings.',
    library: 'Chalkline has no access to your photos. Allow it in Settings.',
  } satisfies Record<MediaSource, string>,
};
