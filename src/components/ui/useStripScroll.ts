import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/geometry';

import { useStableCallback } from './useStableCallback';

/** The fraction of each neighbour of the selected item that stays in view. */
const NEIGHBOR_FRACTION = 0.5;

const CONSTANT_LIST_PROPS = {
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  maintainVisibleContentPosition: { disabled: true },
  // The items are small, so the first ones are rendered together instead of in pairs.
  overrideProps: { initialDrawBatchSize: 8 },
};

export interface StripScroll<Item> {
  listProps: Partial<FlashListProps<Item>> & { ref: RefObject<FlashListRef<Item> | null> };
  /** For the view around the list. */
  onLayout: (event: LayoutChangeEvent) => void;
  stripWidth: number;
  scrollOffset: SharedValue<number>;
  scrollBy: (distance: number) => void;
}

/** Keeps the selected item in view in a horizontal FlashList whose items have one width. */
export function useStripScroll<Item>(
  itemWidth: number,
  itemCount: number,
  selectedIndex: number,
): StripScroll<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const scrollOffset = useSharedValue(0);
  const laidOutCountRef = useRef(0);

  function scrollTo(offset: number, animated: boolean): void {
    const maxOffset = Math.max(0, itemCount * itemWidth - stripWidth);
    listRef.current?.scrollToOffset({ offset: clamp(offset, 0, maxOffset), animated });
  }

  const revealSelectedItem = useStableCallback((canAnimate: boolean) => {
    const centeredOffset = (selectedIndex + 0.5) * itemWidth - stripWidth / 2;
    const distance = Math.abs(centeredOffset - scrollOffset.get());
    const isInView = distance <= stripWidth / 2 - (0.5 + NEIGHBOR_FRACTION) * itemWidth;
    // Animating a long scroll would render every item on the way.
    if (stripWidth > 0 && !isInView) scrollTo(centeredOffset, canAnimate && distance <= stripWidth);
  });
  useEffect(() => revealSelectedItem(false), [revealSelectedItem, stripWidth]);
  useEffect(() => {
    // A new last item can only be scrolled to once the content has grown.
    if (itemCount === laidOutCountRef.current) revealSelectedItem(true);
  }, [revealSelectedItem, itemCount, selectedIndex]);
  const onContentSizeChange = useStableCallback(() => {
    laidOutCountRef.current = itemCount;
    revealSelectedItem(false);
  });
  const scrollBy = useStableCallback((distance: number) =>
    scrollTo(scrollOffset.get() + distance, false),
  );

  return {
    listProps: {
      ...CONSTANT_LIST_PROPS,
      ref: listRef,
      onContentSizeChange,
      onScroll: ({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.x),
    },
    stripWidth,
    scrollOffset,
    scrollBy,
    onLayout: ({ nativeEvent }) => setStripWidth(nativeEvent.layout.width),
  };
}
