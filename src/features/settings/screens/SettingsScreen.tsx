import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ListRow, Screen, ScrollPage } from '@/components/ui';
import { usePickBetaFiles } from '@/features/beta-file';
import type { ScreenProps } from '@/routeTypes';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import { AboutCard } from '../components/AboutCard';
import { BackupDialog } from '../components/BackupDialog';
import { LastBackupText } from '../components/LastBackupText';
import { SettingsSection } from '../components/SettingsSection';
import { StorageRow } from '../components/StorageRow';
import { useBackup } from '../hooks/useBackup';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const climbCount = useStore(useRuntime().climbListStore, ({ summaries }) => summaries.length);
  const { task, results, startBackup, dismissResults } = useBackup();
  const pickFiles = usePickBetaFiles((sourceFiles) => navigation.push('Import', { sourceFiles }));
  const settingsStrings = strings.settings;

  return (
    <Screen title={settingsStrings.title}>
      <ScrollPage>
        <SettingsSection title={settingsStrings.backup}>
          <ListRow
            icon="archive-outline"
            title={settingsStrings.backUpAll}
            subtitle={climbCount > 0 ? settingsStrings.backUpHint : settingsStrings.nothingToBackUp}
            onPress={climbCount > 0 ? startBackup : undefined}
          />
          <ListRow
            icon="download-outline"
            title={settingsStrings.restore}
            subtitle={settingsStrings.restoreHint}
            onPress={pickFiles}
          />
          <LastBackupText />
        </SettingsSection>
        <SettingsSection title={settingsStrings.storage}>
          <StorageRow key={climbCount} climbCount={climbCount} />
        </SettingsSection>
        <SettingsSection title={settingsStrings.about}>
          <AboutCard />
        </SettingsSection>
      </ScrollPage>
      {results && (
        <BackupDialog
          task={task}
          results={results}
          climbCount={climbCount}
          onClose={dismissResults}
        />
      )}
    </Screen>
  );
}
