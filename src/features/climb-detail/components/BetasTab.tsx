import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, EmptyState, ListPage } from '@/components/ui';
import { ClimbStatusRow } from '@/features/attempts';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { useDraftBeta } from '@/store/useDraftBeta';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { BetaRow } from './BetaRow';

export function BetasTab(): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const climb = useOpenClimb();
  const { betas } = climb;
  const createDraft = useDraftBeta();
  const { climbDetail } = strings;

  function startNewBeta(): void {
    const parameters = createDraft();
    if (parameters) navigation.navigate('BetaEditor', parameters);
  }

  if (betas.length === 0) {
    return (
      <>
        <View style={styles.status}>
          <ClimbStatusRow climb={climb} />
        </View>
        <EmptyState
          icon="footsteps-outline"
          title={climbDetail.noBetasTitle}
          message={climbDetail.noBetasMessage}
        >
          <Button icon="add" label={climbDetail.newBeta} onPress={startNewBeta} />
        </EmptyState>
      </>
    );
  }
  return (
    <ListPage
      items={betas}
      renderItem={(beta) => <BetaRow beta={beta} />}
      newestItem="last"
      header={<ClimbStatusRow climb={climb} />}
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
    />
  );
}

const styles = StyleSheet.create({ status: { padding: spacing.lg, paddingBottom: 0 } });
