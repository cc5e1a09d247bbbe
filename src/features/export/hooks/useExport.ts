import { useState } from 'react';

import { type LongTask, useAsyncAction, useLongTask } from '@/components/ui';
import { useRuntime, useToast } from '@/store/hooks';
import { strings } from '@/strings';

import { FILE_HANDLERS } from '../services/fileHandlers';
import type { ExportFormat, ExportSource } from '../types';

export interface ExportedFile {
  isSaveDenied: boolean;
  /** True while it is being saved or shared. */
  isBusy: boolean;
  saveFile: () => void;
  shareFile: () => void;
}

export interface ExportController {
  task: LongTask;
  startExport: () => void;
  /** Null until this format and section have been exported. */
  file: ExportedFile | null;
}

/**
 * A finished file stays in the staging directory, because an app that it was shared with may
 * read it after this screen has closed.
 */
export function useExport(source: ExportSource, format: ExportFormat): ExportController {
  const runtime = useRuntime();
  const { showToast } = useToast();
  const task = useLongTask();
  const { isRunning: isBusy, runAction } = useAsyncAction();
  const [pathsByKey, setPathsByKey] = useState<Partial<Record<string, string>>>({});
  const [deniedPath, setDeniedPath] = useState<string | null>(null);
  const fileKey = `${format} ${source.section?.firstMoveIndex}`;
  const handler = FILE_HANDLERS[format];

  function startExport(): void {
    void task.runTask(async (context) => {
      const exportedPath = await handler.exportBeta(runtime, source, context);
      setPathsByKey((paths) => ({ ...paths, [fileKey]: exportedPath }));
    });
  }

  async function saveFile(path: string): Promise<void> {
    const outcome = await handler.saveFile(runtime.services, path);
    setDeniedPath(outcome === 'denied' ? path : null);
    if (outcome === 'saved') showToast(strings.exportScreen.formats[format].saved);
  }

  const path = pathsByKey[fileKey];
  if (!path) return { task, startExport, file: null };
  const file: ExportedFile = {
    isSaveDenied: path === deniedPath,
    isBusy,
    saveFile: () => void runAction(() => saveFile(path)),
    shareFile: () =>
      void runAction(() => runtime.services.sharing.shareFile(path, handler.mimeType)),
  };
  return { task, startExport, file };
}
