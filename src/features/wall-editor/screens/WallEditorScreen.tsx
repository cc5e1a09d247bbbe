import { type ReactElement, useState } from 'react';

import { HintStrip } from '@/canvas';
import { EditorScreen, ToolButton } from '@/features/editor-shell';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { AnnotationCanvas } from '../components/AnnotationCanvas';
import { useToolContext } from '../hooks/useToolContext';
import { createSelectTool } from '../tools/createSelectTool';
import { useHoldTool } from '../tools/useHoldTool';
import { useProtectionTool } from '../tools/useProtectionTool';
import { useTextTool } from '../tools/useTextTool';

const TOOL_BUTTONS = [
  { name: 'hold', icon: 'add-circle' },
  { name: 'protection', icon: 'shield' },
  { name: 'text', icon: 'text' },
  { name: 'select', icon: 'hand-left' },
] as const;

type ToolName = (typeof TOOL_BUTTONS)[number]['name'];

export function WallEditorScreen({ route }: ScreenProps<'WallEditor'>): ReactElement {
  const climb = useOpenClimb();
  const [toolName, setToolName] = useState<ToolName>('hold');
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const context = useToolContext(climb);
  const { selectAnnotation } = context;
  const tools = {
    hold: useHoldTool(context),
    protection: useProtectionTool(context),
    text: useTextTool(context),
    select: createSelectTool(context),
  };
  const tool = tools[toolName];

  function selectTool(name: ToolName): void {
    setToolName(name);
    selectAnnotation(null);
  }

  function openPhotoSheet(): void {
    // The view follows a selected annotation, which would pull it away from a placed photo.
    selectAnnotation(null);
    setIsPhotoSheetOpen(true);
  }

  return (
    <EditorScreen
      mode="holds"
      title={climb.name}
      subtitle={strings.climbing.holdCount(climb.holds.length)}
      canvas={
        <AnnotationCanvas
          context={context}
          tool={tool}
          parameters={route.params}
          isPhotoSheetOpen={isPhotoSheetOpen}
          onClosePhotoSheet={() => setIsPhotoSheetOpen(false)}
        />
      }
      hint={<HintStrip hint={tool.hint} />}
      tools={
        <>
          {TOOL_BUTTONS.map(({ name, icon }) => (
            <ToolButton
              key={name}
              icon={name === toolName ? icon : `${icon}-outline`}
              label={strings.wallEditor.tools[name]}
              isSelected={name === toolName}
              onPress={() => selectTool(name)}
            />
          ))}
          <ToolButton
            icon="image-outline"
            label={strings.detailPhotos.tool}
            narrowLabel={strings.detailPhotos.narrowTool}
            onPress={openPhotoSheet}
          />
        </>
      }
    >
      {tool.panel}
    </EditorScreen>
  );
}
