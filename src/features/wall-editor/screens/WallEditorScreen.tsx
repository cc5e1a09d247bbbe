import { type ReactElement, useState } from 'react';

import { HintStrip, useAnnotationShapes, useRevealPoint, type WallAccessibility } from '@/canvas';
import { getVisibleArea } from '@/domain/viewport';
import { EditorCanvas, EditorScreen, ToolButton, useEditorViewport } from '@/features/editor-shell';
import type { ScreenProps } from '@/routeTypes';
import { useOpenClimb } from '@/store/hooks';
import { strings } from '@/strings';

import { PhotoSheet } from '../components/PhotoSheet';
import { useAnnotationDrag } from '../hooks/useAnnotationDrag';
import { useFrameDetailPhoto } from '../hooks/useFrameDetailPhoto';
import { useRevealChange } from '../hooks/useRevealChange';
import { useToolContext } from '../hooks/useToolContext';
import { describeAnnotation, getAnnotationKey } from '../rules/annotations';
import { createSelectTool } from '../tools/createSelectTool';
import { useHoldTool } from '../tools/useHoldTool';
import { useProtectionTool } from '../tools/useProtectionTool';
import { useTextTool } from '../tools/useTextTool';
import type { ToolContext } from '../tools/WallTool';

const TOOL_BUTTONS = [
  { name: 'hold', icon: 'add-circle' },
  { name: 'protection', icon: 'shield' },
  { name: 'text', icon: 'text' },
  { name: 'select', icon: 'hand-left' },
] as const;

type ToolName = (typeof TOOL_BUTTONS)[number]['name'];

function getAccessibility({
  climb,
  annotations,
  selected,
  selectAnnotation,
}: ToolContext): WallAccessibility {
  const { annotationOfTotal, nothingSelected } = strings.wallEditor;
  const count = annotations.length;
  const index = selected ? annotations.indexOf(selected) : -1;
  const description = selected
    ? annotationOfTotal(describeAnnotation(climb, selected), index + 1, count)
    : nothingSelected;
  const onStep = (nextIndex: number): void =>
    selectAnnotation(getAnnotationKey(annotations[nextIndex]));
  return { stepper: { index, count, description, onStep } };
}

export function WallEditorScreen({ route }: ScreenProps<'WallEditor'>): ReactElement {
  const climb = useOpenClimb();
  const [toolName, setToolName] = useState<ToolName>('hold');
  const [isPhotoSheetOpen, setIsPhotoSheetOpen] = useState(false);
  const context = useToolContext(climb);
  const tools = {
    hold: useHoldTool(context),
    protection: useProtectionTool(context),
    text: useTextTool(context),
    select: createSelectTool(context),
  };
  const tool = tools[toolName];

  const viewport = useEditorViewport(climb);
  const staticShapes = useAnnotationShapes(climb, viewport);
  const annotationDrag = useAnnotationDrag(
    climb,
    tool.draggableAnnotations,
    context.selected,
    viewport,
  );
  useRevealPoint(viewport, context.selected?.item);
  useRevealChange(viewport, route.params?.changedPoint);
  useFrameDetailPhoto(viewport, route.params);

  function selectTool(name: ToolName): void {
    setToolName(name);
    context.selectAnnotation(null);
  }

  function openPhotoSheet(): void {
    // The view follows a selected annotation, which would pull it away from a placed photo.
    context.selectAnnotation(null);
    setIsPhotoSheetOpen(true);
  }

  return (
    <EditorScreen
      mode="holds"
      title={climb.name}
      subtitle={strings.climbing.holdCount(climb.holds.length)}
      canvas={
        <EditorCanvas
          photoUri={climb.photoUri}
          viewport={viewport}
          staticShapes={staticShapes}
          {...annotationDrag}
          onTap={tool.onTap}
          accessibility={getAccessibility(context)}
        >
          {tool.overlay}
          {isPhotoSheetOpen && (
            <PhotoSheet
              visibleArea={getVisibleArea(viewport.settledViewport, viewport.layout)}
              onClose={() => setIsPhotoSheetOpen(false)}
            />
          )}
        </EditorCanvas>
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
