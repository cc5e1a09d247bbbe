import { useAsyncAction } from '@/components/ui';
import type { SourceFile } from '@/services/SourceFile';
import { useServices } from '@/store/hooks';

/** Returns a function that opens the system's file picker. `onPick` is not called on cancel. */
export function usePickBetaFiles(onPick: (sourceFiles: SourceFile[]) => void): () => void {
  const { documentPicker } = useServices();
  const { runAction } = useAsyncAction();

  return () =>
    void runAction(async () => {
      const sourceFiles = await documentPicker.pickFiles();
      if (sourceFiles.length > 0) onPick(sourceFiles);
    });
}
