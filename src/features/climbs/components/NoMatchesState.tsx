import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { strings } from '@/strings';

import {
  countFilters,
  type ListCriteria,
  type ListEntry,
  NO_FILTERS,
  selectClimbs,
} from '../rules/selectClimbs';

interface NoMatchesStateProps {
  listIndex: ListEntry[];
  criteria: ListCriteria;
  onChange: (criteria: ListCriteria) => void;
}

export function NoMatchesState({
  listIndex,
  criteria,
  onChange,
}: NoMatchesStateProps): ReactElement {
  const archiveCriteria = { ...criteria, filters: { ...criteria.filters, isArchived: true } };
  const archivedCount = selectClimbs(listIndex, archiveCriteria).length;
  const isNarrowed = criteria.query !== '' || countFilters(criteria.filters) > 0;
  const { climbList } = strings;
  return (
    <EmptyState
      icon="search-outline"
      title={climbList.noMatchesTitle}
      message={isNarrowed ? climbList.noMatchesMessage : climbList.allArchivedMessage}
    >
      {archivedCount > 0 && (
        <Button
          icon="archive-outline"
          label={climbList.showArchived(archivedCount)}
          onPress={() => onChange(archiveCriteria)}
        />
      )}
      {isNarrowed && (
        <Button
          variant="secondary"
          label={climbList.showAll}
          onPress={() => onChange({ ...criteria, query: '', filters: NO_FILTERS })}
        />
      )}
    </EmptyState>
  );
}
