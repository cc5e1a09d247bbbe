import { strings } from '@/strings';

export const MEDIA_SOURCES = [
  { source: 'camera', icon: 'camera-outline', label: strings.common.mediaSources.camera },
  { source: 'library', icon: 'images-outline', label: strings.common.mediaSources.library },
] as const;
