import type { ReactElement } from 'react';

import { Button, Dialog, type LongTask, TaskProgress, Text } from '@/components/ui';
import { type BackupResult, countSavedClimbs } from '@/features/beta-file';
import { strings } from '@/strings';

import { describeBackupProblems } from '../rules/describeBackupProblems';

const ignorePress = (): void => undefined;

interface BackupDialogProps {
  task: LongTask;
  results: BackupResult[];
  climbCount: number;
  onClose: () => void;
}

export function BackupDialog({
  task,
  results,
  climbCount,
  onClose,
}: BackupDialogProps): ReactElement {
  const settingsStrings = strings.settings;
  if (task.isRunning) {
    const climbNumber = Math.min(results.length + 1, climbCount);
    return (
      <Dialog
        title={settingsStrings.backingUp}
        onClose={task.cancelTask}
        onScrimPress={ignorePress}
      >
        <TaskProgress label={settingsStrings.backingUpClimb(climbNumber, climbCount)} task={task} />
      </Dialog>
    );
  }

  const savedCount = countSavedClimbs(results);
  const isComplete = savedCount >= climbCount;
  return (
    <Dialog
      title={isComplete ? settingsStrings.backupFinished : settingsStrings.backupIncomplete}
      message={
        results.length < climbCount
          ? settingsStrings.backupStopped(savedCount, climbCount)
          : settingsStrings.backupSaved(savedCount, climbCount)
      }
      onClose={onClose}
      onScrimPress={ignorePress}
    >
      {describeBackupProblems(results).map((problem) => (
        <Text key={problem} color="warningText">
          {problem}
        </Text>
      ))}
      <Button label={strings.common.done} onPress={onClose} />
    </Dialog>
  );
}
