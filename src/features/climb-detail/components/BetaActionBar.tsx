import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, useRehearsalActions } from '@/components/ui';
import type { Beta } from '@/domain/types';
import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

export function BetaActionBar({ beta }: { beta: Beta }): ReactElement {
  const styles = useStyles(createStyles);
  const actions = useRehearsalActions(beta);
  return (
    <View style={styles.bar}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={strings.common.labelledValue(label, beta.name)}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={18} color="accentText" />
          <Text variant="caption" color="accentText" isCompact>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    action: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
  });
