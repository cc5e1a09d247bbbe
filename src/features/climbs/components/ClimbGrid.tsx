import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/components/ui';
import type { ClimbSummary, Size } from '@/domain/types';
import { usePreparedThumbnails } from '@/features/media';
import { useToday } from '@/store/useToday';
import { spacing } from '@/theme';

import { ClimbCard } from './ClimbCard';
import { FilterBar } from './FilterBar';
import { NoMatchesState } from './NoMatchesState';
import { SearchField } from './SearchField';
import {
  buildListIndex,
  DEFAULT_CRITERIA,
  selectClimbs,
  shouldResetCriteria,
} from '../rules/selectClimbs';

const TABLET_MIN_SIDE = 600;

interface ClimbGridProps {
  /** Never empty. */
  summaries: ClimbSummary[];
  onOpen: (summary: ClimbSummary) => void;
  onOpenMenu: (summary: ClimbSummary) => void;
}

function getColumnCount({ width, height }: Size): number {
  if (Math.min(width, height) >= TABLET_MIN_SIDE) return 4;
  return width > height ? 3 : 2;
}

export function ClimbGrid({ summaries, onOpen, onOpenMenu }: ClimbGridProps): ReactElement {
  const columnCount = getColumnCount(useWindowDimensions());
  const isLandscape = useIsLandscape();
  const today = useToday();
  const listRef = useRef<FlashListRef<ClimbSummary>>(null);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const listIndex = useMemo(() => buildListIndex(summaries), [summaries]);
  const matches = useMemo(() => selectClimbs(listIndex, criteria), [listIndex, criteria]);
  usePreparedThumbnails(summaries);

  const [previousSummaries, setPreviousSummaries] = useState(summaries);
  if (summaries !== previousSummaries) {
    setPreviousSummaries(summaries);
    // A copy, so that the list also scrolls to the top if its criteria were the defaults.
    if (shouldResetCriteria(previousSummaries, summaries, criteria)) {
      setCriteria({ ...DEFAULT_CRITERIA });
    }
  }
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return (
    <>
      <View style={[styles.controls, isLandscape && styles.row]}>
        <SearchField
          query={criteria.query}
          onChangeQuery={(query) => setCriteria({ ...criteria, query })}
        />
        <FilterBar
          summaries={summaries}
          matchCount={matches.length}
          criteria={criteria}
          onChange={setCriteria}
        />
      </View>
      {matches.length === 0 ? (
        <NoMatchesState listIndex={listIndex} criteria={criteria} onChange={setCriteria} />
      ) : (
        <FlashList
          ref={listRef}
          data={matches}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ClimbCard summary={item} today={today} onOpen={onOpen} onOpenMenu={onOpenMenu} />
          )}
          // Anchoring would hide a climb that moves to the top.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  row: { flexDirection: 'row' },
  // The bottom padding lets the last row scroll clear of the + button.
  content: { paddingHorizontal: 10, paddingBottom: 96 },
});
