import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ButtonRow, EmptyState, ScrollPage } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useDraftBeta } from '@/store/useDraftBeta';
import { strings } from '@/strings';

import { BetaRow } from './BetaRow';

export function BetasTab(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { id: climbId, betas } = useOpenClimb();
  const createDraft = useDraftBeta();
  const { climbDetail } = strings;

  function startNewBeta(): void {
    const parameters = createDraft();
    if (parameters) navigation.navigate('BetaEditor', parameters);
  }

  const newClimbButton = (
    <Button
      variant="text"
      icon="duplicate-outline"
      label={climbDetail.newClimbOnWall}
      onPress={() => navigation.navigate('NewClimb', { sourceClimbId: climbId })}
    />
  );

  if (betas.length === 0) {
    return (
      <EmptyState
        icon="footsteps-outline"
        title={climbDetail.noBetasTitle}
        message={climbDetail.noBetasMessage}
      >
        <Button icon="add" label={climbDetail.newBeta} onPress={startNewBeta} />
        {newClimbButton}
      </EmptyState>
    );
  }
  return (
    <ScrollPage
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="git-compare-outline"
            label={climbDetail.compare}
            disabled={betas.length < 2}
            onPress={() => navigation.navigate('Compare')}
          />
          <Button icon="add" label={climbDetail.newBeta} onPress={startNewBeta} />
        </ButtonRow>
      }
    >
      {betas.map((beta) => (
        <BetaRow key={beta.id} beta={beta} />
      ))}
      {newClimbButton}
    </ScrollPage>
  );
}
