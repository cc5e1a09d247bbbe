import { createSearchMatcher } from '../rules/searchClimbs';
import { buildListIndex } from '../rules/selectClimbs';

function isFound(query, fields) {
  const details = { name: 'Roof', location: '', grade: '', discipline: 'boulder', ...fields };
  return createSearchMatcher(query)(buildListIndex([details])[0]);
}

test.each([
  ['ARETE', { name: 'Arête' }],
  ['ceuse', { location: 'Céüse' }],
  ['tromso', { location: 'Tromsø' }],
  ['kings', { name: 'King’s Arete' }],
  ['king´s', { name: 'King’s Arete' }],
  ['muehl', { name: 'Mühlwand' }],
  ['muhl', { name: 'Mühlwand' }],
  ['mühl', { name: 'Muehlwand' }],
  ['wand', { name: 'Mühlwand' }],
  ['ro', { name: 'Big Roof' }],
  ['壁', { name: '大壁' }],
  ['V5', { grade: 'Ｖ５' }],
  ['7a+', { grade: '7A+' }],
  ['5.10a', { grade: '5.10a R' }],
  ['v1', { name: 'Warm-up (V1)' }],
  ['boulder', {}],
  ['v5 roof', { grade: 'V5' }],
  ['  ', {}],
])('the query "%s" finds %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(true);
});

test.each([
  ['V1', { grade: 'V10' }],
  ['V1', { name: 'The V10' }],
  ['7a', { grade: '7a+' }],
  ['5.1', { grade: '5.10a' }],
  ['rad', { discipline: 'trad', name: 'Trad, 8 Jan' }],
  ['v5 slab', { grade: 'V5' }],
  ['.*', {}],
])('the query "%s" does not find %j', (query, fields) => {
  expect(isFound(query, fields)).toBe(false);
});
