import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { type LongTask, useLongTask } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import { TaskCancelledError, type TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import { createStagingPath } from '@/storage/mediaFiles';
import { useRuntime, useToast } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

import { BetaFileError } from '../rules/BetaFileError';
import type { ConflictResolution } from '../rules/conflictResolution';
import { importClimb } from '../services/importClimb';
import { type ImportPreview, previewImport } from '../services/previewImport';

type ImportState =
  | { status: 'reading' }
  | { status: 'ready'; preview: ImportPreview }
  | { status: 'refused'; error: unknown };

interface FileImport {
  state: ImportState;
  task: LongTask;
  startImport: (preview: ImportPreview, conflictResolution: ConflictResolution) => void;
}

/** Reads the file on mount, and removes its staged copy on unmount. */
export function useFileImport(sourceFile: SourceFile): FileImport {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const { showToast, reportError } = useToast();
  const showClimb = useShowClimb();
  const { preventedRoutes } = usePreventRemoveContext();
  const isAboveUnsavedInput = Object.values(preventedRoutes).some((route) => route.preventRemove);
  const task = useLongTask();
  const [state, setState] = useState<ImportState>({ status: 'reading' });
  const startedTasksRef = useRef<Promise<void>[]>([]);

  function startTask(operation: (context: TaskContext) => Promise<void>): void {
    startedTasksRef.current.push(task.runTask(operation));
  }

  const startReading = useEffectEvent((stagingDirectory: string) =>
    startTask(async (context) => {
      try {
        const preview = await previewImport(runtime, sourceFile, stagingDirectory, context);
        setState({ status: 'ready', preview });
      } catch (error) {
        if (error instanceof TaskCancelledError) throw error;
        setState({ status: 'refused', error });
      }
    }),
  );

  useEffect(() => {
    const stagingDirectory = createStagingPath(runtime.services);
    const startedTasks = startedTasksRef.current;
    startReading(stagingDirectory);
    return () => {
      Promise.all(startedTasks)
        .then(() => runtime.services.files.removePath(stagingDirectory))
        .catch(reportError);
    };
  }, [runtime, reportError]);

  async function showImportedClimb(climbId: string): Promise<void> {
    try {
      // Showing the climb would close the screens underneath.
      if (!isAboveUnsavedInput) return await showClimb(climbId);
      const { history, openClimb } = runtime.openClimbStore.getState();
      if (history?.climb.id === climbId) await openClimb(climbId);
      navigation.goBack();
    } catch (error) {
      // The screens underneath may hold the climb that was replaced.
      navigation.popToTop();
      throw error;
    }
  }

  function startImport({ archive }: ImportPreview, conflictResolution: ConflictResolution): void {
    startTask(async (context) => {
      try {
        const climb = await importClimb(runtime, archive, conflictResolution, context);
        showToast(strings.betaFile.imported(climb.name));
        await showImportedClimb(climb.id);
      } catch (error) {
        // Any other failure shows a toast and leaves the preview, for another try.
        if (!(error instanceof BetaFileError)) throw error;
        setState({ status: 'refused', error });
      }
    });
  }

  return { state, task, startImport };
}
