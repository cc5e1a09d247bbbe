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

/** Lies over the bottom left of a card's photo. */
export function ProgressBadge({ progress }: { progress: ClimbProgress }): ReactElement | null {
  const { status, maxMoveIndex, moveCount } = progress;
  if (status === 'untried') return null;
  return (
    <View style={[styles.badge, status !== 'project' && styles.sent]}>
      <Icon name={STATUS_ICONS[status]} size={14} color="onHeader" />
      <Text variant="caption" color="onHeader" isCompact>
        {maxMoveIndex === null
          ? strings.attempts.statuses[status]
          : strings.climbing.moveOfTotal(maxMoveIndex + 1, moveCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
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
