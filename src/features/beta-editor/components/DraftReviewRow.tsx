import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { strings } from '@/strings';
import { MIN_TOUCH_SIZE, radii, spacing, wallColors } from '@/theme';

import { useEditedBeta, useMoveActions } from '../hooks/useEditedBeta';
import { findNextReviewIndex } from '../rules/draftReview';
import { getSelectedStep } from '../rules/editedBeta';

function NextReviewButton({ reviewCount }: { reviewCount: number }): ReactElement {
  const actions = useMoveActions();
  const nextIndex = useEditedBeta(({ beta, selection }) =>
    findNextReviewIndex(beta.moves, selection.moveIndex),
  );
  const label = strings.videoAnalysis.review.next(reviewCount);
  return (
    <Touchable
      aria-label={label}
      onPress={() => actions.selectMove(nextIndex)}
      style={styles.nextButton}
    >
      <Text variant="chip" color="onHeader" isCompact>
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="onHeader" />
    </Touchable>
  );
}

function ReviewButtons(): ReactElement {
  const actions = useMoveActions();
  const { moveId, moveIndex } = useEditedBeta(({ selection }) => selection);
  const { review } = strings.videoAnalysis;
  return (
    <>
      <IconButton
        // A new key for each move keeps a double tap from deleting two moves.
        key={moveId}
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
  );
}

/** Selects the next move that needs review. For such a move, two buttons replace the children. */
export function DraftReviewRow({ children }: PropsWithChildren): ReactElement {
  const reviewCount = useEditedBeta(
    ({ beta }) => beta.moves.filter((move) => move.needsReview).length,
  );
  const needsReview = useEditedBeta((state) => getSelectedStep(state).move.needsReview);
  return (
    <View style={styles.row}>
      {reviewCount > 0 && <NextReviewButton reviewCount={reviewCount} />}
      {needsReview ? <ReviewButtons /> : <View style={styles.fill}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  // In landscape the children wrap, and scroll only if the row is limited to the remaining height.
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1, alignSelf: 'stretch' },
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
