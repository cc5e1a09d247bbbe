import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTaskQueue } from '@/domain/taskQueue';
import { interceptCalls } from '@test/support/interceptCalls';
import { startApp } from '@test/support/renderApp';
import type { TestDevice } from '@test/support/testDevice';

const FAILURE_TEXT_PATTERN = /could not|didn’t work|not finished/;

export interface Operation {
  /** Stores what the operation works on. Each run starts from a copy of that storage. */
  seed: (device: TestDevice) => Promise<unknown>;
  /** Sets what the pickers return, and replaces the services that Node lacks. */
  stubServices?: (device: TestDevice) => void;
  /** From the list to the point where the faults begin. */
  navigate?: () => Promise<unknown>;
  /** Pressed in order, until a failure message shows. */
  buttons: (string | RegExp)[];
}

/** Searches the host tree, which is far quicker than a query. */
function hasProgressIndicator({ type, props, children }) {
  if (type === 'ActivityIndicator' || props?.role === 'progressbar') return true;
  return children?.some(hasProgressIndicator) ?? false;
}

function isBusy() {
  const hasFileRequest = process
    .getActiveResourcesInfo()
    .some((name) => /FSReq|CloseReq/.test(name));
  return hasFileRequest || hasProgressIndicator(screen.toJSON());
}

export async function waitUntilIdle() {
  for (let idleTurnCount = 0; idleTurnCount < 3; idleTurnCount = isBusy() ? 0 : idleTurnCount + 1) {
    await act(() => new Promise((resolve) => setTimeout(resolve, 2)));
  }
}

const hasFailureMessage = () => screen.queryAllByText(FAILURE_TEXT_PATTERN).length > 0;

/** `beforeCall` precedes each of the operation's database and file calls. */
export async function runOperation(
  { stubServices, navigate, buttons }: Operation,
  device: TestDevice,
  beforeCall: (callIndex: number) => unknown,
) {
  stubServices?.(device);
  const callNames = [];
  // One call at a time, so that `beforeCall` never sees another one half done.
  const enqueueCall = createTaskQueue();
  let isObserving = false;
  const files = { ...device.services.files };
  const sql = { ...(await device.services.openDatabase()) };
  for (const target of [files, sql]) {
    interceptCalls(target, (invoke, name) =>
      enqueueCall(async () => {
        if (isObserving) await beforeCall(callNames.push(name) - 1);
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
  // The preset's mocks record their listeners, which would keep each run's component tree in memory.
  jest.clearAllMocks();
  return { callNames, hasMessage };
}
