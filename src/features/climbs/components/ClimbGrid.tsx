import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/ui';
import type { ClimbSummary, Size } from '@/domain/types';
import { strings } from '@/strings';

import { ClimbCard } from './ClimbCard';
import { SearchField } from './SearchField';
import { buildSearchIndex, searchClimbs } from '../rules/searchClimbs';

const TABLET_MIN_SIDE = 600;

interface ClimbGridProps {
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
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () => buildSearchIndex(summaries.filter(({ isArchived }) => !isArchived)),
    [summaries],
  );
  const matches = useMemo(() => searchClimbs(searchIndex, query), [searchIndex, query]);

  return (
    <>
      <SearchField query={query} onChangeQuery={setQuery} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={strings.climbList.noMatchesTitle}
          message={strings.climbList.noMatchesMessage}
        />
      ) : (
        <FlashList
          data={matches}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ClimbCard summary={item} onOpen={onOpen} onOpenMenu={onOpenMenu} />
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

// The bottom padding lets the last row scroll clear of the + button.
const styles = StyleSheet.create({ content: { paddingHorizontal: 10, paddingBottom: 96 } });
