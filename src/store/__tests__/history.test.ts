import { addAttempt, replaceAttempt } from '@/domain/edits/attempts';
import { addBeta, deleteBeta, editBeta } from '@/domain/edits/betas';
import { addHolds } from '@/domain/edits/holds';
import { addMediaItem, deleteMediaItem } from '@/domain/edits/media';
import { deleteMove } from '@/domain/edits/moves';
import { reprojectClimb } from '@/domain/edits/reprojectClimb';
import { toPhotoCanvas } from '@/storage/photos';
import {
  buildAttempt,
  buildBeta,
  buildClimb,
  buildHold,
  buildMediaItem,
  buildMove,
} from '@test/support/builders';
import { pointCloseTo } from '@test/support/matchers';

import { createHistory, pushStep, rebaseHistory, redoStep, undoStep } from '../history';

const BETA = buildBeta({ id: 'beta', moves: [buildMove(), buildMove({ id: 'crux' })] });
const FALL = buildAttempt({ betaId: 'beta', outcome: 'fell', moveId: 'crux' });
const VIDEO = buildMediaItem({ id: 'video', kind: 'video' });

const applyStep =
  (edit, ...parameters) =>
  (history) =>
    pushStep(history, edit(history.climb, ...parameters));
const applyOutside =
  (edit, ...parameters) =>
  (history) =>
    rebaseHistory(history, edit(history.climb, ...parameters));
const deleteCrux = (climb) => editBeta(climb, 'beta', (beta) => deleteMove(beta, 'crux'));

function runOperations(...operations) {
  return operations.reduce((history, operation) => operation(history), createHistory(buildClimb()));
}

describe('an attempt', () => {
  const logFall = [applyStep(addBeta, BETA), applyOutside(addAttempt, FALL)];

  test('stays, with no beta, when undo removes its beta', () => {
    const { climb } = runOperations(...logFall, undoStep);

    expect(climb).toMatchObject({ betas: [], attempts: [{ betaId: null, moveId: null }] });
  });

  test('gets its beta and move back from redo', () => {
    expect(runOperations(...logFall, undoStep, redoStep).climb.attempts).toEqual([FALL]);
  });

  test('goes to the remaining move when redo deletes its own', () => {
    const { climb } = runOperations(
      applyStep(addBeta, BETA),
      applyStep(deleteCrux),
      undoStep,
      applyOutside(addAttempt, FALL),
      redoStep,
    );

    expect(climb.attempts).toMatchObject([{ betaId: 'beta', moveId: BETA.moves[0].id }]);
  });

  test('returns to its move when the deletion of that move is undone', () => {
    const editNote = (climb) => replaceAttempt(climb, { ...climb.attempts[0], note: 'Wet' });

    const { climb } = runOperations(
      ...logFall,
      applyStep(deleteCrux),
      applyOutside(editNote),
      undoStep,
    );

    expect(climb.attempts).toMatchObject([{ moveId: 'crux', note: 'Wet' }]);
  });

  test('that was corrected to a send gets no move from redo', () => {
    const send = buildAttempt({ id: FALL.id });

    const { climb } = runOperations(
      ...logFall,
      undoStep,
      applyOutside(replaceAttempt, send),
      redoStep,
    );

    expect(climb.attempts).toEqual([send]);
  });

  test('keeps the order of its corrected day through undo', () => {
    const send = buildAttempt();

    const { climb } = runOperations(
      ...logFall,
      applyOutside(addAttempt, send),
      applyStep(deleteCrux),
      applyOutside(replaceAttempt, { ...send, createdAt: '2020-01-01T00:00:00.000Z' }),
      undoStep,
    );

    expect(climb.attempts.map(({ id }) => id)).toEqual([send.id, FALL.id]);
  });

  test('keeps its fall point on the rock when a crop is undone', () => {
    const topLeftQuarter = toPhotoCanvas({ path: 'cropped.jpg', width: 500, height: 750 });
    const alignment = {
      fromPoints: [
        { x: 0, y: 0 },
        { x: 0.5, y: 0.5 },
      ],
      toPoints: [
        { x: 0, y: 0 },
        { x: 1, y: 1 },
      ],
    };

    const { climb } = runOperations(
      applyStep((original) => reprojectClimb(original, topLeftQuarter, alignment).climb),
      applyOutside(addAttempt, buildAttempt({ fallPoint: { x: 0.8, y: 0.4 } })),
      undoStep,
    );

    expect(climb.attempts[0].fallPoint).toMatchObject(pointCloseTo(0.4, 0.2));
  });
});

describe('a close-up', () => {
  const attachCloseUp = [
    applyStep(addHolds, [buildHold({ id: 'hold' })]),
    applyOutside(addMediaItem, buildMediaItem({}), 'hold'),
  ];

  test('is removed with its hold by undo', () => {
    expect(runOperations(...attachCloseUp, undoStep).climb.media).toEqual([]);
  });

  test('is restored with its hold by redo', () => {
    const { climb } = runOperations(...attachCloseUp, undoStep, redoStep);

    expect(climb.media).toMatchObject([{ ownerId: 'hold' }]);
  });
});

test('redo restores a beta and the video that one step added, after an attempt', () => {
  const addBetaFromVideo = (climb) =>
    addBeta(addMediaItem(climb, VIDEO), { ...BETA, videoId: 'video' });

  const { climb } = runOperations(
    applyStep(addBetaFromVideo),
    undoStep,
    applyOutside(addAttempt, buildAttempt()),
    redoStep,
  );

  expect(climb).toMatchObject({ betas: [{ videoId: 'video' }], media: [{ id: 'video' }] });
});

test('redo restores a beta without its link to a video that has been deleted', () => {
  const { climb } = runOperations(
    applyOutside(addMediaItem, VIDEO),
    applyStep(addBeta, { ...BETA, videoId: 'video' }),
    undoStep,
    applyOutside(deleteMediaItem, 'video'),
    redoStep,
  );

  expect(climb).toMatchObject({ betas: [{ videoId: null }], media: [] });
});

test('undo restores a move of a renamed beta, and keeps the name', () => {
  const { climb } = runOperations(
    applyStep(addBeta, BETA),
    applyStep(deleteCrux),
    applyOutside(editBeta, 'beta', (beta) => ({ ...beta, name: 'Static' })),
    undoStep,
  );

  expect(climb.betas).toMatchObject([{ name: 'Static', moves: BETA.moves }]);
});

test('deleting a beta drops the steps that changed only that beta', () => {
  const { undoStack } = runOperations(
    applyStep(addBeta, BETA),
    applyStep(addHolds, [buildHold()]),
    applyStep(deleteCrux),
    applyOutside(deleteBeta, 'beta'),
  );

  expect(undoStack).toMatchObject([{ holds: [], betas: [] }]);
});
