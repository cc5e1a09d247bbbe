import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useOpenAnalysis } from '@/components/ui';
import { attachPickedFile } from '@/features/media';
import type { AppNavigation } from '@/routeTypes';
import { MAX_DETAIL_PHOTO_SIDE, stagePickedPhoto } from '@/storage/photos';
import { listCaptures, type PickedFile, saveCapture } from '@/storage/pickedFiles';
import type { PickPurpose } from '@/storage/pickRequest';
import { type InterruptedPick, takeInterruptedPick } from '@/storage/resumablePick';
import { handlePickedFile } from '@/store/handlePickedFile';
import { useClimbActions, useRuntime, useToast } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';

/**
 * At startup, finishes a pick during which Android destroyed the activity, and moves the captures
 * that an earlier run left to the photo library. It belongs to the first screen, which stays mounted.
 */
export function InterruptedPickListener(): null {
  const navigation = useNavigation<AppNavigation>();
  const runtime = useRuntime();
  const { services } = runtime;
  const { getClimb } = useClimbActions();
  const { showToast, reportError } = useToast();
  const showClimb = useShowClimb();
  const openAnalysis = useOpenAnalysis();

  async function resumeClimbPick(
    purpose: Extract<PickPurpose, { climbId: string }>,
    pickedFile: PickedFile,
  ): Promise<void> {
    switch (purpose.type) {
      case 'wallPhoto':
        await showClimb(purpose.climbId, 'WallEditor');
        return stagePickedPhoto(services, pickedFile.path, (photo) =>
          navigation.navigate('PhotoAlignment', { photo }),
        );
      case 'detailPhoto':
        await showClimb(purpose.climbId, 'WallEditor');
        return stagePickedPhoto(
          services,
          pickedFile.path,
          (photo) => navigation.navigate('AddDetailPhoto', { photo }),
          MAX_DETAIL_PHOTO_SIDE,
        );
      case 'betaFromVideo':
        await showClimb(purpose.climbId);
        return openAnalysis(purpose, pickedFile);
      case 'attachment':
        await showClimb(purpose.climbId, purpose.holdId ? 'WallEditor' : undefined);
        await attachPickedFile(runtime, { climb: getClimb(), holdId: purpose.holdId }, pickedFile);
        return showToast(strings.media.attached(strings.media.kinds[pickedFile.kind]));
    }
  }

  async function resumePick({ purpose, pickedFile }: InterruptedPick): Promise<void> {
    if (purpose.type === 'newClimb') {
      navigation.navigate('NewClimb', { draft: { details: purpose.details, pickedFile } });
    } else if (purpose.type === 'climbFromVideo') {
      navigation.navigate('NewClimb', { draft: { details: purpose.details, pickedFile: null } });
      if (pickedFile) {
        await handlePickedFile(runtime, pickedFile, () => openAnalysis(purpose, pickedFile));
      }
    } else if (pickedFile) {
      await handlePickedFile(runtime, pickedFile, () => resumeClimbPick(purpose, pickedFile));
    }
  }

  const recoverPicks = useEffectEvent(async () => {
    const earlierCapturePaths = await listCaptures(services);
    const pick = await takeInterruptedPick(services);
    if (pick) await resumePick(pick);
    for (const path of earlierCapturePaths) {
      if (await saveCapture(services, path)) {
        showToast(strings.media.earlierCaptureSaved, 'warning');
      }
    }
  });
  useEffect(() => {
    recoverPicks().catch(reportError);
  }, [reportError]);

  return null;
}
