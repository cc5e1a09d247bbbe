import { useState } from 'react';

import { placeHold, updateHold } from '@/domain/edits/holds';
import type { WallTouch } from '@/domain/snapping';
import type { HoldType } from '@/domain/types';
import { useClimbActions, useServices } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { HoldTypeCatalogue } from '../components/GlyphCatalogue';

export function useHoldTool({ selected, selectAnnotation }: ToolContext): WallTool {
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const [holdType, setHoldType] = useState<HoldType>('jug');

  function onTap(touch: WallTouch): void {
    const id = createId();
    if (applyEdit((climb) => placeHold(climb, id, holdType, touch))) {
      selectAnnotation({ kind: 'hold', id });
    }
  }

  function selectType(type: HoldType): void {
    setHoldType(type);
    if (selected) applyEdit((climb) => updateHold(climb, selected.item.id, { type }));
  }

  return {
    hint: strings.wallEditor.hints[selected ? 'nextHold' : 'firstHold'],
    onTap,
    draggableAnnotations: selected ? [selected] : [],
    panel: <HoldTypeCatalogue selectedName={holdType} onSelect={selectType} />,
  };
}
