import { useState } from 'react';

import { addProtection, updateProtection } from '@/domain/edits/protection';
import type { WallTouch } from '@/domain/snapping';
import type { ProtectionKind } from '@/domain/types';
import { useClimbActions, useServices } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { ProtectionCatalogue } from '../components/GlyphCatalogue';

export function useProtectionTool({
  climb: { discipline },
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const { applyEdit } = useClimbActions();
  const { createId } = useServices();
  const [protectionKind, setProtectionKind] = useState<ProtectionKind>(
    discipline === 'trad' ? 'cam' : 'bolt',
  );

  function onTap({ point }: WallTouch): void {
    const protection = { id: createId(), kind: protectionKind, ...point, note: '' };
    if (applyEdit((climb) => addProtection(climb, protection))) {
      selectAnnotation({ kind: 'protection', id: protection.id });
    }
  }

  function selectKind(kind: ProtectionKind): void {
    setProtectionKind(kind);
    if (selected) applyEdit((climb) => updateProtection(climb, selected.item.id, { kind }));
  }

  return {
    hint: strings.wallEditor.hints[selected ? 'nextProtection' : 'firstProtection'],
    onTap,
    draggableAnnotations: selected ? [selected] : [],
    panel: <ProtectionCatalogue selectedName={protectionKind} onSelect={selectKind} />,
  };
}
