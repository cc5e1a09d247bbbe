import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState, ScrollPage, TaskProgress } from '@/components/ui';
import type { AppNavigation } from '@/routeTypes';
import type { SourceFile } from '@/services/SourceFile';
import { strings } from '@/strings';

import { ImportForm } from './ImportForm';
import { useFileImport } from '../hooks/useFileImport';
import { usePickBetaFiles } from '../hooks/usePickBetaFiles';
import { describeImportFailure } from '../rules/describeImportFailure';

export function SingleImport({ sourceFile }: { sourceFile: SourceFile }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { state, task, taskLabel, getCommands } = useFileImport(sourceFile);
  const pickFiles = usePickBetaFiles((sourceFiles) =>
    navigation.replace('Import', { sourceFiles }),
  );

  if (state.status === 'reading') {
    // Leaving cancels the task.
    const readingTask = { ...task, cancelTask: navigation.goBack };
    return (
      <ScrollPage>
        <TaskProgress label={taskLabel} task={readingTask} />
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
    <ImportForm
      preview={state.preview}
      commands={getCommands(state.preview)}
      progress={task.isRunning ? <TaskProgress label={taskLabel} task={task} /> : null}
    />
  );
}
