import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, radii, spacing, wallColors } from '@/theme';

import { useEditedBeta } from '../hooks/useEditedBeta';
import { findNextReviewIndex } from '../rules/draftReview';

/** Selects the next move that needs review. For such a move, two buttons replace the children. */
export function DraftReviewRow({ children }: PropsWithChildren): ReactElement {
  const {
    beta: { moves },
    step: { move, moveIndex },
    actions,
  } = useEditedBeta();
  const { review } = strings.videoAnalysis;
  const reviewCount = moves.filter(({ needsReview }) => needsReview).length;
  return (
    <View style={styles.row}>
      {reviewCount > 0 && (
        <Touchable
          aria-label={review.next(reviewCount)}
          onPress={() => actions.selectMove(findNextReviewIndex(moves, moveIndex))}
          style={styles.nextButton}
        >
          <Text variant="chip" color="onHeader" isCompact>
            {review.next(reviewCount)}
          </Text>
          <Icon name="chevron-forward" size={16} color="onHeader" />
        </Touchable>
      )}
      {move.needsReview ? (
        <>
          <IconButton
            // A new key for each move keeps a double tap from deleting two moves.
            key={move.id}
            icon="trash-outline"
            label={review.delete}
            disabled={moveIndex === 0}
            onPress={actions.deleteMove}
          />
          <Button
            label={review.confirm}
            onPress={() => actions.updateMove({ needsReview: false })}
            style={styles.confirmButton}
          />
        </>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  nextButton: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: wallColors.banner,
  },
  confirmButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginRight: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
});
