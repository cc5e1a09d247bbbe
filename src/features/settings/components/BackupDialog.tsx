import type { ReactElement } from 'react';

import { Button, Dialog, type LongTask, TaskProgress, Text } from '@/components/ui';
import type { BackupResult } from '@/features/beta-file';
import { strings } from '@/strings';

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
      <Dialog title={settingsStrings.backingUp} onClose={task.cancelTask}>
        <TaskProgress label={settingsStrings.backingUpClimb(climbNumber, climbCount)} task={task} />
      </Dialog>
    );
  }

  const isComplete = results.length >= climbCount;
  return (
    <Dialog
      title={isComplete ? settingsStrings.backupFinished : settingsStrings.backupIncomplete}
      message={
        isComplete
          ? settingsStrings.backupSaved(results.length)
          : settingsStrings.backupStopped(results.length, climbCount)
      }
      onClose={onClose}
    >
      {results
        .filter(({ areVideosOmitted }) => areVideosOmitted)
        .map(({ climbName }, index) => (
          <Text key={index} color="warningText">
            {settingsStrings.videosOmitted(climbName)}
          </Text>
        ))}
      <Button label={strings.common.done} onPress={onClose} />
    </Dialog>
  );
}
