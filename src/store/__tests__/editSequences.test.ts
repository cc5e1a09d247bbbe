import * as fc from 'fast-check';

import { addAttempt } from '@/domain/edits/attempts';
import { addBeta, createBeta, deleteBeta, editBeta } from '@/domain/edits/betas';
import { deleteHold, placeHold, updateHold } from '@/domain/edits/holds';
import { deleteLabel, placeLabel } from '@/domain/edits/labels';
import {
  createMove,
  deleteMove,
  insertMove,
  reorderMove,
  resetLimb,
  setLimbPosition,
  updateMove,
} from '@/domain/edits/moves';
import { addProtection, deleteProtection } from '@/domain/edits/protection';
import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import { LIMBS, TECHNIQUES } from '@/domain/types';
import { systemClock } from '@/services/Clock';
import { toPhotoCanvas } from '@/storage/photos';
import {
  buildAttempt,
  buildFullClimb,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';
import { createTestDevice } from '@test/support/testDevice';

import { createOpenClimbStore } from '../openClimbStore';

const createId = () => crypto.randomUUID();

/** Every edit that applies to `climb`, with generated arguments. */
function listEdits(climb, { index, point, text, limb, technique }) {
  const [hold, protection, label, beta] = [
    climb.holds,
    climb.protection,
    climb.labels,
    climb.betas,
  ].map((items) => items[index % items.length]);
  const moveId = beta?.moves[index % beta.moves.length].id;
  const touch = { point, canvasPixelsPerScreenPoint: 2.7 };
  const alignment = {
    fromPoints: [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ],
    toPoints: [
      { x: point.x, y: 0 },
      { x: point.y, y: 1 },
    ],
  };
  const betaEdits = [
    () => insertMove(beta, index % beta.moves.length, createMove(createId())),
    () => deleteMove(beta, moveId),
    () => reorderMove(beta, moveId, 0),
    () =>
      updateMove(beta, moveId, {
        note: text,
        technique,
        sectionName: text || null,
        protectionId: protection?.id ?? null,
      }),
    () => setLimbPosition(beta, moveId, limb, hold ? onHold(hold.id) : RELEASED),
    () => setLimbPosition(beta, moveId, limb, onFreePoint(point.x, point.y)),
    () => resetLimb(beta, moveId, limb),
  ];
  return [
    () => placeHold(climb, createId(), 'crimp', touch),
    () => addProtection(climb, buildProtection({ ...point, note: text })),
    () => placeLabel(climb, createId(), text, touch),
    () =>
      addBeta(
        climb,
        createBeta({ id: createId(), name: text, createdAt: '' }, createId, beta?.moves),
      ),
    () =>
      reprojectClimb(climb, toPhotoCanvas({ path: createId(), width: 640, height: 480 }), alignment)
        .climb,
    hold && (() => updateHold(climb, hold.id, { ...point, label: text })),
    hold && (() => deleteHold(climb, hold.id)),
    protection && (() => deleteProtection(climb, protection.id)),
    label && (() => deleteLabel(climb, label.id)),
    beta && (() => addAttempt(climb, buildAttempt({ betaId: beta.id, outcome: 'fell', moveId }))),
    beta && (() => deleteBeta(climb, beta.id)),
    ...betaEdits.map((edit) => beta && (() => editBeta(climb, beta.id, edit))),
  ].filter(Boolean);
}

const fraction = fc.nat(999_983).map((numerator) => numerator / 999_983);
const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'type', 'undo', 'redo'),
  editIndex: fc.nat(),
  isFlushed: fc.boolean(),
  index: fc.nat(),
  point: fc.record({ x: fraction, y: fraction }),
  text: fc.string({ unit: 'grapheme' }),
  limb: fc.constantFrom(...LIMBS),
  technique: fc.constantFrom(null, ...TECHNIQUES),
});

test('after any edits, undos and redos, the climb in SQLite equals the one in memory', async () => {
  const { repository, services } = await createTestDevice();

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const reportError = jest.fn();
      const store = createOpenClimbStore({
        clock: systemClock,
        repository,
        files: services.files,
        cleanDirectory: async () => undefined,
        reportError,
      });
      const { openClimb, applyEdit, undoEdit, redoEdit, flushEdits } = store.getState();
      await repository.putClimb(buildFullClimb({ id: 'climb' }));
      await openClimb('climb');

      for (const step of steps) {
        const edits = listEdits(store.getState().history.climb, step);
        if (step.action === 'undo') undoEdit();
        else if (step.action === 'redo') redoEdit();
        else {
          applyEdit(edits[step.editIndex % edits.length], {
            coalesceKey: step.action === 'type' ? 'field' : undefined,
          });
        }
        if (step.isFlushed) await flushEdits();
      }
      await flushEdits();

      expect(reportError).not.toHaveBeenCalled();
      expect(await repository.loadClimb('climb')).toEqual(store.getState().history.climb);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 120 });
});
