import { buildSearchIndex, searchClimbs } from '../rules/searchClimbs';

const searchIndex = buildSearchIndex([
  { name: 'Arête', location: 'Céüse', grade: '7a+', discipline: 'sport' },
  { name: 'Roof', location: 'Tromsø', grade: 'V5', discipline: 'boulder' },
]);

test.each([
  ['ARETE', ['Arête']],
  ['ceuse', ['Arête']],
  ['tromso', ['Roof']],
  ['7a+', ['Arête']],
  ['boulder', ['Roof']],
  ['v5 roof', ['Roof']],
  ['  ', ['Arête', 'Roof']],
  ['.*', []],
])('the query "%s" finds %j', (query, expectedNames) => {
  expect(searchClimbs(searchIndex, query).map(({ name }) => name)).toEqual(expectedNames);
});
