import { useEffect } from 'react';

import { useServices, useToast } from './hooks';

/** Removes the staged file when `stagedPath` changes, and on unmount. */
export function useStagedFileCleanup(stagedPath: string | null): void {
  const { files } = useServices();
  const { reportError } = useToast();

  useEffect(() => {
    if (!stagedPath) return undefined;
    return () => void files.removePath(stagedPath).catch(reportError);
  }, [files, stagedPath, reportError]);
}
