import { useNavigation, usePreventRemoveContext } from '@react-navigation/native';
import { useState } from 'react';

import type { LongTask } from '@/components/ui';
import type { Climb, PhotoAlignment } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { TaskCancelledError, type TaskContext } from '@/services/longTask';
import type { SourceFile } from '@/services/SourceFile';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import { useRuntime, useToast } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

import { useStagedTasks } from './useStagedTasks';
import type { MergeOptions } from '../merge/mergeClimbs';
import { BetaFileError } from '../rules/BetaFileError';
import type { ConflictResolution } from '../rules/conflictResolution';
import { importClimb } from '../services/importClimb';
import { mergeArchive, type MergePlan } from '../services/mergeArchive';
import { type ImportPreview, previewImport, previewMerge } from '../services/previewImport';

type ImportState =
  | { status: 'reading' }
  | { status: 'ready'; preview: ImportPreview }
  | { status: 'refused'; error: unknown };

export interface ImportCommands {
  startImport: (conflictResolution: ConflictResolution, includesAttempts: boolean) => void;
  startMerge: (plan: MergePlan, options: MergeOptions) => void;
  /** Previews a merge into that climb. Without `alignment`, the walls are aligned automatically. */
  chooseTarget: (climbId: string, alignment?: PhotoAlignment) => Promise<void>;
}

interface FileImport {
  state: ImportState;
  task: LongTask;
  taskLabel: string;
  getCommands: (preview: ImportPreview) => ImportCommands;
}

/** Reads the file on mount, and removes its staged copy on unmount. */
export function useFileImport(sourceFile: SourceFile): FileImport {
  const runtime = useRuntime();
  const navigation = useNavigation<AppNavigation>();
  const { showToast } = useToast();
  const showClimb = useShowClimb();
  const { preventedRoutes } = usePreventRemoveContext();
  const isAboveUnsavedInput = Object.values(preventedRoutes).some((route) => route.preventRemove);
  const [state, setState] = useState<ImportState>({ status: 'reading' });
  const [taskLabel, setTaskLabel] = useState(strings.betaFile.reading);

  const task = useStagedTasks(async (stagingDirectory, context) => {
    try {
      const preview = await previewImport(runtime, sourceFile, stagingDirectory, context);
      setState({ status: 'ready', preview });
    } catch (error) {
      if (error instanceof TaskCancelledError) throw error;
      setState({ status: 'refused', error });
    }
  });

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

  function startWriting(
    writeClimb: (context: TaskContext) => Promise<Climb>,
    formatToast: (climbName: string) => string,
  ): void {
    void task.runTask(async (context) => {
      setTaskLabel(strings.betaFile.importing);
      try {
        const climb = await writeClimb(context);
        showToast(formatToast(climb.name));
        await showImportedClimb(climb.id);
      } catch (error) {
        // Any other failure shows a toast and leaves the preview, for another try.
        if (!(error instanceof BetaFileError)) throw error;
        setState({ status: 'refused', error });
      }
    });
  }

  function getCommands(preview: ImportPreview): ImportCommands {
    const { archive } = preview;
    return {
      startImport(conflictResolution, includesAttempts) {
        const climb = includesAttempts ? archive.climb : { ...archive.climb, attempts: [] };
        startWriting(
          (context) => importClimb(runtime, { ...archive, climb }, conflictResolution, context),
          strings.betaFile.imported,
        );
      },
      startMerge: (plan, options) =>
        startWriting(
          (context) => mergeArchive(runtime, archive, plan, options, context),
          strings.merge.merged,
        ),
      chooseTarget: (climbId, alignment) =>
        task.runTask(async (context) => {
          setTaskLabel(strings.merge.aligning);
          const local = await loadExistingClimb(runtime.repository, climbId);
          const merge = await previewMerge(runtime, preview, { local, alignment }, context);
          setState({ status: 'ready', preview: { ...preview, merge } });
        }),
    };
  }

  return { state, task, taskLabel, getCommands };
}
