import { Skia } from '@shopify/react-native-skia';
import { waitFor } from '@testing-library/react-native';

import { createTaskContext, TaskCancelledError } from '@/services/longTask';
import { createFakePrinter } from '@dev/fakes/fakePrinter';
import { createFakeVideoEncoder } from '@dev/fakes/fakeVideoEncoder';
import {
  buildBeta,
  buildFullClimb,
  buildLabel,
  buildMoves,
  buildProtection,
  onFreePoint,
} from '@test/support/builders';
import { buildFiveMoveClimb, toExportSource } from '@test/support/exportFixtures';
import { createFakeClock } from '@test/support/fakeClock';
import { createTestDevice } from '@test/support/testDevice';

import { exportCard } from '../services/exportCard';
import { exportPdf } from '../services/exportPdf';
import { exportVideo } from '../services/exportVideo';
import { waitForNativeCall } from '../services/waitForNativeCall';

let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.services.printer = createFakePrinter(device.services);
  device.services.videoEncoder = createFakeVideoEncoder(device.services.files);
});

async function runExporter(exportBeta, climb = buildFiveMoveClimb(), task = createTaskContext()) {
  const { services } = device;
  const runtime = { services, drawing: await services.loadDrawingContext() };
  return services.files.readBytes(await exportBeta(runtime, toExportSource(climb), task));
}

async function exportAsText(exportBeta, climb) {
  return Buffer.from(await runExporter(exportBeta, climb)).toString();
}

describe.each([
  ['PDF', exportPdf],
  ['video', exportVideo],
  ['card', exportCard],
])('a %s', (_, exportBeta) => {
  test('that is cancelled leaves no file', async () => {
    const controller = new AbortController();

    const result = runExporter(exportBeta, buildFiveMoveClimb(), createTaskContext(controller));
    controller.abort();

    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(device.listFiles()).toEqual([]);
  });

  test('is refused when storage is low', async () => {
    device.services.files.getAvailableBytes = async () => 1000;

    await expect(runExporter(exportBeta)).rejects.toMatchObject({ code: 'storageFull' });
  });

  test('is refused for an empty beta', async () => {
    const result = runExporter(exportBeta, buildFiveMoveClimb({ betas: [buildBeta()] }));

    await expect(result).rejects.toMatchObject({ code: 'betaEmpty' });
  });

  test('is named without the characters that file systems refuse', async () => {
    await runExporter(exportBeta, buildFiveMoveClimb({ name: 'Arête [V5] 🧗/2' }));

    expect(device.listFiles()).toEqual([expect.stringMatching(/\/Arête V5 2 Beta 1\.\w{3}$/)]);
  });

  test.each([
    ['one hand', { betas: [buildBeta({ moves: buildMoves({ LH: onFreePoint(0.5, 0.5) }) })] }],
    ['a missing photo', { canvasType: 'photo', photoUri: 'climbs/missing.jpg' }],
  ])('is made for a climb with %s', async (_description, fields) => {
    await runExporter(exportBeta, buildFiveMoveClimb(fields));

    expect(device.listFiles()).toHaveLength(1);
  });

  test('is made for a climb with a damaged photo', async () => {
    const climb = await device.addPhotoClimb(buildFiveMoveClimb());
    await device.services.files.writeBytes(climb.photoUri, Buffer.from('not a photo'));

    await runExporter(exportBeta, climb);

    expect(device.listFiles()).toEqual([expect.stringContaining('-output-'), climb.photoUri]);
  });
});

test('the guide embeds the photo once for its overview and all rows', async () => {
  const html = await exportAsText(exportPdf, await device.addPhotoClimb(buildFiveMoveClimb()));

  expect(html.match(/data:image\/jpeg/g)).toHaveLength(1);
  expect(html.match(/<use href="#background"/g)).toHaveLength(6);
});

test('the guide escapes every kind of user text', async () => {
  const text = '<img src=x>';
  const climb = buildFullClimb({
    name: text,
    grade: text,
    location: text,
    approachNotes: text,
    conditionsNotes: text,
    labels: [buildLabel({ text })],
  });
  climb.holds[0].label = text;
  climb.protection[0].note = text;
  climb.betas[0].name = text;
  Object.assign(climb.betas[0].moves[0], { note: text, sectionName: text });

  const html = await exportAsText(exportPdf, climb);

  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test('a section has a heading before its first move', async () => {
  const climb = buildFiveMoveClimb();
  climb.betas[0].moves[3].sectionName = 'Crux';

  const html = await exportAsText(exportPdf, climb);

  const rows = html.slice(html.indexOf('Move 3'));
  expect(rows.match(/Move \d|Crux|moves \d–\d/g)).toEqual([
    'Move 3',
    'Crux',
    'moves 4–5',
    'Move 4',
    'Move 5',
  ]);
});

test('the guide lists the gear in the order of use', async () => {
  const protection = [
    buildProtection({ kind: 'cam', note: '0.5' }),
    buildProtection(),
    buildProtection(),
  ];
  const climb = buildFiveMoveClimb({ protection });
  protection.forEach(({ id }, index) => (climb.betas[0].moves[index + 1].protectionId = id));

  const html = await exportAsText(exportPdf, climb);

  expect(html).toContain('1 cam (0.5), 2 quickdraws');
});

test('the guide of a plain boulder has no empty headings', async () => {
  const html = await exportAsText(exportPdf, buildFiveMoveClimb());

  expect(html).not.toMatch(/Rack|Sections|Approach|Conditions/);
});

test.each([
  ['US', '612pt 792pt'],
  ['FR', '595pt 842pt'],
  [null, '595pt 842pt'],
])('in region %s, a page is %s', async (regionCode, expectedSize) => {
  device.services.getRegionCode = () => regionCode;

  expect(await exportAsText(exportPdf, buildFiveMoveClimb())).toContain(`size: ${expectedSize}`);
});

test('a PDF that is finished after Cancel is removed', async () => {
  const controller = new AbortController();
  const { printToFile } = device.services.printer;
  let finishPrinting;
  device.services.printer.printToFile = () => {
    controller.abort();
    return new Promise((resolve) => (finishPrinting = resolve));
  };
  const result = runExporter(exportPdf, buildFiveMoveClimb(), createTaskContext(controller));
  await expect(result).rejects.toThrow(TaskCancelledError);

  finishPrinting(await printToFile('late'));

  await waitFor(() => expect(device.listFiles()).toEqual([]), { timeout: 20_000 });
});

test('a native call that never settles times out', async () => {
  const clock = createFakeClock();
  const result = waitForNativeCall(
    clock,
    new Promise(() => undefined),
    new AbortController().signal,
  );

  clock.advanceTime(180_000);

  await expect(result).rejects.toThrow('did not settle');
});

test.each([
  [
    'vertical route on a landscape photo',
    { width: 400, height: 300 },
    { width: 720, height: 1280 },
  ],
  ['traverse', { width: 2000, height: 200 }, { width: 1280, height: 720 }],
])(
  'the video of a %s has its orientation and a second for each move',
  async (_, photoSize, size) => {
    const climb = await device.addPhotoClimb(buildFiveMoveClimb(), photoSize);

    const video = JSON.parse(await exportAsText(exportVideo, climb));

    expect(video).toEqual({ size, frameRate: 24, frameCount: 120 });
  },
);

test('a video that fails part way leaves no file', async () => {
  device.services.videoEncoder.encodeVideo = async (_, path) => {
    await device.services.files.writeBytes(path, Uint8Array.of(1));
    throw new Error('ENOSPC');
  };

  await expect(runExporter(exportVideo)).rejects.toThrow('ENOSPC');
  expect(device.listFiles()).toEqual([]);
});

test('the card of a tall route is 1080 × 1920', async () => {
  const card = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(await runExporter(exportCard)));

  expect([card.width(), card.height()]).toEqual([1080, 1920]);
});
