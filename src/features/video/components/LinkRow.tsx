import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { ConfirmDialog, type IconName, ListRow } from '@/components/ui';
import { editBeta } from '@/domain/edits/betas';
import { linkVideo } from '@/domain/edits/video';
import { listTimedMoves } from '@/domain/moveTimes';
import type { Beta } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';

interface LinkRowProps extends PropsWithChildren {
  beta: Beta;
  videoId: string;
  icon: IconName;
  title: string;
  /** Shown unless the two are linked. */
  subtitle?: string;
}

/** Links the beta to the video, and goes on to timing its moves or, if it has none, to mapping. */
export function LinkRow({
  beta,
  videoId,
  icon,
  title,
  subtitle,
  children,
}: LinkRowProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const { applyEdit } = useClimbActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const isLinked = beta.videoId === videoId;
  const timedCount = listTimedMoves(beta.moves).length;
  const losesTimes = !isLinked && beta.videoId !== null && timedCount > 0;
  const { video } = strings;
  const linkedSubtitle = joinDetails([
    video.isLinked,
    video.timedCount(timedCount, beta.moves.length),
  ]);

  function applyLink(): void {
    applyEdit((climb) => editBeta(climb, beta.id, (current) => linkVideo(current, videoId)));
    navigation.replace(beta.moves.length > 1 ? 'MoveTiming' : 'BetaEditor', { betaId: beta.id });
  }

  return (
    <>
      <ListRow
        icon={isLinked ? 'checkmark-circle' : icon}
        title={title}
        subtitle={isLinked ? linkedSubtitle : subtitle}
        onPress={losesTimes ? () => setIsConfirming(true) : applyLink}
      >
        {children}
      </ListRow>
      {isConfirming && (
        <ConfirmDialog
          title={video.relinkTitle(beta.name)}
          message={video.timesLost}
          confirmLabel={video.relink}
          onConfirm={applyLink}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
