import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ToolButton } from '@/features/editor-shell';
import type { AppNavigation } from '@/routeTypes';
import { strings } from '@/strings';

import { useEditedBeta } from '../hooks/useEditedBeta';
import { getSelectedStep } from '../rules/editedBeta';

/** What the editor is doing besides placing limbs. */
export type BetaTool = 'menu' | 'section' | 'note' | 'clip' | 'skeleton';

interface BetaToolsProps {
  betaId: string;
  canClip: boolean;
  canPlay: boolean;
  activeTool: BetaTool | null;
  onSelectTool: (tool: BetaTool | null) => void;
}

export function BetaTools({
  betaId,
  canClip,
  canPlay,
  activeTool,
  onSelectTool,
}: BetaToolsProps): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const hasNote = useEditedBeta((state) => getSelectedStep(state).move.note !== '');
  const { tools } = strings.betaEditor;
  const toggleTool = (tool: BetaTool): void => onSelectTool(tool === activeTool ? null : tool);

  return (
    <>
      <ToolButton
        icon="ellipsis-horizontal-circle-outline"
        label={tools.move}
        onPress={() => toggleTool('menu')}
      />
      <ToolButton
        icon={hasNote ? 'document-text' : 'document-text-outline'}
        label={tools.note}
        onPress={() => toggleTool('note')}
      />
      {canClip && (
        <ToolButton
          icon="link-outline"
          label={tools.clip}
          isSelected={activeTool === 'clip'}
          onPress={() => toggleTool('clip')}
        />
      )}
      <ToolButton
        icon="body-outline"
        label={tools.skeleton}
        onPress={() => toggleTool('skeleton')}
      />
      <ToolButton
        isAccented
        icon="play"
        label={tools.play}
        disabled={!canPlay}
        onPress={() => navigation.navigate('Playback', { betaId, shouldAutoplay: true })}
      />
    </>
  );
}
