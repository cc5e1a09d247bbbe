import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradeBadge, Text, Touchable } from '@/components/ui';
import type { ClimbSummary } from '@/domain/types';
import { strings } from '@/strings';
import { formatRelativeDate } from '@/strings/formatRelativeDate';
import { radii, spacing, type Theme, useStyles, wallColors } from '@/theme';

import { getProgressLabel, ProgressBadge } from './ProgressBadge';
import { RouteThumbnail } from './RouteThumbnail';

interface ClimbCardProps {
  summary: ClimbSummary;
  today: Date;
  onOpen: (summary: ClimbSummary) => void;
  onOpenMenu: (summary: ClimbSummary) => void;
}

export const ClimbCard = memo(function ClimbCard({
  summary,
  today,
  onOpen,
  onOpenMenu,
}: ClimbCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { name, grade, location } = summary;
  const discipline = strings.climbing.disciplines[summary.discipline];
  const betaCount = strings.climbing.betaCount(summary.betaCount);
  const editedDate = formatRelativeDate(summary.updatedAt, today);
  // In the order of the elements, which voice control matches against the label.
  const texts = [
    name,
    location,
    getProgressLabel(summary),
    discipline,
    grade,
    betaCount,
    editedDate,
  ];

  return (
    <Touchable
      aria-label={texts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'openMenu', label: strings.climbList.moreActions }]}
      onAccessibilityAction={() => onOpenMenu(summary)}
      onPress={() => onOpen(summary)}
      onLongPress={() => onOpenMenu(summary)}
      style={styles.card}
    >
      <RouteThumbnail summary={summary} />
      <View style={styles.titles}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {location !== '' && (
          <Text variant="secondary" color="mutedText" numberOfLines={1}>
            {location}
          </Text>
        )}
        <ProgressBadge progress={summary} />
      </View>
      <View style={styles.badges}>
        <Text variant="caption" color="onHeader" isCompact style={styles.discipline}>
          {discipline}
        </Text>
        <GradeBadge grade={grade} />
      </View>
      <View style={styles.metadata}>
        <Text variant="caption" color="mutedText">
          {betaCount}
        </Text>
        <Text variant="caption" color="mutedText">
          {editedDate}
        </Text>
      </View>
    </Touchable>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flex: 1,
      margin: 6,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
      boxShadow: '0 2px 8px rgba(0,0,0,0.1)',
    },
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
    titles: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
    metadata: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      margin: spacing.md,
      marginTop: spacing.xs,
    },
  });
