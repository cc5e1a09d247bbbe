import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { MediaItem } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

import { useThumbnailUri } from '../hooks/useThumbnailUri';

interface ThumbnailImageProps {
  /** The result of `useThumbnailUri`. */
  thumbnailUri: string | null | undefined;
  hasPlayBadge: boolean;
  style: StyleProp<ViewStyle>;
}

export function ThumbnailImage({
  thumbnailUri,
  hasPlayBadge,
  style,
}: ThumbnailImageProps): ReactElement {
  return (
    <View style={[styles.thumbnail, style]}>
      {thumbnailUri === undefined && <ActivityIndicator aria-hidden color={wallColors.hintText} />}
      {thumbnailUri === null && (
        <>
          <Icon name="alert-circle-outline" color="onHeaderMuted" />
          <Text variant="caption" color="onHeaderMuted" isCompact>
            {strings.media.unavailable}
          </Text>
        </>
      )}
      {thumbnailUri ? (
        <Image
          source={thumbnailUri}
          accessibilityLabel=""
          cachePolicy="memory"
          style={styles.image}
        />
      ) : null}
      {thumbnailUri && hasPlayBadge ? (
        <View style={styles.playBadge}>
          <Icon name="play" size={28} color="onHeader" />
        </View>
      ) : null}
    </View>
  );
}

interface MediaThumbnailProps {
  /** A photo or a video. */
  item: MediaItem;
  style: StyleProp<ViewStyle>;
}

export function MediaThumbnail({ item, style }: MediaThumbnailProps): ReactElement {
  const thumbnailUri = useThumbnailUri(item.uri, item.kind);
  return <ThumbnailImage thumbnailUri={thumbnailUri} hasPlayBadge={false} style={style} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: wallColors.hintStrip,
  },
  image: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  playBadge: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: wallColors.overlay },
});
