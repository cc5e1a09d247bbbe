import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton, useIsLandscape } from '@/components/ui';
import { useRuntime } from '@/store/hooks';
import { strings } from '@/strings';
import { spacing, type Theme, useStyles } from '@/theme';

import { useHistoryActions } from '../hooks/useHistoryActions';

/** The tools, then undo and redo: a row in portrait and a side rail in landscape. */
export function ToolBar({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const { openClimbStore } = useRuntime();
  const { undoEdit, redoEdit } = useHistoryActions();
  const canUndo = useStore(openClimbStore, ({ history }) => Boolean(history?.undoStack.length));
  const canRedo = useStore(openClimbStore, ({ history }) => Boolean(history?.redoStack.length));

  return (
    <View role="toolbar" style={isLandscape ? styles.rail : styles.row}>
      {isLandscape ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.railTools}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      <View style={[styles.history, isLandscape ? styles.railHistory : styles.rowHistory]}>
        <IconButton
          icon="arrow-undo-outline"
          label={strings.wall.undo}
          controlKey="undo"
          disabled={!canUndo}
          onPress={undoEdit}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={strings.wall.redo}
          controlKey="redo"
          disabled={!canRedo}
          onPress={redoEdit}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      paddingLeft: 3,
      paddingVertical: 3,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    rail: { width: 97, padding: spacing.xs, borderLeftWidth: 1, borderColor: colors.border },
    railTools: { flexGrow: 1 },
    history: { flexDirection: 'row', borderColor: colors.border },
    rowHistory: { borderLeftWidth: 1 },
    railHistory: { borderTopWidth: 1 },
  });
