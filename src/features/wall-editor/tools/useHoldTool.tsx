import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePhoto } from '@/canvas/hooks/usePhoto';
import { Button } from '@/components/ui';
import { findDetailPhotoAt } from '@/domain/detailPhotos';
import { updateHold } from '@/domain/edits/holds';
import type { WallTouch } from '@/domain/snapping';
import type { HoldType } from '@/domain/types';
import type { AppNavigation } from '@/routeTypes';
import { useClimbActions, useRuntime } from '@/store/hooks';
import { strings } from '@/strings';

import type { ToolContext, WallTool } from './WallTool';
import { HoldCatalogue } from '../components/HoldCatalogue';
import { usePlacement } from '../hooks/usePlacement';
import {
  findHoldWithRing,
  findRingInDetailPhoto,
  findRingInPhoto,
  placeHold,
  type Ring,
} from '../rules/holdPlacement';

export function useHoldTool({
  climb: { photoUri },
  selected,
  selectAnnotation,
}: ToolContext): WallTool {
  const navigation = useNavigation<AppNavigation>();
  const { drawing, imageCache } = useRuntime();
  const { applyEdit, getClimb } = useClimbActions();
  const photo = usePhoto(photoUri);
  const [pickedType, setPickedType] = useState<HoldType | null>(null);
  const selectedHold = selected?.kind === 'hold' ? selected.item : undefined;
  const holdType = selectedHold ? selectedHold.type : pickedType;
  const placeAnnotation = usePlacement('hold', selectAnnotation);

  function findRing(touch: WallTouch): Ring | null {
    const climb = getClimb();
    const detailPhoto = findDetailPhotoAt(climb, touch.point);
    const detailImage = detailPhoto && imageCache.findDecodedImage(detailPhoto.uri);
    if (detailImage) {
      return findRingInDetailPhoto(drawing.skia, detailImage, detailPhoto, climb, touch);
    }
    return photo ? findRingInPhoto(drawing.skia, photo, climb, touch) : null;
  }

  function onTap(touch: WallTouch): void {
    const ring = findRing(touch);
    const markedHold = ring && findHoldWithRing(getClimb(), ring);
    if (markedHold) return selectAnnotation({ kind: 'hold', id: markedHold.id });
    placeAnnotation(touch, (climb, id) => placeHold(climb, { id, type: holdType }, touch, ring));
  }

  function selectType(type: HoldType | null): void {
    setPickedType(type);
    if (selected) applyEdit((climb) => updateHold(climb, selected.item.id, { type }));
  }

  return {
    hint: strings.wallEditor.hints[selected ? 'nextHold' : 'firstHold'],
    onTap,
    draggableAnnotations: selected ? [selected] : [],
    panel: (
      <>
        <HoldCatalogue hold={selectedHold} selectedType={holdType} onSelectType={selectType} />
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
