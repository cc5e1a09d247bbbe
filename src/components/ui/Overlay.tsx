import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme';

import { useBackButton } from './useBackButton';
import { useDoubleTapGuard } from './useDoubleTapGuard';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the overlays of its subtree above it, and hides it from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <View style={styles.fill}>
      <OverlayCountContext value={setOverlayCount}>
        <PortalProvider>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
            {children}
          </View>
        </PortalProvider>
      </OverlayCountContext>
    </View>
  );
}

interface OverlayProps extends PropsWithChildren {
  /** Called for a tap on the scrim, Android's back button and the screen reader's escape. */
  onClose: () => void;
  /** Replaces `onClose` for a tap on the scrim. */
  onScrimPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * Covers the enclosing Screen. It is an ordinary view because on iOS a Modal stays invisible, and
 * blocks pickers, when it opens while another one closes.
 *
 * The portal delivers new children one render late, which would make a text cursor jump: keep a
 * TextField's state in a component inside the overlay.
 */
export function Overlay({
  onClose,
  onScrimPress = onClose,
  style,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const setOverlayCount = use(OverlayCountContext);
  const handleScrimPress = useDoubleTapGuard(onScrimPress);
  useBackButton(onClose);

  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, style]}
      >
        <Pressable
          aria-hidden
          testID="scrim"
          tabIndex={-1}
          onPress={handleScrimPress}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
