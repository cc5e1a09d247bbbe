import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { findLastEditedBeta } from '@/domain/edits/betas';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useRuntime } from '@/store/hooks';
import { useDraftBeta } from '@/store/useDraftBeta';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

const EDITOR_MODES = ['holds', 'moves'] as const;
export type EditorMode = (typeof EDITOR_MODES)[number];

export function ModeSwitch({ activeMode }: { activeMode: EditorMode }): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useNavigation<AppNavigation>();
  const { editorStore } = useRuntime();
  const { getClimb } = useClimbActions();
  const createDraft = useDraftBeta();

  function switchMode(mode: EditorMode): void {
    if (mode === activeMode) return;
    if (mode === 'holds') return navigation.replace('WallEditor');
    const climb = getClimb();
    const { betaId, videoId } = editorStore.getState();
    // A `betaId` that the climb lacks belongs to a new beta that had no edit.
    const beta = betaId ? climb.betas.find(({ id }) => id === betaId) : findLastEditedBeta(climb);
    const video = climb.media.find(({ id }) => id === videoId);
    const parameters = beta ? { betaId: beta.id } : createDraft(video?.id);
    if (parameters) navigation.replace('BetaEditor', parameters);
  }

  return (
    <View role="tablist" style={styles.container}>
      <View style={styles.track} />
      {EDITOR_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === activeMode}
          onPress={() => switchMode(mode)}
          style={styles.option}
        >
          <Text
            variant="chip"
            color={mode === activeMode ? 'onPrimary' : 'onHeader'}
            isCompact
            style={[styles.label, mode === activeMode && styles.activeLabel]}
          >
            {strings.wall.modes[mode]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flexDirection: 'row', marginHorizontal: 6, paddingHorizontal: 3 },
    track: {
      position: 'absolute',
      top: 3,
      bottom: 3,
      left: 0,
      right: 0,
      borderRadius: radii.pill,
      backgroundColor: 'rgba(255,255,255,0.12)',
    },
    option: { justifyContent: 'center' },
    label: {
      overflow: 'hidden',
      paddingHorizontal: spacing.md,
      paddingVertical: 7,
      borderRadius: radii.lg,
    },
    activeLabel: { backgroundColor: colors.primary },
  });
