import { useState } from 'react';

import { type LongTask, useLongTask } from '@/components/ui';
import { backUpClimbs, type BackupResult } from '@/features/beta-file';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

interface Backup {
  task: LongTask;
  /** The climbs saved so far. Null until a directory is picked, and after `dismissResults`. */
  results: BackupResult[] | null;
  startBackup: () => void;
  dismissResults: () => void;
}

export function useBackup(): Backup {
  const runtime = useRuntime();
  const task = useLongTask();
  const [results, setResults] = useState<BackupResult[] | null>(null);

  function addResult(result: BackupResult): void {
    setResults((previousResults) => [...(previousResults ?? []), result]);
  }

  function startBackup(): void {
    void task.runTask(async (context) => {
      const parentDirectory = await runtime.services.sharing.pickDirectory();
      if (!parentDirectory) return;
      setResults([]);
      const directoryName = strings.settings.backupDirectoryName(runtime.services.clock.getDate());
      const directory = await parentDirectory.createSubdirectory(directoryName);
      await backUpClimbs(runtime, directory, addResult, context);
    });
  }

  return { task, results, startBackup, dismissResults: () => setResults(null) };
}
