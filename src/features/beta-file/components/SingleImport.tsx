import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ScrollPage, TaskProgress } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import type { SourceFile } from '@/services/SourceFile';
import { strings } from '@/strings';

import { ImportActions } from './ImportActions';
import { ImportPreviewPanel } from './ImportPreviewPanel';
import { useFileImport } from '../hooks/useFileImport';
import { usePickBetaFiles } from '../hooks/usePickBetaFiles';
import { describeImportFailure } from '../rules/describeImportFailure';

export function SingleImport({ sourceFile }: { sourceFile: SourceFile }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { state, task, startImport } = useFileImport(sourceFile);
  const pickFiles = usePickBetaFiles((sourceFiles) =>
    navigation.replace('Import', { sourceFiles }),
  );

  if (state.status === 'reading') {
    // Leaving cancels the task.
    const readingTask = { ...task, cancelTask: navigation.goBack };
    return (
      <ScrollPage>
        <TaskProgress label={strings.betaFile.reading} task={readingTask} />
      </ScrollPage>
    );
  }

  if (state.status === 'refused') {
    return (
      <EmptyState icon="alert-circle-outline" {...describeImportFailure(state.error)}>
        <Button label={strings.betaFile.chooseAnother} onPress={pickFiles} />
      </EmptyState>
    );
  }

  return (
    <ImportPreviewPanel preview={state.preview}>
      {task.isRunning ? (
        <TaskProgress label={strings.betaFile.importing} task={task} />
      ) : (
        <ImportActions
          hasConflict={state.preview.existingClimb !== null}
          onImport={(conflictResolution) => startImport(state.preview, conflictResolution)}
        />
      )}
    </ImportPreviewPanel>
  );
}
