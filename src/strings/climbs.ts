import { formatCount } from './formatCount';

export const climbList = {
  search: 'Search climbs',
  clearSearch: 'Clear search',
  newClimb: 'New climb',
  emptyTitle: 'No climbs yet',
  emptyMessage: 'Film a try to get its beta, or photograph a wall and map it move by move.',
  createClimb: 'Create a climb',
  noMatchesTitle: 'No climbs found',
  noMatchesMessage: 'Try another name, location, grade or discipline.',
  allArchivedMessage: 'All of your climbs are archived.',
  showAll: 'Show all climbs',
  showArchived: (count: number): string => `Show ${count} archived`,
  showClimbs: (count: number): string => `Show ${formatCount(count, 'climb')}`,
  matchCount: (count: number, climbCount: number): string =>
    count === climbCount ? formatCount(count, 'climb') : `${count} of ${climbCount}`,
  sort: 'Sort',
  sortTitle: 'Sort by',
  sortOrders: { lastEdited: 'Last edited', grade: 'Grade', name: 'Name' },
  filter: 'Filter',
  filterLabel: (count: number): string => (count === 0 ? 'Filter' : `Filter, ${count} active`),
  clearFilters: 'Clear filters',
  status: 'Status',
  archive: 'Archive',
  unarchive: 'Unarchive',
  archivedTag: 'Archived',
  archived: (name: string): string => `Archived “${name}”`,
  unarchived: (name: string): string => `“${name}” is back in your list`,
  moreActions: 'Archive or delete',
  deleteClimb: 'Delete climb',
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  deleteMessage: 'Its betas, attempts, photos, videos and notes go with it. This can’t be undone.',
};

export const climbForm = {
  titles: { create: 'New Climb', edit: 'Edit Climb' },
  name: 'Name',
  namePlaceholder: 'What do you call it?',
  nameRequired: 'Give the climb a name.',
  discipline: 'Discipline',
  grade: 'Grade',
  gradePlaceholder: 'V4, 7a…',
  location: 'Location',
  locationPlaceholder: 'Crag or gym',
  wall: 'Wall',
  blank: 'Blank',
  chosenPhoto: 'Chosen wall photo',
  sameWall: (name: string): string => `Same wall as “${name}”`,
  sameWallDetail: (holdCount: number, protectionCount: number): string => {
    const holds = holdCount === 0 ? 'no holds' : formatCount(holdCount, 'hold');
    return protectionCount === 0
      ? `Starts with ${holds}`
      : `Starts with ${formatCount(protectionCount, 'piece')} of protection and ${holds}`;
  },
  recentLocations: 'Recent places',
  numberedName: (name: string, nameNumber: number): string =>
    nameNumber === 1 ? name : `${name} (${nameNumber})`,
  pickHoldsHint: 'Tap the holds of the new climb',
  pickProtectionHint: 'Tap the holds and protection of the new climb',
  keepAll: 'Keep all',
  startClean: 'Start clean',
  next: 'Next',
  pickerItem: (name: string, itemNumber: number, isKept: boolean): string =>
    `${name} ${itemNumber}, ${isKept ? 'kept' : 'not kept'}`,
  discardTitles: { create: 'Discard this climb?', edit: 'Discard your changes?' },
  discardMessage: 'What you entered has not been saved.',
  discard: 'Discard',
};
