import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Button } from './Button';
import { Text } from './Text';

export function PermissionNotice({ message }: { message: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { openSystemSettings } = useServices();
  const { reportError } = useToast();
  return (
    <View style={styles.notice}>
      <Text role="alert" variant="secondary">
        {message}
      </Text>
      <Button
        variant="secondary"
        icon="settings-outline"
        label={strings.common.openSettings}
        onPress={() => openSystemSettings().catch(reportError)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    notice: {
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.warning,
      backgroundColor: colors.surface,
    },
  });
