import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/routeTypes';
import { createStagingPath } from '@/storage/mediaFiles';
import type { StagedVideo } from '@/storage/videos';
import { useRuntime } from '@/store/hooks';

import { type BetaProposal, isForNewClimb } from '../services/proposeBeta';
import { saveProposal } from '../services/saveProposal';

/** Returns a function that saves a proposal and opens it in the Beta Editor, at its start. */
export function useOpenProposal(video: StagedVideo): (proposal: BetaProposal) => Promise<void> {
  const navigation = useNavigation<AppNavigation>();
  const runtime = useRuntime();
  const { services, openClimbStore, editorStore } = runtime;

  return async (proposal) => {
    await saveProposal(runtime, proposal, video);
    // The analysis screen removes `video.path` when it unmounts.
    const stagedVideoPath = video.isWithinSizeLimit
      ? undefined
      : createStagingPath(services, `.${video.extension}`);
    if (stagedVideoPath) {
      await services.files.moveFromUri(services.files.getUri(video.path), stagedVideoPath);
    }

    const { betas } = openClimbStore.getState().getClimb();
    editorStore.setState({ moveId: proposal.moves[0].id }, true);
    // A stored climb keeps its Climb Detail, since unmounting that screen drops the undo history.
    const [listRoute, detailRoute] = navigation.getState().routes;
    navigation.reset({
      routes: [
        { name: 'ClimbList', key: listRoute.key },
        { name: 'ClimbDetail', key: isForNewClimb(proposal) ? undefined : detailRoute.key },
        { name: 'BetaEditor', params: { betaId: betas[betas.length - 1].id, stagedVideoPath } },
      ],
    });
  };
}
