import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useRuntime } from '@/store/hooks';
import { radii, spacing, type Theme, useStyles, useTheme } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HEADER_CLEARANCE = 64;
const ACTION_DURATION_MS = 8000;

const TONES = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  warning: { icon: 'warning', durationMs: 6000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

/** Shows the toast store's message below the header, clear of the keyboard and the controls. */
export function Toast(): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { message, dismissToast } = useStore(useRuntime().toastStore);

  useEffect(() => {
    if (!message) return undefined;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action ? ACTION_DURATION_MS : TONES[message.tone].durationMs;
    const timer = setTimeout(dismissToast, durationMs);
    return () => clearTimeout(timer);
  }, [message, dismissToast]);

  if (!message) return null;
  const { text, tone, action } = message;

  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { top: insets.top + HEADER_CLEARANCE }]}>
      <View testID="toast" style={[styles.toast, { borderColor: colors[tone] }]}>
        <Touchable role="alert" onPress={dismissToast} style={styles.message}>
          <Icon name={TONES[tone].icon} color={tone} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </Touchable>
        {action && <Button variant="text" label={action.label} onPress={runAction} />}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    toast: {
      maxWidth: 480,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: radii.row,
      borderWidth: 1.5,
      backgroundColor: colors.surface,
      boxShadow: '0 4px 16px rgba(0,0,0,0.3)',
    },
    message: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.md,
    },
    text: { flexShrink: 1 },
  });
