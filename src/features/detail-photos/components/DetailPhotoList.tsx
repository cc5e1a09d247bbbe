import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { DetailPhoto } from '@/domain/types';
import { useThumbnailUri } from '@/features/media';
import { strings } from '@/strings';
import { radii, spacing, type Theme, useStyles } from '@/theme';

const TILE_SIZE = 64;

function Thumbnail({ path }: { path: string }): ReactElement {
  const uri = useThumbnailUri(path);
  if (!uri) {
    return (
      <Icon name={uri === null ? 'alert-circle-outline' : 'image-outline'} color="mutedText" />
    );
  }
  return <Image source={uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}

interface DetailPhotoListProps {
  photos: DetailPhoto[];
  onSelect: (photo: DetailPhoto) => void;
}

export function DetailPhotoList({ photos, onSelect }: DetailPhotoListProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <>
      <Text variant="secondary" color="mutedText">
        {strings.detailPhotos.listHint}
      </Text>
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={strings.detailPhotos.photoNumber(index + 1)}
            onPress={() => onSelect(photo)}
            style={styles.tile}
          >
            <Thumbnail path={photo.uri} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      width: TILE_SIZE,
      height: TILE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.sm,
      backgroundColor: colors.inset,
    },
  });
