import type { ReactElement } from 'react';

import { Button, Screen, ScrollPage, Text } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import { useDraftBeta } from '@/store/useDraftBeta';
import { strings } from '@/strings';

import { LinkRow } from '../components/LinkRow';
import { useVideoItem } from '../hooks/useVideoItem';

/** Chooses a beta for a video. */
export function LinkBetaScreen({ navigation, route }: ScreenProps<'LinkBeta'>): ReactElement {
  const { climb, item, title } = useVideoItem(route.params.mediaId);
  const createDraft = useDraftBeta();
  const { climbing, video } = strings;

  function mapNewBeta(): void {
    const parameters = createDraft(item.id);
    if (parameters) navigation.replace('BetaEditor', parameters);
  }

  return (
    <Screen title={video.linkBeta} subtitle={title}>
      <ScrollPage footer={<Button icon="add" label={video.mapNewBeta} onPress={mapNewBeta} />}>
        <Text color="mutedText">{video.linkBetaMessage}</Text>
        {climb.betas.map((beta) => (
          <LinkRow
            key={beta.id}
            beta={beta}
            videoId={item.id}
            icon="footsteps-outline"
            title={beta.name}
            subtitle={beta.videoId ? video.hasOtherVideo : climbing.moveCount(beta.moves.length)}
          />
        ))}
      </ScrollPage>
    </Screen>
  );
}
