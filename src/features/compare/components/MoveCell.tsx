import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Icon, Text } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';

const MAX_BADGE_COUNT = 2;

/** A side's move number and changed limbs. */
export function MoveCell({ step }: { step: MoveStep | null }): ReactElement {
  const limbs = step?.changedLimbs ?? [];
  return (
    <View style={styles.cell}>
      <Text variant="caption" allowFontScaling={false}>
        {step ? step.moveIndex + 1 : strings.compare.noMove}
      </Text>
      {limbs.length > MAX_BADGE_COUNT ? (
        <Icon name="body" size={18} />
      ) : (
        limbs.map((limb) => (
          <LimbBadge
            key={limb}
            limb={limb}
            size={19}
            isReleased={step?.pose[limb]?.state === 'released'}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
