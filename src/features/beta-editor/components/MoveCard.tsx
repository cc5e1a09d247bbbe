import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LimbBadge } from '@/canvas';
import { FallBadge, Icon, Text } from '@/components/ui';
import type { MoveStep } from '@/domain/moveSteps';
import { strings } from '@/strings';
import { describeTechnique } from '@/strings/describeMove';
import { fonts, radii, type Theme, useStyles } from '@/theme';

import { STRIP_HEIGHT, STRIP_ITEM_WIDTH } from '../rules/stripLayout';

/** Indexed by the number of badges, less one. */
const BADGE_SIZES = [20, 15, 10, 8];

interface MoveSummaryProps {
  step: MoveStep;
  fallCount: number;
}

interface MoveCardProps extends MoveSummaryProps {
  isSelected: boolean;
}

/** A component of its own, so that a change of selection renders only the border. */
function MoveSummary({ step, fallCount }: MoveSummaryProps): ReactElement {
  const styles = useStyles(createStyles);
  const { move, moveIndex, pose, changedLimbs, clip } = step;
  const isStart = moveIndex === 0;
  const caption = describeTechnique(step) || (isStart ? strings.climbing.start : '');
  const hasDetails = fallCount > 0 || move.needsReview || clip !== null || caption !== '';
  return (
    <>
      <View style={styles.row}>
        <Text variant="chip" allowFontScaling={false} style={styles.number}>
          {moveIndex + 1}
        </Text>
        {!isStart &&
          changedLimbs.map((limb) => (
            <LimbBadge
              key={limb}
              limb={limb}
              size={BADGE_SIZES[changedLimbs.length - 1]}
              isReleased={pose[limb]?.state === 'released'}
            />
          ))}
      </View>
      {hasDetails && (
        <View style={styles.row}>
          <FallBadge fallCount={fallCount} />
          {move.needsReview && <Icon name="help-circle" size={15} color="warningText" />}
          {clip && <Icon name="link" size={13} color="warningText" />}
          {caption !== '' && (
            <Text
              variant="badge"
              color={move.technique ? 'accentText' : 'mutedText'}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.caption}
            >
              {caption}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

export function MoveCard({ step, fallCount, isSelected }: MoveCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <MoveSummary step={step} fallCount={fallCount} />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      width: STRIP_ITEM_WIDTH - 2,
      height: STRIP_HEIGHT,
      marginHorizontal: 1,
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.sm,
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.inset,
    },
    selected: { borderColor: colors.accent, backgroundColor: `${colors.accent}22` },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    number: { marginHorizontal: 2, fontFamily: fonts.bold },
    caption: { flexShrink: 1, fontFamily: fonts.semiBold, letterSpacing: -0.2 },
  });
