import type { ReactElement } from 'react';

import { useAnnotationShapes, useRevealPoint, type WallAccessibility } from '@/canvas';
import { getVisibleArea } from '@/domain/viewport';
import { EditorCanvas, useEditorViewport } from '@/features/editor-shell';
import type { RouteParameters } from '@/routeTypes';
import { strings } from '@/strings';

import { PhotoSheet } from './PhotoSheet';
import { useAnnotationDrag } from '../hooks/useAnnotationDrag';
import { useFrameDetailPhoto } from '../hooks/useFrameDetailPhoto';
import { useRevealChange } from '../hooks/useRevealChange';
import { describeAnnotation, getAnnotationKey } from '../rules/annotations';
import type { ToolContext, WallTool } from '../tools/WallTool';

interface AnnotationCanvasProps {
  context: ToolContext;
  tool: WallTool;
  parameters: RouteParameters['WallEditor'];
  isPhotoSheetOpen: boolean;
  onClosePhotoSheet: () => void;
}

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

/** The Wall Editor's wall. It owns the viewport, so a pan or zoom renders no other control. */
export function AnnotationCanvas({
  context,
  tool,
  parameters,
  isPhotoSheetOpen,
  onClosePhotoSheet,
}: AnnotationCanvasProps): ReactElement {
  const { climb } = context;
  const viewport = useEditorViewport(climb);
  const staticShapes = useAnnotationShapes(climb, viewport);
  const annotationDrag = useAnnotationDrag(
    climb,
    tool.draggableAnnotations,
    context.selected,
    viewport,
  );
  useRevealPoint(viewport, context.selected?.item);
  useRevealChange(viewport, parameters?.changedPoint);
  useFrameDetailPhoto(viewport, parameters);

  return (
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
          onClose={onClosePhotoSheet}
        />
      )}
    </EditorCanvas>
  );
}
