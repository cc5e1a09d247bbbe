import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose: () => void;
  onScrimPress?: () => void;
}

/** It is open while it is mounted. */
export function Dialog({
  title,
  message,
  onClose,
  onScrimPress,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Overlay onClose={onClose} onScrimPress={onScrimPress} style={styles.overlay}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="mutedText">{message}</Text> : null}
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

interface DialogButtonsProps {
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

export function DialogButtons({
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isConfirmDisabled,
}: DialogButtonsProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        label={strings.common.cancel}
        onPress={onCancel}
        style={styles.button}
      />
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        disabled={isConfirmDisabled}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
    dialog: {
      width: '100%',
      maxWidth: 400,
      maxHeight: '90%',
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: spacing.xl },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
    button: { flexGrow: 1 },
  });
