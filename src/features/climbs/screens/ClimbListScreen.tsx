import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BrandMark, Button, EmptyState, IconButton, Screen } from '@/components/ui';
import type { ClimbSummary } from '@/domain/types';
import { usePickBetaFiles } from '@/features/beta-file';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useRuntime, useToast } from '@/store/hooks';
import { useShowClimb } from '@/store/useShowClimb';
import { strings } from '@/strings';
import { spacing } from '@/theme';

import { ClimbGrid } from '../components/ClimbGrid';
import { ClimbMenu } from '../components/ClimbMenu';

export function ClimbListScreen({ navigation }: ScreenProps<'ClimbList'>): ReactElement {
  const { summaries, refreshClimbs } = useStore(useRuntime().climbListStore);
  const { flushEdits } = useClimbActions();
  const { reportError } = useToast();
  const showClimb = useShowClimb();
  const [menuClimb, setMenuClimb] = useState<ClimbSummary | null>(null);

  useFocusEffect(
    useCallback(() => {
      flushEdits().then(refreshClimbs).catch(reportError);
    }, [flushEdits, refreshClimbs, reportError]),
  );

  // Not useAsyncAction, whose state would render every card again.
  const isOpeningRef = useRef(false);
  const openClimb = useCallback(
    async ({ id }: ClimbSummary) => {
      if (isOpeningRef.current || !navigation.isFocused()) return;
      isOpeningRef.current = true;
      await showClimb(id).catch(reportError);
      isOpeningRef.current = false;
    },
    [navigation, showClimb, reportError],
  );
  const startNewClimb = (): void => navigation.navigate('NewClimb');
  const pickFiles = usePickBetaFiles((sourceFiles) => navigation.push('Import', { sourceFiles }));

  return (
    <Screen
      title={strings.common.appName}
      headerLeft={
        <View style={styles.mark}>
          <BrandMark size={24} />
        </View>
      }
      headerRight={
        <>
          {summaries.length > 0 && (
            <IconButton
              variant="header"
              icon="download-outline"
              label={strings.betaFile.importFile}
              onPress={pickFiles}
            />
          )}
          <IconButton
            variant="header"
            icon="settings-outline"
            label={strings.settings.title}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {summaries.length === 0 ? (
        <EmptyState
          icon="trail-sign-outline"
          title={strings.climbList.emptyTitle}
          message={strings.climbList.emptyMessage}
        >
          <Button icon="add" label={strings.climbList.createClimb} onPress={startNewClimb} />
          <Button
            variant="secondary"
            icon="download-outline"
            label={strings.betaFile.importFile}
            onPress={pickFiles}
          />
        </EmptyState>
      ) : (
        <View style={styles.list}>
          <ClimbGrid summaries={summaries} onOpen={openClimb} onOpenMenu={setMenuClimb} />
          <IconButton
            variant="primary"
            icon="add"
            label={strings.climbList.newClimb}
            onPress={startNewClimb}
            style={styles.addButton}
          />
        </View>
      )}
      <ClimbMenu climb={menuClimb} onClose={() => setMenuClimb(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { paddingLeft: 10, paddingRight: spacing.xs },
  list: { flex: 1 },
  addButton: {
    position: 'absolute',
    right: spacing.xxl,
    bottom: spacing.xxl,
    boxShadow: '0 4px 12px rgba(0,0,0,0.3)',
  },
});
