import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark, GradeBadge, Text, Touchable } from '@/components/ui';
import type { ClimbSummary } from '@/domain/types';
import { useThumbnailUri } from '@/features/media';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';
import { radii, spacing, type Theme, useStyles, wallColors } from '@/theme';

/** On a phone in landscape, a square photo would push the name off the screen. */
const MIN_HEIGHT_FOR_SQUARE_PHOTO = 480;

interface ClimbCardProps {
  summary: ClimbSummary;
  onOpen: (summary: ClimbSummary) => void;
  onOpenMenu: (summary: ClimbSummary) => void;
}

export const ClimbCard = memo(function ClimbCard({
  summary,
  onOpen,
  onOpenMenu,
}: ClimbCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { height } = useWindowDimensions();
  const thumbnailUri = useThumbnailUri(summary.photoUri);
  const discipline = strings.climbing.disciplines[summary.discipline];
  const betaCount = strings.climbing.betaCount(summary.betaCount);
  const editedDate = formatRelativeDate(summary.updatedAt);

  return (
    <Touchable
      aria-label={[summary.name, discipline, summary.grade, betaCount, editedDate]
        .filter(Boolean)
        .join(', ')}
      accessibilityActions={[{ name: 'openMenu', label: strings.climbList.moreActions }]}
      onAccessibilityAction={() => onOpenMenu(summary)}
      onPress={() => onOpen(summary)}
      onLongPress={() => onOpenMenu(summary)}
      style={styles.card}
    >
      <View style={[styles.photo, height < MIN_HEIGHT_FOR_SQUARE_PHOTO && styles.widePhoto]}>
        <BrandMark size={56} lineColor={wallColors.grid} holdColor={wallColors.grid} />
        {thumbnailUri ? (
          <Image
            source={thumbnailUri}
            accessibilityLabel=""
            recyclingKey={thumbnailUri}
            cachePolicy="memory"
            style={styles.thumbnail}
          />
        ) : null}
      </View>
      <Text variant="strong" numberOfLines={1} style={styles.name}>
        {summary.name}
      </Text>
      <View style={styles.badges}>
        <Text variant="caption" color="onHeader" isCompact style={styles.discipline}>
          {discipline}
        </Text>
        <GradeBadge grade={summary.grade} />
      </View>
      <View style={styles.metadata}>
        <Text variant="chip" color="mutedText">
          {betaCount}
        </Text>
        <Text variant="chip" color="mutedText">
          {editedDate}
        </Text>
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      margin: 6,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
      boxShadow: '0 2px 8px rgba(0,0,0,0.1)',
    },
    photo: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
      backgroundColor: wallColors.blankCanvas,
    },
    widePhoto: { aspectRatio: 1.6 },
    thumbnail: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    badges: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      right: spacing.sm,
      flexDirection: 'row',
      alignItems: 'flex-start',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    discipline: {
      flexShrink: 0,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: wallColors.overlay,
    },
    name: { marginTop: spacing.md, marginHorizontal: spacing.md },
    metadata: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      margin: spacing.md,
      marginTop: 2,
    },
  });
