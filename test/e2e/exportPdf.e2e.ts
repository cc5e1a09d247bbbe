import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportPdf } from '@/features/export/services/exportPdf';
import { createTaskContext } from '@/services/longTask';
import { buildBeta, buildMove, onFreePoint } from '@test/support/builders';
import { buildFiveMoveClimb, toExportSource } from '@test/support/exportFixtures';

import { createExportRuntime, runProgram } from './support/nodeExport';

async function printGuide(testContext, fields = {}) {
  const runtime = await createExportRuntime(testContext);
  const source = toExportSource(buildFiveMoveClimb({ ...runtime.photoCanvas, ...fields }));
  return runtime.resolvePath(await exportPdf(runtime, source, createTaskContext()));
}

function readPdfText(file) {
  return runProgram('pdftotext', '-layout', file, '-').toString();
}

test('the PDF of five moves', async (testContext) => {
  const file = await printGuide(testContext, { name: 'Arête <b>& co' });

  await testContext.test('has five rows', () => {
    assert.deepEqual(readPdfText(file).match(/Move \d+/g), [
      'Move 1',
      'Move 2',
      'Move 3',
      'Move 4',
      'Move 5',
    ]);
  });

  await testContext.test('shows markup in a name as text', () => {
    assert.match(readPdfText(file), /Arête <b>& co/);
  });

  await testContext.test('is set in the font of the app', () => {
    const fontNames = runProgram('pdffonts', file)
      .toString()
      .match(/(?<=\+)\w+/g);

    assert.deepEqual([...new Set(fontNames)], ['Assistant']);
  });
});

test('the PDF of 37 moves with notes, under the longest title', async (testContext) => {
  const moves = Array.from({ length: 37 }, (_, index) =>
    buildMove({ limbs: { LH: onFreePoint(0.5, 0.95 - index / 40) }, note: 'Hips in. '.repeat(9) }),
  );
  const fields = {
    name: 'W'.repeat(80),
    approachNotes: 'By the gate',
    betas: [buildBeta({ moves })],
  };
  const pages = readPdfText(await printGuide(testContext, fields))
    .split('\f')
    .slice(0, -1);

  await testContext.test('has at most six pages', () => {
    assert.ok(pages.length <= 6, `It has ${pages.length} pages`);
  });

  await testContext.test('has its whole pocket map on page 1', () => {
    assert.match(pages[0], /Finish.*By the gate/s);
    assert.match(pages[1], /Move 1\b/);
  });
});

test('no row is split across pages', async (testContext) => {
  const moves = Array.from({ length: 12 }, (_, index) =>
    buildMove({
      limbs: { LH: onFreePoint(0.5, 0.9 - index * 0.05) },
      note: `${'breathe\n'.repeat(index * 2)}End${index + 1}`,
    }),
  );

  const text = readPdfText(await printGuide(testContext, { betas: [buildBeta({ moves })] }));

  const getNumbersByPage = (pattern) =>
    text
      .split('\f')
      .slice(1)
      .map((page) => page.match(pattern) ?? []);
  assert.equal(getNumbersByPage(/(?<=End)\d+/g).flat().length, 12);
  assert.deepEqual(getNumbersByPage(/(?<=End)\d+/g), getNumbersByPage(/(?<=Move )\d+/g));
});
