import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress?: () => void;
}

/** The children are buttons at the end of the row. */
export function ListRow({ icon, title, subtitle, onPress, children }: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <Icon name={icon} color="accentText" />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="mutedText" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    texts: { flex: 1 },
  });
