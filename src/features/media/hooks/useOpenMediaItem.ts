import { useNavigation } from '@react-navigation/native';

import type { MediaItem } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';

import { normalizeLink } from '../rules/normalizeLink';

/** Returns a function that opens a link in the browser, a video in the player, and a photo in the viewer. */
export function useOpenMediaItem(): (item: MediaItem) => void {
  const navigation = useNavigation<AppNavigation>();
  const { openLink } = useServices();
  const { showToast } = useToast();
  const reportLinkFailure = (): void => showToast(strings.media.linkFailed, 'error');

  return ({ id, kind, uri }) => {
    if (kind === 'video') return navigation.navigate('VideoPlayer', { mediaId: id });
    if (kind !== 'link') return navigation.navigate('MediaViewer', { mediaId: id });
    // An imported link has not been through the form.
    const url = normalizeLink(uri);
    if (url) openLink(url).catch(reportLinkFailure);
    else reportLinkFailure();
  };
}
