import * as fc from 'fast-check';

import { addAttempt, deleteAttempt } from '@/domain/edits/attempts';
import { addBeta, createBeta, deleteBeta, editBeta } from '@/domain/edits/betas';
import { addHolds, deleteHold, updateHold } from '@/domain/edits/holds';
import { deleteLabel, placeLabel } from '@/domain/edits/labels';
import { addMediaItem, deleteMediaItem } from '@/domain/edits/media';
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
import { toPhotoCanvas } from '@/storage/photos';
import { createRunningDevice, exportClimb, importBytes } from '@test/support/betaFiles';
import {
  buildAttempt,
  buildBeta,
  buildFullClimb,
  buildHold,
  buildMediaItem,
  buildProtection,
  onFreePoint,
  onHold,
  RELEASED,
} from '@test/support/builders';
import { buildVideoFile } from '@test/support/buildVideoFile';

const createId = () => crypto.randomUUID();

/** Every edit that applies to `climb`, with generated arguments. */
function listEdits(climb, { isUndoable, index, point, text, limb, technique }) {
  const [hold, protection, label, beta, item] = [
    climb.holds,
    climb.protection,
    climb.labels,
    climb.betas,
    climb.media,
  ].map((items) => items[index % items.length]);
  const moveId = beta?.moves[index % beta.moves.length].id;
  const video = buildMediaItem({ kind: 'video' });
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
        sectionName: text,
        protectionId: protection?.id ?? null,
      }),
    () => setLimbPosition(beta, moveId, limb, hold ? onHold(hold.id) : RELEASED),
    () => setLimbPosition(beta, moveId, limb, onFreePoint(point.x, point.y)),
    () => resetLimb(beta, moveId, limb),
  ];
  const undoableEdits = [
    () => addHolds(climb, [buildHold({ id: createId(), ...point })]),
    () => addProtection(climb, buildProtection({ ...point, note: text })),
    () => placeLabel(climb, createId(), text, touch),
    () =>
      addBeta(
        climb,
        createBeta(
          { id: createId(), name: text, createdAt: climb.createdAt },
          createId,
          beta?.moves,
        ),
      ),
    () =>
      reprojectClimb(climb, toPhotoCanvas({ path: createId(), width: 640, height: 480 }), alignment)
        .climb,
    hold && (() => updateHold(climb, hold.id, { ...point, label: text })),
    hold && (() => deleteHold(climb, hold.id)),
    protection && (() => deleteProtection(climb, protection.id)),
    label && (() => deleteLabel(climb, label.id)),
    () => addBeta(addMediaItem(climb, video), buildBeta({ videoId: video.id })),
    item && (() => deleteMediaItem(climb, item.id)),
    ...betaEdits.map((edit) => beta && (() => editBeta(climb, beta.id, edit))),
  ];
  const otherEdits = [
    () => ({ ...climb, approachNotes: text }),
    () => addAttempt(climb, buildAttempt({ outcome: 'fell', fallPoint: point })),
    () => deleteAttempt(climb, climb.attempts[0]?.id),
    () => addMediaItem(climb, video),
    () => addMediaItem(climb, buildMediaItem({ kind: 'voice' }), hold?.id),
    item && (() => deleteMediaItem(climb, item.id)),
    beta && (() => addAttempt(climb, buildAttempt({ betaId: beta.id, outcome: 'fell', moveId }))),
    beta && (() => editBeta(climb, beta.id, () => ({ ...beta, name: text }))),
    beta && (() => deleteBeta(climb, beta.id)),
  ];
  return (isUndoable ? undoableEdits : otherEdits).filter(Boolean);
}

const fraction = fc.nat(999_983).map((numerator) => numerator / 999_983);
const stepArbitrary = fc.record({
  action: fc.constantFrom('edit', 'edit', 'edit', 'type', 'undo', 'redo'),
  editIndex: fc.nat(),
  isUndoable: fc.boolean(),
  isFlushed: fc.boolean(),
  index: fc.nat(),
  point: fc.record({ x: fraction, y: fraction }),
  text: fc.string({ unit: 'grapheme-composite', minLength: 1 }),
  limb: fc.constantFrom(...LIMBS),
  technique: fc.constantFrom(null, ...TECHNIQUES),
});

/** Runs generated steps on an open climb. `checkStep` follows each step that is flushed. */
async function runSequences({ numRuns, isAlwaysFlushed }, checkStep) {
  const device = await createRunningDevice();
  const { openClimbStore, toastStore } = device.runtime;
  const { openClimb, getClimb, applyEdit, undoEdit, redoEdit, flushEdits } =
    openClimbStore.getState();

  function runStep(step) {
    if (step.action === 'undo') return undoEdit();
    if (step.action === 'redo') return redoEdit();
    const edits = listEdits(getClimb(), step);
    const coalesceKey = step.action === 'type' ? `field-${step.isUndoable}` : undefined;
    applyEdit(edits[step.editIndex % edits.length], { isUndoable: step.isUndoable, coalesceKey });
  }

  const sequences = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(sequences, async (steps) => {
    await device.repository.putClimb(buildFullClimb({ id: 'climb' }));
    await openClimb('climb');
    for (const step of steps) {
      const previousClimb = getClimb();
      runStep(step);
      if (!step.isFlushed && !isAlwaysFlushed && step !== steps.at(-1)) continue;
      await flushEdits();
      expect(toastStore.getState().message).toBeNull();
      await checkStep({ device, climb: getClimb(), previousClimb, action: step.action });
    }
  });
  await fc.assert(property, { seed: 20270108, numRuns, endOnFailure: true });
}

test('after any edits, undos and redos, the climb in SQLite equals the one in memory', async () => {
  await runSequences({ numRuns: 100 }, async ({ device, climb }) => {
    expect(await device.repository.loadClimb('climb')).toEqual(climb);
  });
});

test('undo and redo never change the notes or the list of attempts', async () => {
  const getLog = ({ approachNotes, attempts }) => [approachNotes, attempts.map(({ id }) => id)];

  await runSequences({ numRuns: 50 }, ({ climb, previousClimb, action }) => {
    if (/undo|redo/.test(action)) expect(getLog(climb)).toEqual(getLog(previousClimb));
  });
});

test('after every step, a backup imports with the same betas and attempts', async () => {
  const recipient = await createRunningDevice();

  await runSequences({ numRuns: 15, isAlwaysFlushed: true }, async ({ device, climb }) => {
    await recipient.repository.deleteClimb('climb');
    for (const { uri } of climb.media.filter(({ kind }) => kind === 'video')) {
      await device.services.files.writeBytes(uri, buildVideoFile());
    }

    await importBytes(recipient, await exportClimb(device, climb));

    const { holds, betas, attempts } = climb;
    expect(await recipient.repository.loadClimb('climb')).toMatchObject({ holds, betas, attempts });
  });
});
