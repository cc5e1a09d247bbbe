import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import {
  MEDIA_SOURCES,
  type MediaPickerController,
  PermissionNotice,
  type PhotoPicker,
  Text,
  Tile,
} from '@/components/ui';
import type { MediaSource } from '@/domain/types';
import type { Photo } from '@/storage/photos';
import { useServices } from '@/store/hooks';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

export type CanvasChoice = { source: 'blank' } | { source: MediaSource; photo: Photo };

interface CanvasSourcePickerProps {
  choice: CanvasChoice;
  photoPicker: PhotoPicker;
  analysisPicker: MediaPickerController;
  onChooseBlank: () => void;
}

export function CanvasSourcePicker({
  choice,
  photoPicker,
  analysisPicker,
  onChooseBlank,
}: CanvasSourcePickerProps): ReactElement {
  const { files } = useServices();
  const isBusy = photoPicker.isBusy || analysisPicker.isBusy;
  const deniedSource = photoPicker.deniedSource ?? analysisPicker.deniedSource;
  const { permissionDenied } = strings.common;

  return (
    <View style={styles.picker}>
      <Text variant="label">{strings.climbForm.wall}</Text>
      <View
        role="radiogroup"
        aria-label={strings.climbForm.wall}
        onTouchEnd={() => Keyboard.dismiss()}
        style={styles.tiles}
      >
        <Tile
          icon="videocam-outline"
          label={strings.videoAnalysis.source}
          isSelected={false}
          disabled={isBusy}
          onPress={() => analysisPicker.pickMedia('library')}
        />
        {MEDIA_SOURCES.map(({ source, icon, label }) => (
          <Tile
            key={source}
            icon={icon}
            label={label}
            isSelected={choice.source === source}
            disabled={isBusy}
            onPress={() => photoPicker.pickPhoto(source)}
          />
        ))}
        <Tile
          icon="grid-outline"
          label={strings.climbForm.blank}
          isSelected={choice.source === 'blank'}
          disabled={isBusy}
          onPress={onChooseBlank}
        />
      </View>
      {deniedSource && <PermissionNotice message={permissionDenied[deniedSource]} />}
      {isBusy && (
        <ActivityIndicator
          aria-label={strings.common.loading}
          color={wallColors.hintText}
          style={styles.preview}
        />
      )}
      {!isBusy && choice.source !== 'blank' && (
        <Image
          accessible
          accessibilityLabel={strings.climbForm.chosenPhoto}
          source={files.getUri(choice.photo.path)}
          contentFit="contain"
          cachePolicy="none"
          style={styles.preview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  preview: { height: 200, borderRadius: radii.md, backgroundColor: wallColors.background },
});
