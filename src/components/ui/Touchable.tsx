import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { useDoubleTapGuard } from './useDoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Set it for a control that replaces itself, such as Undo, so that a quick second tap counts. */
  controlKey?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a thumb-sized button that shows its pressed and disabled states. */
export function Touchable({ style, controlKey, onPress, ...props }: TouchableProps): ReactElement {
  const handlePress = useDoubleTapGuard(onPress, props['aria-label'], controlKey);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.35 },
});
