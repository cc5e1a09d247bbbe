import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/store/hooks';

/** Opens the Import screen for each file that another app hands over. */
export function IncomingFileListener(): null {
  const navigation = useNavigation();
  const { incomingFiles } = useServices();

  useEffect(
    () =>
      incomingFiles.subscribe((sourceFiles) =>
        navigation.dispatch(StackActions.push('Import', { sourceFiles })),
      ),
    [incomingFiles, navigation],
  );
  return null;
}
