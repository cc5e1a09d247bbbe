import type { ReactNode } from 'react';

import type { WallTouch } from '@/domain/snapping';
import type { Climb } from '@/domain/types';

import type { Annotation, AnnotationKey } from '../rules/annotations';

export interface ToolContext {
  climb: Climb;
  annotations: Annotation[];
  /** For a tool that places annotations, the one that it placed last. */
  selected: Annotation | undefined;
  selectAnnotation: (key: AnnotationKey | null) => void;
}

export interface WallTool {
  hint: string;
  onTap: (touch: WallTouch) => void;
  draggableAnnotations: Annotation[];
  /** Docked beside the wall. */
  panel: ReactNode;
  /** Laid over the wall. */
  overlay?: ReactNode;
}
