import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { strings } from '@/strings';
import { MAX_CONTENT_WIDTH, radii, spacing, type Theme, useStyles } from '@/theme';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 64;
const SLIDE_TIMING = { duration: 160 };

export interface SheetHeaderProps {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  /** Shown instead of the title. */
  heading?: ReactNode;
}

export function SheetHeader({ title, onClose, actions, heading }: SheetHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      {heading ?? (
        <Text role="heading" variant="heading" isCompact style={styles.title}>
          {title}
        </Text>
      )}
      {actions}
      <IconButton icon="close" label={strings.common.close} onPress={onClose} />
    </View>
  );
}

/** A modal bottom sheet with scrolling content. It is open while it is mounted. */
export function Sheet({
  children,
  ...headerProps
}: PropsWithChildren<SheetHeaderProps>): ReactElement {
  const { title, onClose } = headerProps;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }, isSuccessful) => {
      if (isSuccessful && translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }, slideStyle]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View collapsable={false}>
            <View style={styles.grabber} />
            <SheetHeader {...headerProps} />
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end', alignItems: 'center' },
    sheet: {
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      maxHeight: '85%',
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    grabber: {
      width: 36,
      height: 4,
      alignSelf: 'center',
      marginTop: spacing.sm,
      borderRadius: 2,
      backgroundColor: colors.border,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });
