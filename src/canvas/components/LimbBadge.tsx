import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { isHand } from '@/domain/pose';
import type { Limb } from '@/domain/types';
import { limbColors, wallColors } from '@/theme';

interface LimbBadgeProps {
  limb: Limb;
  isReleased?: boolean;
  size?: number;
}

/** A limb's wall marker, for use in controls. */
export function LimbBadge({ limb, isReleased = false, size = 22 }: LimbBadgeProps): ReactElement {
  const color = limbColors[limb];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isHand(limb) ? 0.5 : 0.24),
    borderColor: color,
  };
  return (
    <View style={[styles.badge, shape, !isReleased && { backgroundColor: color }]}>
      <Text
        variant="badge"
        allowFontScaling={false}
        style={[{ fontSize: size / 2 }, !isReleased && styles.filledText]}
      >
        {limb}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  filledText: { color: wallColors.outline },
});
