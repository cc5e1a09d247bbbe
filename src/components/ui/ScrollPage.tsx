import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useRef,
} from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '@/theme';

interface ScrollPageProps extends PropsWithChildren {
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
}

/** A centred, scrolling column for a form or a short list. */
export function ScrollPage({
  footer,
  scrollRef,
  onContentSizeChange,
  children,
}: ScrollPageProps): ReactElement {
  return (
    <>
      <ScrollView
        ref={scrollRef}
        onContentSizeChange={onContentSizeChange}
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
  footer: ReactNode;
}

/**
 * A ScrollPage for a long list with its newest item first, to which it scrolls when it grows. Rows
 * are virtualised but not recycled, so they can have state.
 */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  footer,
}: ListPageProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const itemCountRef = useRef(items.length);
  useEffect(() => {
    if (items.length > itemCountRef.current) listRef.current?.scrollToOffset({ offset: 0 });
    itemCountRef.current = items.length;
  }, [items.length]);

  return (
    <>
      <FlatList
        ref={listRef}
        data={items}
        renderItem={({ item }) => renderItem(item)}
        windowSize={7}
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
