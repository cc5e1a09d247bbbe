import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';

import { TaskProgress } from '@/components/ui';
import { createTaskQueue } from '@/domain/taskQueue';
import { interceptCalls } from '@test/support/interceptCalls';
import { startApp } from '@test/support/renderApp';
import { createTestDevice, type TestDevice } from '@test/support/testDevice';

const FAILURE_TEXT_PATTERN = /could not|didn’t work|not finished/;

export interface Operation {
  /** Stores what the operation works on. */
  seed: (device: TestDevice) => Promise<unknown>;
  /** From the list to the point where the faults begin. */
  navigate?: () => Promise<unknown>;
  /** Pressed in order, until a failure message shows. */
  buttons: (string | RegExp)[];
}

function isBusy() {
  const hasFileRequest = process
    .getActiveResourcesInfo()
    .some((name) => /FSReq|CloseReq/.test(name));
  return (
    hasFileRequest ||
    [ActivityIndicator, TaskProgress].some((type) => screen.UNSAFE_queryAllByType(type).length > 0)
  );
}

export async function waitUntilIdle() {
  for (let idleTurnCount = 0; idleTurnCount < 3; idleTurnCount = isBusy() ? 0 : idleTurnCount + 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 2)));
  }
}

const hasFailureMessage = () => screen.queryAllByText(FAILURE_TEXT_PATTERN).length > 0;

/** Runs the operation on a new device. `beforeCall` precedes each of its database and file calls. */
export async function runOperation(
  { seed, navigate, buttons }: Operation,
  beforeCall: (callIndex: number, device: TestDevice) => unknown,
) {
  const device = await createTestDevice();
  await seed(device);
  const callNames = [];
  // One call at a time, so that `beforeCall` never sees another one half done.
  const enqueueCall = createTaskQueue();
  let isObserving = false;
  const files = { ...device.services.files };
  const sql = { ...(await device.services.openDatabase()) };
  for (const target of [files, sql]) {
    interceptCalls(target, (invoke, name) =>
      enqueueCall(async () => {
        if (isObserving) await beforeCall(callNames.push(name) - 1, device);
        return invoke();
      }),
    );
  }

  await startApp({
    ...device,
    services: { ...device.services, files, openDatabase: async () => sql },
  });
  await waitUntilIdle();
  await navigate?.();
  await waitUntilIdle();

  isObserving = true;
  for (const name of buttons) {
    if (hasFailureMessage()) break;
    fireEvent.press(screen.getByRole(/button|radio/, { name }));
    await waitUntilIdle();
  }
  isObserving = false;

  const hasMessage = hasFailureMessage();
  await screen.unmountAsync();
  return { device, callNames, hasMessage };
}
