import { type ReactElement, type RefObject, useEffect, useRef, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { limitTextInput, replaceUnstorableCharacters } from '@/domain/text';
import { radii, spacing, type Theme, typography, useStyles, useTheme } from '@/theme';

import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: RefObject<TextInput | null>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** In code points; TextInput's own limit counts UTF-16 units. */
  maxLength?: number;
  error?: string;
  /** Puts the label beside the input, for a panel that has no height to spare. */
  isInline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  ref,
  label,
  onChangeText,
  onBlur,
  maxLength = Infinity,
  error,
  isInline = false,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const [isSelectedOnMount] = useState(props.autoFocus && props.selectTextOnFocus);

  // On iOS, `selectTextOnFocus` applies to `focus()` but not to `autoFocus`.
  useEffect(() => {
    if (isSelectedOnMount) inputRef.current?.focus();
  }, [isSelectedOnMount, inputRef]);

  function handleChangeText(text: string): void {
    onChangeText(replaceUnstorableCharacters(limitTextInput(props.value, text, maxLength)));
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, isInline && styles.inlineField, style]}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        {...props}
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isInline && styles.inlineInput,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      />
      {error !== undefined && (
        <Text role="alert" variant="secondary" color="errorText">
          {error}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    input: {
      ...typography.body,
      color: colors.text,
      paddingHorizontal: spacing.lg,
      paddingVertical: 14,
      borderRadius: radii.md,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    inlineField: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    inlineInput: { flex: 1, minWidth: 0, paddingVertical: 10 },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.error },
  });
