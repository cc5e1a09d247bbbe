import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Dialog, DiscardGuard, IconButton, Screen } from '@/components/ui';
import {
  deleteDetailPhoto,
  hasAnnotationsOn,
  moveDetailPhoto,
  moveDetailPhotoWithAnnotations,
} from '@/domain/edits/detailPhotos';
import type { ScreenProps } from '@/routeTypes';
import { useClimbActions, useOpenClimb } from '@/store/hooks';
import { useUndoToast } from '@/store/useUndoToast';
import { strings } from '@/strings';

import { PlacementEditor } from '../components/PlacementEditor';
import { usePlacement } from '../hooks/usePlacement';

export function EditDetailPhotoScreen({
  navigation,
  route,
}: ScreenProps<'EditDetailPhoto'>): ReactElement {
  const { photo } = route.params;
  const climb = useOpenClimb();
  const { applyEdit } = useClimbActions();
  const showUndoToast = useUndoToast();
  const wall = useMemo(() => deleteDetailPhoto(climb, photo.id), [climb, photo.id]);
  const placement = usePlacement(wall, photo.corners);
  const [isMoved, setIsMoved] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { detailPhotos } = strings;

  function saveCorners(movePhoto: typeof moveDetailPhoto): void {
    const corners = placement.liveCorners.get();
    setIsDialogOpen(false);
    applyEdit((current) => movePhoto(current, photo.id, corners));
    navigation.popTo('WallEditor', { framedPhotoId: photo.id });
  }

  function finishPlacement(): void {
    if (!isMoved) navigation.popTo('WallEditor', { framedPhotoId: photo.id });
    else if (hasAnnotationsOn(climb, photo)) setIsDialogOpen(true);
    else saveCorners(moveDetailPhoto);
  }

  function deletePhoto(): void {
    navigation.popTo('WallEditor');
    if (applyEdit((current) => deleteDetailPhoto(current, photo.id))) {
      showUndoToast(detailPhotos.deleted);
    }
  }

  return (
    <Screen
      title={detailPhotos.placeTitle}
      background="surface"
      headerRight={
        <IconButton
          variant="header"
          icon="trash-outline"
          label={detailPhotos.deletePhoto}
          onPress={deletePhoto}
        />
      }
    >
      <PlacementEditor
        wall={wall}
        photoPath={photo.uri}
        placement={placement}
        hint={detailPhotos.hints.manual}
        onPhotoGesture={() => setIsMoved(true)}
      >
        <Button label={detailPhotos.place} onPress={finishPlacement} style={styles.button} />
      </PlacementEditor>
      {isDialogOpen && (
        <Dialog
          title={detailPhotos.moveTitle}
          message={detailPhotos.moveMessage}
          onClose={() => setIsDialogOpen(false)}
        >
          <Button
            label={detailPhotos.moveWithAnnotations}
            onPress={() => saveCorners(moveDetailPhotoWithAnnotations)}
          />
          <Button
            variant="secondary"
            label={detailPhotos.movePhotoOnly}
            onPress={() => saveCorners(moveDetailPhoto)}
          />
        </Dialog>
      )}
      <DiscardGuard hasChanges={isMoved} {...detailPhotos.discardMove} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
