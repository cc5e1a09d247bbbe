import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import type { ScreenProps } from '@/routeTypes';
import { strings } from '@/strings';

import { BatchImport } from '../components/BatchImport';
import { SingleImport } from '../components/SingleImport';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { sourceFiles } = route.params;
  return (
    <Screen title={strings.betaFile.importTitle}>
      {sourceFiles.length === 1 ? (
        <SingleImport sourceFile={sourceFiles[0]} />
      ) : (
        <BatchImport sourceFiles={sourceFiles} />
      )}
    </Screen>
  );
}
