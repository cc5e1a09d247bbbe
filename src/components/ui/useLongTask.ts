import { useEffect, useRef, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { TaskCancelledError, type TaskContext } from '@/services/longTask';
import { useToast } from '@/store/hooks';

export interface LongTask {
  isRunning: boolean;
  /** From 0 to 1. It changes without a React render. */
  progress: SharedValue<number>;
  /** Runs `task` unless one is running. A failure shows a toast; a cancellation does not. */
  runTask: (task: (context: TaskContext) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

/** Unmounting cancels the running task. */
export function useLongTask(): LongTask {
  const { reportError } = useToast();
  const controllerRef = useRef<AbortController | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const progress = useSharedValue(0);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: (context: TaskContext) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    progress.set(0);
    setIsRunning(true);
    try {
      await task({
        signal: controllerRef.current.signal,
        onProgress: (fraction) => progress.set(fraction),
      });
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) reportError(error);
    }
    controllerRef.current = null;
    setIsRunning(false);
  }

  return { isRunning, progress, runTask, cancelTask: () => controllerRef.current?.abort() };
}
