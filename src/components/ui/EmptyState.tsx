import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** At a smaller height the icon would push the buttons out of view. */
const MIN_HEIGHT_FOR_ICON = 320;

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills its parent. The children are its buttons. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const [hasRoomForIcon, setHasRoomForIcon] = useState(true);
  return (
    <ScrollView
      onLayout={({ nativeEvent }) =>
        setHasRoomForIcon(nativeEvent.layout.height >= MIN_HEIGHT_FOR_ICON)
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {hasRoomForIcon && <Icon name={icon} size={80} color="mutedText" />}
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
