import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface NoticeProps {
  title?: string;
  message: string;
}

export function Notice({ title, message }: NoticeProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.notice}>
      <Icon name="warning-outline" size={20} color="warningText" />
      <View style={styles.texts}>
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="secondary">{message}</Text>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.warning,
      borderRadius: radii.md,
      backgroundColor: colors.surface,
    },
    texts: { flex: 1, gap: 2 },
  });
