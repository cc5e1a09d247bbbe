import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import type { MediaItem } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

import { ThumbnailImage } from './MediaThumbnail';
import { useThumbnailUri } from '../hooks/useThumbnailUri';

interface ThumbnailButtonProps {
  /** A photo or a video. */
  item: MediaItem;
  /** The accessible name, which the visible text follows. */
  label: string;
  duration?: string | null;
  disabled?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ThumbnailButton({
  item,
  label,
  duration,
  disabled,
  onPress,
  style,
}: ThumbnailButtonProps): ReactElement {
  const thumbnailUri = useThumbnailUri(item.uri, item.kind);
  const labelParts = [label, thumbnailUri === null && strings.media.unavailable, duration];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
    >
      <ThumbnailImage
        thumbnailUri={thumbnailUri}
        hasPlayBadge={item.kind === 'video'}
        style={style}
      />
      {duration ? (
        <Text variant="chip" color="onHeader" isCompact style={styles.duration}>
          {duration}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
  },
});
