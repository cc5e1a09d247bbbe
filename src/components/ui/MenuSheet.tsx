import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  /** Also called before the chosen action's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  function runAction(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions.map((action, index) => {
          const color = action.isDestructive ? 'errorText' : 'text';
          return (
            <Touchable
              key={index}
              aria-label={action.label}
              disabled={action.disabled}
              onPress={() => runAction(action)}
              style={styles.action}
            >
              <Icon name={action.icon} color={color} />
              <Text color={color} style={styles.label}>
                {action.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  label: { flex: 1 },
});
