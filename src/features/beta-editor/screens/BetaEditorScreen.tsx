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
  const { betaId, draft, stagedVideoPath } = route.params;
  const beta = climb.betas.find(({ id }) => id === betaId) ?? draft ?? findLastEditedBeta(climb);
  const videoPath = useBetaVideoPath(climb, beta);

  useEffect(() => {
    if (!beta && isFocused) navigation.replace('WallEditor');
  }, [beta, isFocused, navigation]);
  useEffect(() => {
    if (stagedVideoPath) editorStore.setState({ stagedVideo: { betaId, path: stagedVideoPath } });
  }, [editorStore, betaId, stagedVideoPath]);

  return beta ? (
    <BetaEditor key={beta.id} initialBeta={beta} draft={draft} videoPath={videoPath} />
  ) : null;
}
