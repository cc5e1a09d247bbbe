import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { isSent } from '@/domain/attempts';
import { hasClips } from '@/domain/gearList';
import { getSections } from '@/domain/sections';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';
import { summarizeAttempts } from '@/strings/describeAttempts';
import { joinDetails } from '@/strings/joinDetails';
import { radii, type Theme, useStyles } from '@/theme';

import { BetaMenuButton } from './BetaMenuButton';
import { ProjectActionBar } from './ProjectActionBar';

/** Any other beta keeps a plain row, with the project actions in its menu only. */
function isProject({ attempts, moves }: Beta): boolean {
  return attempts.length > 0 || hasClips(moves) || getSections(moves).length > 0;
}

export function BetaRow({ beta }: { beta: Beta }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const styles = useStyles(createStyles);
  const facts = [strings.climbing.moveCount(beta.moves.length)];
  if (beta.attempts.length > 0) facts.push(summarizeAttempts(beta, '\n'));
  return (
    <View style={styles.card}>
      <ListRow
        icon={isSent(beta) ? 'checkmark-circle' : 'footsteps-outline'}
        title={beta.name}
        subtitle={joinDetails(facts)}
        onPress={() => navigation.navigate('BetaEditor', { betaId: beta.id })}
      >
        <IconButton
          icon="play"
          label={strings.climbDetail.playBeta(beta.name)}
          onPress={() => navigation.navigate('Playback', { betaId: beta.id })}
        />
        <BetaMenuButton beta={beta} />
      </ListRow>
      {isProject(beta) && <ProjectActionBar beta={beta} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({ card: { borderRadius: radii.row, backgroundColor: colors.surface } });
