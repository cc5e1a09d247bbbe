import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton, ListRow } from '@/components/ui';
import { isSent } from '@/domain/attempts';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';
import { summarizeAttempts } from '@/strings/describeAttempts';

import { BetaMenuButton } from './BetaMenuButton';

export function BetaRow({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const facts = [strings.climbing.moveCount(beta.moves.length)];
  if (beta.attempts.length > 0) facts.push(summarizeAttempts(beta, '\n'));
  return (
    <ListRow
      icon={isSent(beta) ? 'checkmark-circle' : 'footsteps-outline'}
      title={beta.name}
      subtitle={facts.join(' · ')}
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
