import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { FallBadge, Icon, MoveNumber, Text } from '@/components/ui';
import { LIMBS } from '@/domain/types';
import { radii, type Theme, useStyles } from '@/theme';

import type { StripItem } from '../rules/stripItems';
import { STRIP_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

export interface MoveCardProps extends StripItem {
  moveIndex: number;
  isSelected: boolean;
}

export function MoveCard({ moveIndex, isSelected, ...item }: MoveCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const changedLimbs = LIMBS.filter((limb) => item[limb]);
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.row}>
        <MoveNumber moveIndex={moveIndex} isSelected={isSelected} />
        {changedLimbs.map((limb) => (
          <LimbBadge
            key={limb}
            limb={limb}
            size={changedLimbs.length > 3 ? 16 : 20}
            isReleased={item[limb] === 'released'}
          />
        ))}
        {item.hasClip && changedLimbs.length < 3 && (
          <Icon name="link" size={16} color="warningText" />
        )}
      </View>
      <FallBadge fallCount={item.fallCount} style={styles.fallBadge} />
      <Text variant="badge" color={item.techniqueName ? 'accentText' : 'mutedText'} isCompact>
        {item.techniqueName ?? item.description}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      width: STRIP_ITEM_WIDTH - 4,
      height: STRIP_HEIGHT,
      marginHorizontal: 2,
      justifyContent: 'center',
      paddingHorizontal: 5,
      borderRadius: radii.md,
      borderWidth: 2,
      borderColor: colors.inset,
      backgroundColor: colors.inset,
    },
    selected: { borderColor: colors.accent },
    fallBadge: { position: 'absolute', top: 1, right: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  });
