import { useRef, useState } from 'react';

import { useToast } from '@/store/hooks';

interface AsyncAction {
  isRunning: boolean;
  /** Runs `action` unless one is running, so a double tap acts once. A failure shows a toast. */
  runAction: (action: () => Promise<void>) => Promise<void>;
}

export function useAsyncAction(): AsyncAction {
  const { reportError } = useToast();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    await action().catch(reportError);
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { isRunning, runAction };
}
