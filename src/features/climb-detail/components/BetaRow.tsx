import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, ListRow } from '@/components/ui';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

import { BetaMenuButton } from './BetaMenuButton';

export function BetaRow({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  return (
    <ListRow
      icon="footsteps-outline"
      title={beta.name}
      subtitle={strings.climbing.moveCount(beta.moves.length)}
      onPress={() => navigation.navigate('BetaEditor', { betaId: beta.id })}
    >
      <IconButton
        icon="play"
        label={strings.climbDetail.playBeta(beta.name)}
        onPress={() => navigation.navigate('Playback', { betaId: beta.id })}
      />
      <BetaMenuButton beta={beta} />
    </ListRow>
  );
}
