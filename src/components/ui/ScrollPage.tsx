import { type PropsWithChildren, type ReactElement, type ReactNode, useRef, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

const INITIAL_ROW_COUNT = 5;

interface ScrollPageProps extends PropsWithChildren {
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
}

/** A centred, scrolling column for a form or a short list. */
export function ScrollPage({ footer, children }: ScrollPageProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
    </>
  );
}

interface ListPageProps<Item> {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  /** The end at which items are added. The list scrolls there when it grows. */
  newestItem: 'first' | 'last';
  header?: ReactElement;
  footer: ReactNode;
}

/** A ScrollPage for a long list. Rows are virtualised but not recycled, so they can have state. */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  newestItem,
  header,
  footer,
}: ListPageProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const [laidOutCount, setLaidOutCount] = useState(items.length);
  const hasGrown = items.length > laidOutCount;

  function revealNewestItem(_width: number, contentHeight: number): void {
    const offset = newestItem === 'first' ? 0 : contentHeight;
    if (hasGrown) listRef.current?.scrollToOffset({ offset });
    setLaidOutCount(items.length);
  }

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        // A FlatList cannot scroll past the rows that it has measured.
        initialNumToRender={hasGrown && newestItem === 'last' ? items.length : INITIAL_ROW_COUNT}
        windowSize={3}
        onContentSizeChange={revealNewestItem}
        contentContainerStyle={[styles.column, styles.content]}
      />
      <View style={[styles.column, styles.footer]}>{footer}</View>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  content: { gap: spacing.md, paddingVertical: spacing.lg },
  footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
