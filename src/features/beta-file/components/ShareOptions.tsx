import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { strings } from '@/strings';
import { formatByteCount } from '@/strings/formatByteCount';

import { Notice } from './Notice';
import type { SharePlans } from '../services/planSharing';
import type { BetaFilePlan } from '../services/writeBetaFile';

interface ShareOptionsProps {
  plans: SharePlans;
  onShare: (plan: BetaFilePlan) => void;
}

export function ShareOptions({ plans, onShare }: ShareOptionsProps): ReactElement {
  const { fullPlan, planWithoutVideos } = plans;
  const betaFileStrings = strings.betaFile;
  const fullSize = formatByteCount(fullPlan.byteCount);
  if ((planWithoutVideos ?? fullPlan).isTooLarge) {
    return <Notice message={betaFileStrings.tooLarge(fullSize)} />;
  }

  return (
    <>
      {fullPlan.isTooLarge ? (
        <Notice message={betaFileStrings.tooLargeWithVideos(fullSize)} />
      ) : (
        <Button
          icon={planWithoutVideos ? 'videocam-outline' : 'share-outline'}
          label={
            planWithoutVideos
              ? betaFileStrings.withVideos(fullSize)
              : betaFileStrings.shareFile(fullSize)
          }
          onPress={() => onShare(fullPlan)}
        />
      )}
      {planWithoutVideos && (
        <Button
          variant="secondary"
          icon="videocam-off-outline"
          label={betaFileStrings.withoutVideos(formatByteCount(planWithoutVideos.byteCount))}
          onPress={() => onShare(planWithoutVideos)}
        />
      )}
    </>
  );
}
