import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WallLayout } from '@/canvas';
import { Screen, useIsLandscape } from '@/components/ui';

import { type EditorMode, ModeSwitch } from './ModeSwitch';
import { ToolBar } from './ToolBar';
import { useStagedVideoCleanup } from '../hooks/useStagedVideoCleanup';

interface EditorScreenProps extends PropsWithChildren {
  mode: EditorMode;
  title: string;
  subtitle: string;
  canvas: ReactNode;
  /** The strip below the canvas. */
  hint: ReactElement;
  tools: ReactNode;
}

/** The layout of both editors. The children are the controls between the wall and the tool bar. */
export function EditorScreen({
  mode,
  title,
  subtitle,
  canvas,
  hint,
  tools,
  children,
}: EditorScreenProps): ReactElement {
  const isLandscape = useIsLandscape();
  useStagedVideoCleanup();
  return (
    <Screen
      title={title}
      subtitle={subtitle}
      background="surface"
      headerRight={<ModeSwitch activeMode={mode} />}
    >
      <View style={[styles.editor, isLandscape && styles.landscape]}>
        <WallLayout
          wall={
            <>
              {canvas}
              {hint}
            </>
          }
        >
          {children}
        </WallLayout>
        <ToolBar>{tools}</ToolBar>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 }, landscape: { flexDirection: 'row' } });
