import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import {
  AutoViewportButton,
  useAnnotationShapes,
  useAutoViewport,
  usePoseSequence,
  WallCanvas,
} from '@/canvas';
import { useStableScale } from '@/canvas/hooks/useStableScale';
import { buildTopoShapes } from '@/canvas/shapes/topoShapes';
import { GradeBadge, IconButton, Text, useBackButton, useIsLandscape } from '@/components/ui';
import { findLastEditedBeta } from '@/domain/edits/betas';
import { listHoldMedia } from '@/domain/edits/media';
import { listFreePoints } from '@/domain/pose';
import { findItemAt, type WallTouch } from '@/domain/snapping';
import type { Climb, Move } from '@/domain/types';
import { HoldMediaStrip } from '@/features/media';
import { strings } from '@/strings';
import { joinDetails } from '@/strings/joinDetails';
import { spacing, type Theme, useStyles } from '@/theme';

import { TopoBetaButton } from './TopoBetaButton';
import { getOverviewViewport } from '../rules/getOverviewViewport';

const NO_MOVES: Move[] = [];
/** In screen points. Text of a readable size would cover a wall that is shown smaller. */
const MIN_WALL_LENGTH_FOR_TEXT = 220;
/** A rect is the tag behind a hold's role. */
const TEXT_SHAPE_KINDS = ['text', 'paragraph', 'rect'];

interface ClimbOverviewProps {
  climb: Climb;
  /** An expanded overview fills the screen, and truncates no text. */
  isExpanded: boolean;
  onToggleExpanded: () => void;
}

function CollapseButton({ onPress }: { onPress: () => void }): ReactElement {
  useBackButton(onPress);
  return <IconButton icon="close" label={strings.climbDetail.collapseWall} onPress={onPress} />;
}

export function ClimbOverview({
  climb,
  isExpanded,
  onToggleExpanded,
}: ClimbOverviewProps): ReactElement {
  const styles = useStyles(createStyles);
  const isLandscape = useIsLandscape();
  const [betaId, setBetaId] = useState<string>();
  const beta = climb.betas.find(({ id }) => id === betaId) ?? findLastEditedBeta(climb);
  const moves = beta?.moves ?? NO_MOVES;
  const sequence = usePoseSequence(climb, moves);
  const points = [...climb.holds, ...climb.protection, ...climb.labels, ...listFreePoints(moves)];
  const autoViewport = useAutoViewport(climb, (layout) => ({
    ...getOverviewViewport(points, layout),
    isFollowing: false,
  }));
  const { viewport, setIsManual } = autoViewport;
  const annotationShapes = useAnnotationShapes(climb, viewport, sequence);
  const scale = useStableScale(viewport.canvasPixelsPerScreenPoint);
  const staticShapes = useMemo(() => {
    const shapes = [...annotationShapes, ...buildTopoShapes(climb, sequence, scale)];
    const hasSpaceForText =
      Math.max(climb.photoWidth, climb.photoHeight) / scale >= MIN_WALL_LENGTH_FOR_TEXT;
    return hasSpaceForText ? shapes : shapes.filter(({ kind }) => !TEXT_SHAPE_KINDS.includes(kind));
  }, [annotationShapes, climb, sequence, scale]);
  const subtitle = joinDetails([
    climb.isArchived ? strings.climbList.archivedTag : null,
    climb.location,
  ]);
  const [mediaHoldId, setMediaHoldId] = useState<string>();

  function toggleHoldMedia(touch: WallTouch): void {
    const ownerIds = new Set(climb.media.map(({ ownerId }) => ownerId));
    const holds = climb.holds.filter(({ id }) => ownerIds.has(id));
    const holdId = findItemAt(climb, holds, touch)?.id;
    setMediaHoldId(holdId === mediaHoldId ? undefined : holdId);
  }

  return (
    <SafeAreaView edges={isLandscape || isExpanded ? ['bottom'] : []} style={styles.overview}>
      <WallCanvas
        photoUri={climb.photoUri}
        viewport={viewport}
        staticShapes={staticShapes}
        onTap={toggleHoldMedia}
        onViewportGesture={() => setIsManual(true)}
      >
        <AutoViewportButton autoViewport={autoViewport} />
        {mediaHoldId !== undefined && (
          <HoldMediaStrip
            key={mediaHoldId}
            shouldAutoplay
            items={listHoldMedia(climb, [mediaHoldId])}
          />
        )}
        {beta && climb.betas.length > 1 && (
          <TopoBetaButton betas={climb.betas} selectedBeta={beta} onSelect={setBetaId} />
        )}
      </WallCanvas>
      <View style={styles.details}>
        <GradeBadge grade={climb.grade} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" numberOfLines={isExpanded ? undefined : 2}>
            {climb.name}
          </Text>
          {subtitle !== '' && (
            <Text variant="secondary" color="mutedText" numberOfLines={isExpanded ? undefined : 1}>
              {subtitle}
            </Text>
          )}
        </View>
        {isExpanded ? (
          <CollapseButton onPress={onToggleExpanded} />
        ) : (
          <IconButton
            icon="expand-outline"
            label={strings.climbDetail.expandWall}
            onPress={onToggleExpanded}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overview: { flex: 1, backgroundColor: colors.surface },
    details: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingLeft: spacing.lg,
      paddingRight: spacing.xs,
      paddingVertical: spacing.xs,
    },
    texts: { flex: 1 },
  });
