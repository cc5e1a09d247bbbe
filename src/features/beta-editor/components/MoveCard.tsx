import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { FallBadge, Icon, MoveNumber, Text } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { describeMove, describeTechnique } from '@/strings/describeMove';
import { radii, type Theme, useStyles } from '@/theme';

import { STRIP_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

export interface MoveCardProps {
  step: MoveStep;
  fallCount: number;
  isSelected: boolean;
}

export function MoveCard({ step, fallCount, isSelected }: MoveCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { move, moveIndex, pose, changedLimbs, clip } = step;
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.row}>
        <MoveNumber moveIndex={moveIndex} isSelected={isSelected} />
        {changedLimbs.map((limb) => (
          <LimbBadge
            key={limb}
            limb={limb}
            size={changedLimbs.length > 3 ? 16 : 20}
            isReleased={pose[limb]?.state === 'released'}
          />
        ))}
        {clip && changedLimbs.length < 3 && <Icon name="link" size={16} color="warningText" />}
      </View>
      <FallBadge fallCount={fallCount} style={styles.fallBadge} />
      <Text variant="badge" color={move.technique ? 'accentText' : 'mutedText'} isCompact>
        {describeTechnique(step) || describeMove(step)}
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
