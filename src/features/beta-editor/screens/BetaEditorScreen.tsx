import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { findLastEditedBeta } from '@/domain/edits/betas';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb, useRuntime } from '@/store/hooks';
import { useBetaVideoPath } from '@/store/useBetaVideoPath';

import { BetaEditor } from '../components/BetaEditor';

/** An undo can remove the beta. Another beta or the Wall Editor is then displayed, so that Redo stays available. */
export function BetaEditorScreen({
  navigation,
  route,
}: ScreenProps<'BetaEditor'>): ReactElement | null {
  const climb = useOpenClimb();
  const isFocused = useIsFocused();
  const { editorStore } = useRuntime();
  const { betaId, draft, stagedVideoPath, sourceBetaId } = route.params;
  const beta =
    climb.betas.find(({ id }) => id === betaId) ??
    draft ??
    climb.betas.find(({ id }) => id === sourceBetaId) ??
    findLastEditedBeta(climb);
  const displayedBetaId = beta?.id;
  const videoPath = useBetaVideoPath(climb, beta);

  useEffect(() => {
    if (!isFocused || displayedBetaId === betaId) return;
    // The route must name the substitute, since the next undo can change the last edited beta.
    if (displayedBetaId) navigation.replaceParams({ betaId: displayedBetaId });
    else navigation.replace('WallEditor');
  }, [betaId, displayedBetaId, isFocused, navigation]);
  useEffect(() => {
    if (stagedVideoPath) editorStore.setState({ stagedVideo: { betaId, path: stagedVideoPath } });
  }, [editorStore, betaId, stagedVideoPath]);

  return beta ? (
    <BetaEditor key={beta.id} initialBeta={beta} draft={draft} videoPath={videoPath} />
  ) : null;
}
