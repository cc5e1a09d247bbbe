import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, IconButton, ListRow, ScrollPage } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useAddBeta } from '@/store/useAddBeta';
import { strings } from '@/strings';

export function BetasTab(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { betas } = useOpenClimb();
  const addBeta = useAddBeta();
  const { climbDetail } = strings;

  function startNewBeta(): void {
    const betaId = addBeta({ isUndoable: false });
    if (betaId) navigation.navigate('BetaEditor', { betaId });
  }

  const newBetaButton = <Button icon="add" label={climbDetail.newBeta} onPress={startNewBeta} />;
  if (betas.length === 0) {
    return (
      <EmptyState
        icon="footsteps-outline"
        title={climbDetail.noBetasTitle}
        message={climbDetail.noBetasMessage}
      >
        {newBetaButton}
      </EmptyState>
    );
  }
  return (
    <ScrollPage footer={newBetaButton}>
      {betas.map(({ id: betaId, name, moves }) => (
        <ListRow
          key={betaId}
          icon="footsteps-outline"
          title={name}
          subtitle={strings.climbing.moveCount(moves.length)}
          onPress={() => navigation.navigate('BetaEditor', { betaId })}
        >
          <IconButton
            icon="play"
            label={climbDetail.playBeta(name)}
            onPress={() => navigation.navigate('Playback', { betaId })}
          />
        </ListRow>
      ))}
    </ScrollPage>
  );
}
