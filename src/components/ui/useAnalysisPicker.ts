import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/routeTypes';
import type { PickedFile } from '@/storage/pickedFiles';
import type { PickPurpose } from '@/storage/pickRequest';
import { preparePickedVideo } from '@/storage/videos';
import { useServices } from '@/store/hooks';

import { type MediaPickerController, useMediaPicker } from './useMediaPicker';

type AnalysisPurpose = Extract<PickPurpose, { type: 'climbFromVideo' | 'betaFromVideo' }>;

/** Returns a function that opens the analysis of a picked video. */
export function useOpenAnalysis(): (purpose: AnalysisPurpose, file: PickedFile) => Promise<void> {
  const navigation = useNavigation<AppNavigation>();
  const { files } = useServices();
  return async (purpose, { path }) => {
    const details = purpose.type === 'climbFromVideo' ? purpose.details : undefined;
    navigation.navigate('VideoAnalysis', { video: await preparePickedVideo(files, path), details });
  };
}

export function useAnalysisPicker(purpose: AnalysisPurpose): MediaPickerController {
  const openAnalysis = useOpenAnalysis();
  return useMediaPicker('video', purpose, (pickedFile) => openAnalysis(purpose, pickedFile));
}
