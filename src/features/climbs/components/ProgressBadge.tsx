import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import type { ClimbProgress } from '@/domain/types';
import { strings } from '@/strings';
import { radii, spacing, wallColors } from '@/theme';

const STATUS_ICONS = {
  project: 'trending-up',
  sent: 'checkmark-circle',
  flashed: 'flash',
} as const;

/** "Sent", or a project's high point: "Move 5 of 9". Null for a climb that was not tried. */
export function getProgressLabel({
  status,
  maxMoveIndex,
  moveCount,
}: ClimbProgress): string | null {
  if (maxMoveIndex !== null) return strings.climbing.moveOfTotal(maxMoveIndex + 1, moveCount);
  return status === 'untried' ? null : strings.attempts.statuses[status];
}

/** Lies above the top left of its parent, over a card's photo. */
export function ProgressBadge({ progress }: { progress: ClimbProgress }): ReactElement | null {
  const { status } = progress;
  if (status === 'untried') return null;
  return (
    <View style={[styles.badge, status !== 'project' && styles.sent]}>
      <Icon name={STATUS_ICONS[status]} size={14} color="onHeader" />
      <Text variant="caption" color="onHeader" isCompact>
        {getProgressLabel(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: '100%',
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: wallColors.overlay,
  },
  sent: { backgroundColor: wallColors.sentBadge },
});
