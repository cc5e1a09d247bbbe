import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ScrollPage } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useAddBeta } from '@/store/useAddBeta';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { BetaRow } from './BetaRow';

export function BetasTab(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { betas } = useOpenClimb();
  const addBeta = useAddBeta();
  const { climbDetail } = strings;

  function startNewBeta(): void {
    const betaId = addBeta({ isUndoable: false });
    if (betaId) navigation.navigate('BetaEditor', { betaId });
  }

  if (betas.length === 0) {
    return (
      <EmptyState
        icon="footsteps-outline"
        title={climbDetail.noBetasTitle}
        message={climbDetail.noBetasMessage}
      >
        <Button icon="add" label={climbDetail.newBeta} onPress={startNewBeta} />
      </EmptyState>
    );
  }
  return (
    <ScrollPage
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            icon="git-compare-outline"
            label={climbDetail.compare}
            disabled={betas.length < 2}
            onPress={() => navigation.navigate('Compare')}
            style={styles.button}
          />
          <Button
            icon="add"
            label={climbDetail.newBeta}
            onPress={startNewBeta}
            style={styles.button}
          />
        </View>
      }
    >
      {betas.map((beta) => (
        <BetaRow key={beta.id} beta={beta} />
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
