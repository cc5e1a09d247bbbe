import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useServices, useSetting } from '@/store/hooks';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';
import { joinDetails } from '@/strings/joinDetails';
import { spacing } from '@/theme';

export function LastBackupText(): ReactElement {
  const { clock } = useServices();
  const [backup] = useSetting('lastBackup');
  const { lastBackup, lastBackupContent, noBackup } = strings.settings;
  return (
    <Text variant="secondary" color="mutedText" style={styles.text}>
      {backup
        ? joinDetails([
            lastBackup(formatRelativeDate(backup.createdAt, clock.getDate())),
            lastBackupContent(backup.savedCount, backup.climbCount),
          ])
        : noBackup}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing.xs } });
