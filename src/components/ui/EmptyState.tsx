import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills its parent. The children are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Icon name={icon} size={80} color="mutedText" />
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="secondary" color="mutedText" style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { gap: spacing.md, marginTop: spacing.md },
});
