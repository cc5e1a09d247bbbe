import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { screen } from '@testing-library/react-native';

import { listAppFiles, loadClimbContent } from '@test/support/betaFiles';
import { startApp } from '@test/support/renderApp';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

import { type Operation, runOperation, waitUntilIdle } from './runOperation';

const TIMEOUT_MS = 900_000;
const GENERATED_VALUE_PATTERN = /[0-9a-f]{8}-[0-9a-f-]{27}|"[a-z]+-\d+"|\d{4}-\d\d-\d\dT[\d:.]+Z/g;

/** `state` is every climb with its files' contents, without generated ids and timestamps. */
async function restartAndInspect(device: TestDevice) {
  await startApp(device);
  await waitUntilIdle();
  await screen.unmountAsync();

  const summaries = await device.repository.listClimbs();
  const climbs = await Promise.all(summaries.map(({ id }) => loadClimbContent(device, id)));
  const referencedPaths = await device.repository.listFilePaths();
  return {
    state: JSON.stringify(climbs).replace(GENERATED_VALUE_PATTERN, ''),
    orphanedFiles: listAppFiles(device).filter(
      (path) => !referencedPaths.some((referencedPath) => path.includes(referencedPath)),
    ),
    externalFileCount: device.listFiles().length - listAppFiles(device).length,
  };
}

async function readStorage({ rootDirectory, services, listFiles }: TestDevice) {
  return {
    databaseBytes: (await services.openDatabase()).exportUnlessInTransaction(),
    files: listFiles().map((path) => [path, readFileSync(`${rootDirectory}/${path}`)]),
  };
}

/** Returns a function that creates a device with the operation's initial storage. */
async function createDeviceFactory({ seed }: Operation) {
  const device = await createTestDevice();
  await seed(device);
  const { databaseBytes } = await readStorage(device);
  return () => createTestDevice({ rootDirectory: device.rootDirectory, databaseBytes });
}

/** `restartAndInspect`, run once for all devices whose storage is equal byte for byte. */
function createCachedInspector() {
  const inspections = [];
  return async (device: TestDevice) => {
    const storage = await readStorage(device);
    const cached = inspections.find((other) => isDeepStrictEqual(other.storage, storage));
    if (cached) return cached.result;
    const result = await restartAndInspect(device);
    if (storage.databaseBytes) inspections.push({ storage, result });
    return result;
  };
}

/** Runs the operation with no fault, and copies each distinct state that a crash would leave. */
async function recordCrashes(operation: Operation, device: TestDevice) {
  const { rootDirectory } = device;
  const crashedDevices = new Map();
  let previousStorage;
  const { callNames } = await runOperation(operation, device, async (callIndex) => {
    const { databaseBytes = previousStorage.databaseBytes, files } = await readStorage(device);
    if (isDeepStrictEqual({ databaseBytes, files }, previousStorage)) return;
    previousStorage = { databaseBytes, files };
    crashedDevices.set(callIndex, await createTestDevice({ rootDirectory, databaseBytes }));
  });
  const before = await restartAndInspect(crashedDevices.get(0));
  const after = await restartAndInspect(device);
  expect(after).not.toEqual(before);
  return { callNames, crashedDevices, before, after };
}

function listProblems({ state, orphanedFiles }, { before, after }) {
  const problems = orphanedFiles.map((path) => `orphaned ${path}`);
  if (state !== before.state && state !== after.state) {
    problems.push('neither the old state nor the new one');
  }
  return problems;
}

/** Defines the two fault tests of an operation that writes. */
export function testFaults(operationName: string, operation: Operation) {
  describe(operationName, () => {
    let createDevice;
    let recording;

    beforeAll(async () => {
      createDevice = await createDeviceFactory(operation);
      recording = await recordCrashes(operation, await createDevice());
    }, TIMEOUT_MS);

    test(
      'loses nothing to a crash at any database or file call',
      async () => {
        for (const [callIndex, device] of recording.crashedDevices) {
          const callName = recording.callNames[callIndex];

          const problems = listProblems(await restartAndInspect(device), recording);

          expect({ callIndex, callName, problems }).toEqual({ callIndex, callName, problems: [] });
        }
      },
      TIMEOUT_MS,
    );

    test(
      'loses nothing to a failure of any database or file call, and reports it',
      async () => {
        const inspectDevice = createCachedInspector();
        for (const [callIndex, callName] of recording.callNames.entries()) {
          const device = await createDevice();
          const { hasMessage } = await runOperation(operation, device, (index) => {
            if (index === callIndex) throw new Error('Injected failure');
          });

          const result = await inspectDevice(device);
          const problems = listProblems(result, recording);
          if (!hasMessage && !isDeepStrictEqual(result, recording.after)) {
            problems.push('no message');
          }
          expect({ callIndex, callName, problems }).toEqual({ callIndex, callName, problems: [] });
        }
      },
      TIMEOUT_MS,
    );
  });
}
