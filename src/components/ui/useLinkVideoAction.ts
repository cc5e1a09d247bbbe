import { useNavigation } from '@react-navigation/native';

import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

import type { MenuAction } from './MenuSheet';

export function useLinkVideoAction({ id: betaId, videoId }: Beta): MenuAction {
  const navigation = useNavigation<AppNavigation>();
  return {
    icon: 'videocam-outline',
    label: videoId === null ? strings.video.linkVideo : strings.video.linkedVideo,
    onPress: () => navigation.navigate('LinkVideo', { betaId }),
  };
}
