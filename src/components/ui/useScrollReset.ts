import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** A ref for a ScrollView, which returns to its top whenever `contentKey` changes. */
export function useScrollReset(contentKey: number): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [contentKey]);
  return scrollRef;
}
