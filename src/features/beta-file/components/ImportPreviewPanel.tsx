import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnotationShapes, useViewport, WallCanvas, WallLayout } from '@/canvas';
import { GradeBadge, ScrollPage, Text, useIsLandscape } from '@/components/ui';
import type { Climb } from '@/domain/types';
import { strings } from '@/strings';
import { formatByteCount } from '@/strings/formatByteCount';
import { joinDetails } from '@/strings/joinDetails';
import { spacing } from '@/theme';

import { listContentCounts } from '../rules/describeClimb';
import type { ImportPreview } from '../services/previewImport';

/** Of the window's height in portrait, so that a long list leaves room for the wall. */
const MAX_PANEL_FRACTION = 0.68;

interface ImportPreviewPanelProps extends PropsWithChildren {
  preview: ImportPreview;
  /** The climb to draw: the file's, or the result of a merge. */
  wallClimb: Climb;
  /** They lead the panel, where no long name or list can push them out of view. */
  notices: ReactNode;
  footer: ReactNode;
}

/** The children follow the file's details. */
export function ImportPreviewPanel({
  preview,
  wallClimb,
  notices,
  footer,
  children,
}: ImportPreviewPanelProps): ReactElement {
  const { archive, climb } = preview;
  const isLandscape = useIsLandscape();
  const { height } = useWindowDimensions();
  const viewport = useViewport(wallClimb);
  const staticShapes = useAnnotationShapes(wallClimb, viewport);
  const subtitleParts = [strings.climbing.disciplines[climb.discipline], climb.location];

  return (
    <WallLayout
      wall={
        <WallCanvas photoUri={wallClimb.photoUri} viewport={viewport} staticShapes={staticShapes} />
      }
    >
      <View
        style={
          isLandscape ? styles.fill : [styles.panel, { maxHeight: height * MAX_PANEL_FRACTION }]
        }
      >
        {/* The key returns to the notices when the target changes. */}
        <ScrollPage key={preview.merge?.local.id} footer={footer}>
          {notices}
          <View style={styles.details}>
            <Text role="heading" variant="title">
              {climb.name}
            </Text>
            <View style={styles.row}>
              <GradeBadge grade={climb.grade} />
              <Text variant="label" color="mutedText" numberOfLines={1} style={styles.fill}>
                {joinDetails(subtitleParts)}
              </Text>
            </View>
            <Text variant="label">{joinDetails(listContentCounts(climb))}</Text>
            <Text variant="secondary" color="mutedText">
              {strings.betaFile.unpackedSize(formatByteCount(archive.unpackedByteCount))}
            </Text>
          </View>
          {children}
        </ScrollPage>
      </View>
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  panel: { flexShrink: 1 },
});
