import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FallBadge, MoveRow, Text, Touchable } from '@/components/ui';
import { countFallsAtMove } from '@/domain/attempts';
import { getMoveSteps } from '@/domain/moveSteps';
import type { Beta, Climb, Move } from '@/domain/types';
import { strings } from '@/strings';
import { describeMove } from '@/strings/describeMove';
import { spacing } from '@/theme';

const PRECEDING_ROW_COUNT = 2;

interface FallMoveListProps {
  climb: Climb;
  beta: Beta;
  /** This move is highlighted, and in view at first. */
  initialMoveIndex: number | null;
  onChoose: (moveIndex: number) => void;
}

export function FallMoveList({
  climb,
  beta,
  initialMoveIndex,
  onChoose,
}: FallMoveListProps): ReactElement {
  const steps = useMemo(() => getMoveSteps(climb, beta), [climb, beta]);

  function renderMove({ item: move, index }: ListRenderItemInfo<Move>): ReactElement {
    const description = describeMove(steps[index]);
    const techniqueName = move.technique && strings.climbing.techniques[move.technique];
    const fallCount = countFallsAtMove(climb.attempts, move.id);
    const details = [
      description,
      techniqueName,
      fallCount > 0 && strings.climbing.fallCount(fallCount),
    ];
    return (
      <View style={styles.item}>
        {move.sectionName !== null && (
          <Text role="heading" variant="strong" color="accentText">
            {move.sectionName}
          </Text>
        )}
        <Touchable
          aria-label={`${strings.attempts.fellAtMove(index + 1)}: ${details.filter(Boolean).join(', ')}`}
          onPress={() => onChoose(index)}
        >
          <MoveRow
            moveIndex={index}
            text={description}
            detail={techniqueName}
            isHighlighted={index === initialMoveIndex}
          >
            <FallBadge fallCount={fallCount} />
          </MoveRow>
        </Touchable>
      </View>
    );
  }

  return (
    <FlashList
      data={beta.moves}
      renderItem={renderMove}
      keyExtractor={({ id }) => id}
      initialScrollIndex={Math.max(0, (initialMoveIndex ?? 0) - PRECEDING_ROW_COUNT)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.xs, paddingBottom: spacing.xs } });
