import { useEffect, useEffectEvent, useRef } from 'react';

import { type LongTask, useLongTask } from '@/components/ui';
import type { TaskContext } from '@/services/longTask';
import { createStagingPath } from '@/storage/mediaFiles';
import { useServices, useToast } from '@/store/hooks';

/**
 * A long task that runs `stageFiles` on mount with a new staging directory. Unmounting removes the
 * directory, once every task that was started has ended.
 */
export function useStagedTasks(
  stageFiles: (stagingDirectory: string, context: TaskContext) => Promise<void>,
): LongTask {
  const services = useServices();
  const { reportError } = useToast();
  const task = useLongTask();
  const startedTasksRef = useRef<Promise<void>[]>([]);

  function runTask(operation: (context: TaskContext) => Promise<void>): Promise<void> {
    const startedTask = task.runTask(operation);
    startedTasksRef.current.push(startedTask);
    return startedTask;
  }

  const startStaging = useEffectEvent((stagingDirectory: string) =>
    runTask((context) => stageFiles(stagingDirectory, context)),
  );
  useEffect(() => {
    const stagingDirectory = createStagingPath(services);
    const startedTasks = startedTasksRef.current;
    void startStaging(stagingDirectory);
    return () => {
      Promise.all(startedTasks)
        .then(() => services.files.removePath(stagingDirectory))
        .catch(reportError);
    };
  }, [services, reportError]);

  return { ...task, runTask };
}
