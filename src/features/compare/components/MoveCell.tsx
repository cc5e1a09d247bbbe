import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { Icon, Text } from '@/components/ui';
import { strings } from '@/strings';

import type { MoveChange } from '../rules/moveChanges';

const MAX_BADGE_COUNT = 2;

/** A side's move number and changed limbs. */
export function MoveCell({ change }: { change: MoveChange | null }): ReactElement {
  const limbs = change?.changedLimbs ?? [];
  return (
    <View style={styles.cell}>
      <Text variant="caption" allowFontScaling={false}>
        {change ? change.moveIndex + 1 : strings.compare.noMove}
      </Text>
      {limbs.length > MAX_BADGE_COUNT ? (
        <Icon name="body" size={18} />
      ) : (
        limbs.map((limb) => (
          <LimbBadge
            key={limb}
            limb={limb}
            size={19}
            isReleased={change?.pose[limb]?.state === 'released'}
          />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
