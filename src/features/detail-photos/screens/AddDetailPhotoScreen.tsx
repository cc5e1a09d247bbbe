import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, DiscardGuard, Screen, useAsyncAction } from '@/components/ui';
import { addDetailPhoto } from '@/domain/edits/detailPhotos';
import { getCanvasSize } from '@/domain/geometry';
import { useRegistration } from '@/features/photo-alignment';
import type { ScreenProps } from '@/routeTypes';
import { storePhoto } from '@/storage/photos';
import { useClimbActions, useOpenClimb, useServices } from '@/store/hooks';
import { useStagedFileCleanup } from '@/store/useStagedFileCleanup';
import { strings } from '@/strings';

import { PlacementEditor } from '../components/PlacementEditor';
import { usePlacement } from '../hooks/usePlacement';
import { getAlignedCorners, getInitialCorners } from '../rules/placement';

export function AddDetailPhotoScreen({
  navigation,
  route,
}: ScreenProps<'AddDetailPhoto'>): ReactElement {
  const services = useServices();
  const climb = useOpenClimb();
  const canvasSize = getCanvasSize(climb);
  const { photo, visibleArea = { x: 0, y: 0, ...canvasSize } } = route.params;
  useStagedFileCleanup(photo.path);
  const { applyEditToClimb } = useClimbActions();
  const { isRunning, runAction } = useAsyncAction();
  const { hints, discard } = strings.detailPhotos;
  const [hint, setHint] = useState(hints.manual);

  const placement = usePlacement(climb, getInitialCorners(photo, visibleArea, canvasSize));
  const registrationTask = useRegistration(climb.photoUri, photo.path, (registration) => {
    const corners = registration && getAlignedCorners(registration.alignment, canvasSize, photo);
    if (!corners) return;
    placement.setCorners(corners);
    setHint(registration.isCertain ? hints.aligned : hints.uncertain);
  });

  async function savePhoto(): Promise<void> {
    registrationTask.cancelTask();
    const corners = placement.liveCorners.get();
    const { path, width, height } = await storePhoto(services, photo, climb.mediaDirectory);
    const detailPhoto = { id: services.createId(), uri: path, width, height, corners };
    await applyEditToClimb(climb, (current) => addDetailPhoto(current, detailPhoto));
    navigation.popTo('WallEditor', { framedPhotoId: detailPhoto.id });
  }

  return (
    <Screen title={strings.detailPhotos.placeTitle} background="surface">
      <PlacementEditor
        wall={climb}
        photoPath={photo.path}
        placement={placement}
        hint={registrationTask.isRunning ? hints.searching : hint}
        onPhotoGesture={registrationTask.cancelTask}
      >
        <Button
          label={strings.detailPhotos.place}
          isBusy={isRunning}
          onPress={() => runAction(savePhoto)}
          style={styles.button}
        />
      </PlacementEditor>
      <DiscardGuard hasChanges {...discard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
