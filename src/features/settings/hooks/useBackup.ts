import { useState } from 'react';

import { type LongTask, useLongTask } from '@/components/ui';
import { backUpClimbs, type BackupResult, countSavedClimbs } from '@/features/beta-file';
import { useRuntime, useSetting } from '@/store/hooks';
import { strings } from '@/strings';

interface Backup {
  task: LongTask;
  /** One for each climb so far. Null until a directory is picked, and after `dismissResults`. */
  results: BackupResult[] | null;
  startBackup: () => void;
  dismissResults: () => void;
}

export function useBackup(): Backup {
  const runtime = useRuntime();
  const [, setLastBackup] = useSetting('lastBackup');
  const task = useLongTask();
  const [results, setResults] = useState<BackupResult[] | null>(null);

  function startBackup(): void {
    void task.runTask(async (context) => {
      const parentDirectory = await runtime.services.sharing.pickDirectory();
      if (!parentDirectory) return;
      setResults([]);
      const date = runtime.services.clock.getDate();
      const directoryName = strings.settings.backupDirectoryName(date);
      const directory = await parentDirectory.createSubdirectory(directoryName);
      const allResults = await backUpClimbs(runtime, directory, setResults, context);
      const savedCount = countSavedClimbs(allResults);
      if (savedCount === 0) return;
      setLastBackup({ createdAt: date.toISOString(), savedCount, climbCount: allResults.length });
    });
  }

  return { task, results, startBackup, dismissResults: () => setResults(null) };
}
