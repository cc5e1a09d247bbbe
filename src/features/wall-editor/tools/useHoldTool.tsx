import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { placeHold, updateHold } from '@/domain/edits/holds';
import type { WallTouch } from '@/domain/snapping';
import type { HoldType } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useServices } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { HoldTypeCatalogue } from '../components/GlyphCatalogue';

export function useHoldTool({
  climb: { photoUri },
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const navigation = useNavigation<AppNavigation>();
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
    panel: (
      <>
        <HoldTypeCatalogue selectedName={holdType} onSelect={selectType} />
        {photoUri !== null && (
          <Button
            variant="text"
            icon="color-wand-outline"
            label={strings.holdDetection.title}
            onPress={() => navigation.navigate('HoldDetection', { photoPath: photoUri, holdType })}
          />
        )}
      </>
    ),
  };
}
