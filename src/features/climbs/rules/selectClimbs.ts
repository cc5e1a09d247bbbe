import type { ClimbSummary, Discipline } from '@/domain/types';
import { climbing } from '@/strings/climbing';

import { getGradeSortKey } from './getGradeSortKey';
import { getLocationKey } from './locations';
import { getSortKey } from './normalizeText';
import { createSearchMatcher, getSearchText, type SearchFields } from './searchClimbs';

export const SORT_ORDERS = ['lastEdited', 'grade', 'name'] as const;
/** `sent` includes a flash. */
export const STATUS_FILTERS = ['project', 'sent', 'untried'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];
type StatusFilter = (typeof STATUS_FILTERS)[number];

/** An empty list allows every value. */
export interface ClimbFilters {
  statuses: StatusFilter[];
  disciplines: Discipline[];
  locationKeys: string[];
  /** Selects the archived climbs instead of the others. */
  isArchived: boolean;
}

export interface ListCriteria {
  query: string;
  filters: ClimbFilters;
  sortOrder: SortOrder;
}

/** A climb with all that a search, a filter or a sort compares. */
export interface ListEntry extends SearchFields {
  summary: ClimbSummary;
  locationKey: string;
  sortKeys: { grade: string; name: string };
}

export const NO_FILTERS: ClimbFilters = {
  statuses: [],
  disciplines: [],
  locationKeys: [],
  isArchived: false,
};
export const DEFAULT_CRITERIA: ListCriteria = {
  query: '',
  filters: NO_FILTERS,
  sortOrder: 'lastEdited',
};

/** Many climbs share a grade or a location. */
function cacheKeys(getKey: (text: string) => string): (text: string) => string {
  const keysByText = new Map<string, string>();
  return (text) => {
    const key = keysByText.get(text) ?? getKey(text);
    keysByText.set(text, key);
    return key;
  };
}

export function buildListIndex(summaries: ClimbSummary[]): ListEntry[] {
  const getCachedGradeKey = cacheKeys(getGradeSortKey);
  const getCachedLocationKey = cacheKeys(getLocationKey);
  const getCachedText = cacheKeys(getSearchText);
  return summaries.map((summary) => {
    const { name, location, grade, discipline } = summary;
    return {
      summary,
      text: getSearchText(name) + getCachedText(location),
      keywords: getCachedText(grade) + getCachedText(climbing.disciplines[discipline]),
      locationKey: getCachedLocationKey(location),
      sortKeys: { grade: getCachedGradeKey(grade), name: getSortKey(name) },
    };
  });
}

export function countFilters({
  statuses,
  disciplines,
  locationKeys,
  isArchived,
}: ClimbFilters): number {
  return statuses.length + disciplines.length + locationKeys.length + Number(isArchived);
}

function isAllowed<Value>(value: Value, allowedValues: Value[]): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

function matchesFilters({ summary, locationKey }: ListEntry, filters: ClimbFilters): boolean {
  return (
    summary.isArchived === filters.isArchived &&
    isAllowed(summary.status === 'flashed' ? 'sent' : summary.status, filters.statuses) &&
    isAllowed(summary.discipline, filters.disciplines) &&
    isAllowed(locationKey, filters.locationKeys)
  );
}

function compareKeys(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** `listIndex` has the most recently edited climb first, which also breaks the ties of a sort. */
export function selectClimbs(
  listIndex: ListEntry[],
  { query, filters, sortOrder }: ListCriteria,
): ClimbSummary[] {
  const matchesQuery = createSearchMatcher(query);
  const entries = listIndex.filter(
    (entry) => matchesFilters(entry, filters) && matchesQuery(entry),
  );
  if (sortOrder !== 'lastEdited') {
    entries.sort((a, b) => compareKeys(a.sortKeys[sortOrder], b.sortKeys[sortOrder]));
  }
  return entries.map(({ summary }) => summary);
}

/** True if the latest climb is new, or if an edit of its details has made `criteria` hide it. */
export function shouldResetCriteria(
  previousSummaries: ClimbSummary[],
  [latest]: ClimbSummary[],
  criteria: ListCriteria,
): boolean {
  const previous = previousSummaries.find(({ id }) => id === latest.id);
  if (!previous) return true;
  const isSelected = (summary: ClimbSummary): boolean =>
    selectClimbs(buildListIndex([summary]), criteria).length > 0;
  // A climb that was sent or archived is meant to leave a filtered list.
  const { status, isArchived } = previous;
  return isSelected(previous) && !isSelected({ ...latest, status, isArchived });
}
