import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';

import { type Theme, useStyles } from '@/theme';

import { Header, type HeaderProps } from './Header';
import { OverlayHost } from './Overlay';

const CONTENT_EDGES: Edge[] = ['left', 'right', 'bottom'];

/** The navigator puts this around every route, where a screen's own state does not render it. */
export function ScreenLayout({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  // Android is edge-to-edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <OverlayHost>{children}</OverlayHost>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends HeaderProps, PropsWithChildren {
  background?: 'page' | 'surface';
  /** The edges kept clear of system bars. Leave out `bottom` above a tab bar. */
  edges?: Edge[];
}

export function Screen({
  title,
  subtitle,
  headerLeft,
  headerRight,
  background = 'page',
  edges = CONTENT_EDGES,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <>
      <Header title={title} subtitle={subtitle} headerLeft={headerLeft} headerRight={headerRight} />
      <SafeAreaView edges={edges} style={styles[background]}>
        {children}
      </SafeAreaView>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    surface: { flex: 1, backgroundColor: colors.surface },
  });
