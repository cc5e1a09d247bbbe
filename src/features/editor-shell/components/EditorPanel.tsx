import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SheetHeader, type SheetHeaderProps, useBackButton } from '@/components/ui';
import { useClimbActions } from '@/store/hooks';
import { spacing } from '@/theme';

/** Leaves more than half of a portrait screen to the wall. */
const MAX_HEIGHT_FRACTION = 0.285;

/** A sheet docked beside the wall, which stays in view and keeps taking touches. */
export function EditorPanel({
  onClose,
  children,
  ...headerProps
}: PropsWithChildren<SheetHeaderProps>): ReactElement {
  const { width, height } = useWindowDimensions();
  const { flushEdits } = useClimbActions();

  useBackButton(onClose);
  // A text field that unmounts while it has the focus gets no blur event.
  useEffect(() => () => void flushEdits(), [flushEdits]);

  return (
    <View
      role="region"
      aria-label={headerProps.title}
      style={[styles.panel, height >= width && { maxHeight: height * MAX_HEIGHT_FRACTION }]}
    >
      <SheetHeader {...headerProps} onClose={onClose} />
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
