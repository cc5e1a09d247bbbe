import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  ResetViewButton,
  useAnnotationShapes,
  useViewport,
  WallCanvas,
  WallLayout,
} from '@/canvas';
import { Button, Text } from '@/components/ui';
import type { StagedVideo } from '@/storage/videos';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';
import { spacing } from '@/theme';

import type { BetaProposal } from '../services/proposeBeta';

interface ProposalPreviewProps extends PropsWithChildren {
  proposal: BetaProposal;
  video: StagedVideo;
  isBusy: boolean;
  onOpen: () => void;
}

/** The wall with the draft's holds, its counts and its warnings. The children are other actions. */
export function ProposalPreview({
  proposal: { climb, holds, moves, warnings },
  video,
  isBusy,
  onOpen,
  children,
}: ProposalPreviewProps): ReactElement {
  const wall = useMemo(() => ({ ...climb, holds: [...climb.holds, ...holds] }), [climb, holds]);
  const viewport = useViewport(wall);
  const staticShapes = useAnnotationShapes(wall, viewport);
  const { videoAnalysis, climbing } = strings;
  const reviewCount = moves.filter(({ needsReview }) => needsReview).length;
  const messages = warnings.map((warning) => videoAnalysis.warnings[warning]);
  if (!video.isWithinSizeLimit) {
    messages.push(videoAnalysis.notAttached(video.byteCount));
  }

  return (
    <WallLayout
      wall={
        <WallCanvas photoUri={wall.photoUri} viewport={viewport} staticShapes={staticShapes}>
          <ResetViewButton viewport={viewport} style={styles.resetButton} />
        </WallCanvas>
      }
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.summary}>
        <Text role="heading" variant="title">
          {videoAnalysis.draftTitle}
        </Text>
        <Text variant="secondary" color="mutedText">
          {joinDetails([
            climbing.moveCount(moves.length),
            videoAnalysis.newHoldCount(holds.length),
            reviewCount > 0 ? videoAnalysis.reviewCount(reviewCount) : null,
          ])}
        </Text>
        {messages.map((message) => (
          <Text key={message} variant="label" color="warningText">
            {message}
          </Text>
        ))}
      </ScrollView>
      <View style={styles.actions}>{children}</View>
      <Button
        label={videoAnalysis.openDraft}
        isBusy={isBusy}
        onPress={onOpen}
        style={styles.openButton}
      />
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  openButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
