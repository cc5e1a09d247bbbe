import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Sheet, TaskProgress, Text, useLongTask } from '@/components/ui';
import { createTaskContext } from '@/services/longTask';
import { useClimbActions, useOpenClimb, useServices, useToast } from '@/store/hooks';
import { strings } from '@/strings';

import { Notice } from './Notice';
import { ShareOptions } from './ShareOptions';
import { describeOmittedFiles } from '../rules/describeClimb';
import { planSharing, type SharePlans } from '../services/planSharing';
import { type BetaFilePlan, writeBetaFile } from '../services/writeBetaFile';

/** Android's share sheet lists few apps for a MIME type that they do not know. */
const SHARED_MIME_TYPE = 'application/octet-stream';

/** Shares the open climb as a `.beta` file. The children come first in the sheet. */
export function ShareClimbSheet({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const services = useServices();
  const climb = useOpenClimb();
  const { flushEdits } = useClimbActions();
  const { reportError } = useToast();
  const task = useLongTask();
  const [plans, setPlans] = useState<SharePlans | null>(null);

  const handleError = useEffectEvent((error: unknown) => {
    reportError(error);
    onClose();
  });
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    flushEdits()
      .then(() => planSharing(services, climb, createTaskContext(controller)))
      .then((nextPlans) => !signal.aborted && setPlans(nextPlans))
      .catch((error: unknown) => !signal.aborted && handleError(error));
    return () => controller.abort();
  }, [flushEdits, services, climb]);

  function shareFile(plan: BetaFilePlan): void {
    void task.runTask(async (context) => {
      const path = await writeBetaFile(services, plan, context);
      onClose();
      // The receiving app reads the file later, so it is not removed here.
      await services.sharing.shareFile(path, SHARED_MIME_TYPE);
    });
  }

  const betaFileStrings = strings.betaFile;
  return (
    <Sheet title={betaFileStrings.shareTitle} onClose={onClose}>
      {children}
      <View>
        <Text role="heading" variant="strong">
          {betaFileStrings.shareHeading}
        </Text>
        <Text variant="secondary" color="mutedText">
          {betaFileStrings.shareHint}
          {climb.attempts.length > 0 && ` ${betaFileStrings.attemptsNotShared}`}
        </Text>
      </View>
      {!plans && <ActivityIndicator aria-label={strings.common.loading} />}
      {plans && plans.omittedPaths.length > 0 && (
        <Notice message={describeOmittedFiles(climb, plans.omittedPaths)} />
      )}
      {plans && !task.isRunning && <ShareOptions plans={plans} onShare={shareFile} />}
      {task.isRunning && <TaskProgress label={betaFileStrings.preparing} task={task} />}
    </Sheet>
  );
}
