import { useState } from 'react';

import { addProtection, updateProtection } from '@/domain/edits/protection';
import type { ProtectionKind } from '@/domain/types';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { ProtectionCatalogue } from '../components/GlyphCatalogue';
import { usePlacement } from '../hooks/usePlacement';

export function useProtectionTool({
  climb: { discipline },
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const { applyEdit } = useClimbActions();
  const [pickedKind, setPickedKind] = useState<ProtectionKind>(
    discipline === 'trad' ? 'cam' : 'bolt',
  );
  const protectionKind = selected?.kind === 'protection' ? selected.item.kind : pickedKind;
  const placeAnnotation = usePlacement('protection', selectAnnotation);

  function selectKind(kind: ProtectionKind): void {
    setPickedKind(kind);
    if (selected) applyEdit((climb) => updateProtection(climb, selected.item.id, { kind }));
  }

  return {
    hint: strings.wallEditor.hints[selected ? 'nextProtection' : 'firstProtection'],
    onTap: (touch) =>
      placeAnnotation(touch, (climb, id) =>
        addProtection(climb, { id, kind: protectionKind, ...touch.point, note: '' }),
      ),
    draggableAnnotations: selected ? [selected] : [],
    panel: <ProtectionCatalogue selectedName={protectionKind} onSelect={selectKind} />,
  };
}
