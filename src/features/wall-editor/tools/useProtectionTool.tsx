import { useState } from 'react';

import { getClip } from '@/domain/clips';
import { addProtection, updateProtection } from '@/domain/edits/protection';
import type { ProtectionKind } from '@/domain/types';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';
import { describeProtection } from '@/strings/describeMove';

import type { ToolContext, WallTool } from './WallTool';
import { ProtectionCatalogue } from '../components/GlyphCatalogue';
import { usePlacement } from '../hooks/usePlacement';

export function useProtectionTool({ climb, selected, selectAnnotation }: ToolContext): WallTool {
  const { applyEdit } = useClimbActions();
  const [pickedKind, setPickedKind] = useState<ProtectionKind>(
    climb.discipline === 'trad' ? 'cam' : 'bolt',
  );
  const [lastChange, setLastChange] = useState<{ id: string; oldName: string }>();
  const piece = selected?.kind === 'protection' ? selected.item : undefined;
  const pieceName = piece && describeProtection(getClip(climb, { ...piece, note: '' }));
  const protectionKind = piece?.kind ?? pickedKind;
  const placeAnnotation = usePlacement('protection', selectAnnotation);

  function selectKind(kind: ProtectionKind): void {
    setPickedKind(kind);
    if (!piece || !pieceName) return;
    setLastChange({ id: piece.id, oldName: pieceName });
    applyEdit((current) => updateProtection(current, piece.id, { kind }));
  }

  // A pick can be meant for the next piece, so the hint names the piece that it changes.
  function getHint(): string {
    const { hints } = strings.wallEditor;
    if (!piece || !pieceName) return hints.firstProtection;
    const isChanged =
      lastChange?.id === piece.id && piece.kind === pickedKind && lastChange.oldName !== pieceName;
    return isChanged
      ? hints.changedProtection(lastChange.oldName, pieceName)
      : hints.nextProtection(pieceName);
  }

  return {
    hint: getHint(),
    onTap: (touch) =>
      placeAnnotation(touch, (current, id) =>
        addProtection(current, { id, kind: protectionKind, ...touch.point, note: '' }),
      ),
    draggableAnnotations: selected ? [selected] : [],
    panel: <ProtectionCatalogue selectedName={protectionKind} onSelect={selectKind} />,
  };
}
