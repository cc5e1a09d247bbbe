import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type IconName, ListRow } from '@/components/ui';
import { getClimbProgress } from '@/domain/attempts';
import type { Climb, ClimbStatus } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

const STATUS_ICONS: Record<ClimbStatus, IconName> = {
  untried: 'ellipse-outline',
  project: 'stats-chart-outline',
  sent: 'checkmark-circle',
  flashed: 'flash',
};

/** Opens the climb's log, and logs an attempt. */
export function ClimbStatusRow({ climb }: { climb: Climb }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { status } = getClimbProgress(climb);
  const isTried = status !== 'untried';
  const { attempts } = strings;
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      title={attempts.statuses[status]}
      subtitle={isTried ? attempts.attemptCount(climb.attempts.length) : undefined}
      onPress={isTried ? () => navigation.navigate('Attempts') : undefined}
    >
      <Button
        variant="text"
        icon="flag-outline"
        label={attempts.logAttempt}
        onPress={() => navigation.navigate('LogAttempt')}
        style={styles.button}
      />
    </ListRow>
  );
}

// At a large text size, the label wraps and leaves room for the status.
const styles = StyleSheet.create({ button: { maxWidth: '50%' } });
