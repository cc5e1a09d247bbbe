import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { OverlayHost } from './Overlay';

const CONTENT_EDGES: Edge[] = ['left', 'right', 'bottom'];

interface ScreenProps extends HeaderProps, PropsWithChildren {
  background?: 'page' | 'surface';
  /** The edges kept clear of system bars. Leave out `bottom` above a tab bar. */
  edges?: Edge[];
}

export function Screen({
  background = 'page',
  edges = CONTENT_EDGES,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  // Android is edge-to-edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <OverlayHost>
        <Header {...headerProps} />
        <SafeAreaView edges={edges} style={styles.fill}>
          {children}
        </SafeAreaView>
      </OverlayHost>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
