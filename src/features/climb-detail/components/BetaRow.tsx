import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { isSent, listBetaAttempts } from '@/domain/attempts';
import { hasClips } from '@/domain/gearList';
import { getSections } from '@/domain/sections';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';
import { summarizeAttempts } from '@/strings/describeAttempts';
import { joinDetails } from '@/strings/joinDetails';
import { radii, type Theme, useStyles } from '@/theme';

import { BetaActionBar } from './BetaActionBar';
import { BetaMenuButton } from './BetaMenuButton';

/** Any other beta keeps a plain row, with these actions in its menu only. */
function hasActionBar({ moves }: Beta): boolean {
  return hasClips(moves) || getSections(moves).length > 0;
}

export function BetaRow({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const styles = useStyles(createStyles);
  const attempts = listBetaAttempts(useOpenClimb(), beta.id);
  const subtitleParts = [strings.climbing.moveCount(beta.moves.length)];
  if (attempts.length > 0) subtitleParts.push(summarizeAttempts(attempts, beta.moves, '\n'));
  return (
    <View style={styles.card}>
      <ListRow
        icon={isSent(attempts) ? 'checkmark-circle' : 'footsteps-outline'}
        title={beta.name}
        subtitle={joinDetails(subtitleParts)}
        onPress={() => navigation.navigate('BetaEditor', { betaId: beta.id })}
      >
        <IconButton
          icon="play"
          label={strings.climbDetail.playBeta(beta.name)}
          onPress={() => navigation.navigate('Playback', { betaId: beta.id })}
        />
        <BetaMenuButton beta={beta} />
      </ListRow>
      {hasActionBar(beta) && <BetaActionBar beta={beta} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ card: { borderRadius: radii.row, backgroundColor: colors.surface } });
