import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getById } from '@/domain/collections';
import type { Climb, MediaItem } from '@/domain/types';
import { getMediaTitle } from '@/features/media';
import { useOpenClimb } from '@/store/hooks';

/** A video of the open climb, for a screen about it. If a failed write removes it, the screen closes. */
export function useVideoItem(mediaId: string): { climb: Climb; item: MediaItem; title: string } {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const climb = useOpenClimb();
  const [initialMedia] = useState(climb.media);
  const isRemoved = !climb.media.some(({ id }) => id === mediaId);

  useEffect(() => {
    if (isRemoved && isFocused) navigation.goBack();
  }, [isRemoved, isFocused, navigation]);

  const item = getById(initialMedia, mediaId);
  return { climb, item, title: getMediaTitle(item, initialMedia) };
}
