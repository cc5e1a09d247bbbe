import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { remapIds } from '@/domain/edits/remapIds';
import { climbArbitrary } from '@test/support/climbArbitrary';

import { IDENTITY_ALIGNMENT } from '../merge/canvasAlignment';
import { diffClimbs } from '../merge/diffClimbs';
import { MATCHED_TABLES } from '../merge/matchTables';
import { getDefaultMergeOptions, mergeClimbs } from '../merge/mergeClimbs';

function mergeWithDefaults(local, incoming) {
  const diff = diffClimbs(local, incoming, IDENTITY_ALIGNMENT);
  return mergeClimbs(diff, getDefaultMergeOptions(diff), randomUUID);
}

describe('for any two climbs whose ids collide', () => {
  /** Numbers the ids of each table from 0, so that both climbs use the same ones. */
  function numberIds(source) {
    const idsByTable = {};
    return remapIds(source, (id, table) => {
      const ids = (idsByTable[table] ??= []);
      if (!ids.includes(id)) ids.push(id);
      return String(ids.indexOf(id));
    });
  }

  function assertProperty(assertMerge) {
    const property = fc.property(
      climbArbitrary,
      climbArbitrary,
      fc.boolean(),
      (first, second, isRelated) => {
        const local = numberIds(first);
        const incoming = remapIds(numberIds(second), (id, table) =>
          table === 'climb' && !isRelated ? 'other' : id,
        );
        assertMerge(local, (base) => mergeWithDefaults(base, incoming));
      },
    );
    fc.assert(property, { seed: 20270108, numRuns: 150 });
  }

  test('a merge keeps all of mine', () => {
    assertProperty((local, mergeInto) => {
      const merged = mergeInto(local);
      const lists = [...MATCHED_TABLES, 'betas'].map((table) => [
        table,
        expect.arrayContaining(local[table]),
      ]);

      expect(merged).toEqual({
        ...local,
        ...Object.fromEntries(lists),
        approachNotes: expect.stringContaining(local.approachNotes),
        conditionsNotes: expect.stringContaining(local.conditionsNotes),
      });
    });
  });

  test('a merge is idempotent', () => {
    assertProperty((local, mergeInto) => {
      const merged = mergeInto(local);

      expect(mergeInto(merged)).toEqual(merged);
    });
  });
});
