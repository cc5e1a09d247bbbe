import { useMemo, useState } from 'react';

import type { Climb } from '@/domain/types';

import { type AnnotationKey, listAnnotations } from '../rules/annotations';
import type { ToolContext } from '../tools/WallTool';

export function useToolContext(climb: Climb): ToolContext {
  const [selectedKey, selectAnnotation] = useState<AnnotationKey | null>(null);
  const annotations = useMemo(() => listAnnotations(climb), [climb]);
  const selected = annotations.find(
    ({ kind, item }) => kind === selectedKey?.kind && item.id === selectedKey.id,
  );
  return { climb, annotations, selected, selectAnnotation };
}
