import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLandscape } from '@/components/ui';

interface WallLayoutProps extends PropsWithChildren {
  wall: ReactNode;
}

/** The wall with its controls (the children): below it in portrait, beside it in landscape. */
export function WallLayout({ wall, children }: WallLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View style={[styles.container, isLandscape && styles.row]}>
      <View style={styles.wall}>{wall}</View>
      {children ? (
        <View style={isLandscape ? styles.sideControls : styles.bottomControls}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  wall: { flex: 1, minHeight: 80 },
  // The minimum fits the widest row of controls: six touch targets with their gaps.
  sideControls: { width: '42%', minWidth: 304, maxWidth: 380 },
  bottomControls: { flexShrink: 1 },
});
