import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  SheetHeader,
  type SheetHeaderProps,
  useBackButton,
  useIsLandscape,
  useStableCallback,
} from '@/components/ui';
import { useClimbActions } from '@/store/hooks';
import { spacing } from '@/theme';

/** The canvas keeps more than half of a typical phone's screen height. */
const MAX_PORTRAIT_HEIGHT = 224;

/** A sheet docked beside the wall, which stays in view and still receives touches. */
export function EditorPanel({
  title,
  heading,
  actions,
  onClose,
  children,
}: PropsWithChildren<SheetHeaderProps>): ReactElement {
  const isLandscape = useIsLandscape();
  const { flushEdits } = useClimbActions();

  const handleClose = useStableCallback(onClose);
  useBackButton(handleClose);
  // A text field that unmounts while it has the focus gets no blur event.
  useEffect(() => () => void flushEdits(), [flushEdits]);

  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.panel, !isLandscape && { maxHeight: MAX_PORTRAIT_HEIGHT }]}
    >
      <SheetHeader title={title} heading={heading} actions={actions} onClose={handleClose} />
      <ScrollView
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
