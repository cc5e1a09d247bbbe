import { listLocations } from '../rules/locations';
import {
  buildListIndex,
  DEFAULT_CRITERIA,
  NO_FILTERS,
  selectClimbs,
  shouldResetCriteria,
} from '../rules/selectClimbs';

const SUMMARIES = [
  { name: 'Problem 10', location: 'Céüse', status: 'project', discipline: 'sport', grade: '7a' },
  { name: 'problem 2', location: 'ceuse', status: 'flashed', grade: 'V2' },
  { name: 'Ösel', location: 'Gym', status: 'project' },
  { name: 'Stripped', location: '', status: 'untried', isArchived: true },
].map((fields) => ({
  id: fields.name,
  discipline: 'boulder',
  grade: '',
  isArchived: false,
  ...fields,
}));

function listNames(criteria) {
  return selectClimbs(buildListIndex(SUMMARIES), { ...DEFAULT_CRITERIA, ...criteria }).map(
    ({ name }) => name,
  );
}

test.each([
  [{}, ['Problem 10', 'problem 2', 'Ösel']],
  [{ statuses: ['sent'] }, ['problem 2']],
  [{ disciplines: ['sport', 'trad'] }, ['Problem 10']],
  [{ locationKeys: ['ceuse'] }, ['Problem 10', 'problem 2']],
  [{ isArchived: true }, ['Stripped']],
])('the filters %j select %j', (filters, expectedNames) => {
  expect(listNames({ filters: { ...NO_FILTERS, ...filters } })).toEqual(expectedNames);
});

test('names sort in natural order, ignoring case and accents', () => {
  expect(listNames({ sortOrder: 'name' })).toEqual(['Ösel', 'problem 2', 'Problem 10']);
});

test('two spellings of a location are listed once', () => {
  expect(listLocations(SUMMARIES).map(({ name }) => name)).toEqual(['Céüse', 'Gym']);
});

test.each([
  [{ id: 'new' }, true],
  [{ name: 'Biographie' }, true],
  [{ grade: '7b' }, false],
  [{ status: 'sent' }, false],
])('after the change %j, shouldResetCriteria is %p', (changes, expected) => {
  const criteria = {
    ...DEFAULT_CRITERIA,
    query: 'problem',
    filters: { ...NO_FILTERS, statuses: ['project'] },
  };

  expect(shouldResetCriteria(SUMMARIES, [{ ...SUMMARIES[0], ...changes }], criteria)).toBe(
    expected,
  );
});
