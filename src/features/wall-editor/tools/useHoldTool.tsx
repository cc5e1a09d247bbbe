import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/ui';
import { placeHold, updateHold } from '@/domain/edits/holds';
import type { HoldType } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { HoldTypeCatalogue } from '../components/GlyphCatalogue';
import { usePlacement } from '../hooks/usePlacement';

export function useHoldTool({
  climb: { photoUri },
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const navigation = useNavigation<AppNavigation>();
  const { applyEdit } = useClimbActions();
  const [pickedType, setPickedType] = useState<HoldType>('jug');
  const holdType = (selected?.kind === 'hold' && selected.item.type) || pickedType;
  const onTap = usePlacement('hold', selectAnnotation, (climb, id, touch) =>
    placeHold(climb, id, holdType, touch),
  );

  function selectType(type: HoldType): void {
    setPickedType(type);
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
