import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnotationShapes, useViewport, WallCanvas, WallLayout } from '@/canvas';
import { GradeBadge, ScrollPage, Text } from '@/components/ui';
import { strings } from '@/strings';
import { formatByteCount } from '@/strings/formatByteCount';
import { joinDetails } from '@/strings/joinDetails';
import { spacing } from '@/theme';

import { Notice } from './Notice';
import { describeReplacement, listContentCounts } from '../rules/describeClimb';
import type { ImportPreview } from '../services/previewImport';

/** The children are pinned below the details. */
export function ImportPreviewPanel({
  preview,
  children,
}: PropsWithChildren<{ preview: ImportPreview }>): ReactElement {
  const { archive, climb, existingClimb, isWallPhotoMissing, missingMediaCount } = preview;
  const viewport = useViewport(climb);
  const staticShapes = useAnnotationShapes(climb, viewport);
  const subtitleParts = [strings.climbing.disciplines[climb.discipline], climb.location];

  return (
    <WallLayout
      wall={
        <WallCanvas photoUri={climb.photoUri} viewport={viewport} staticShapes={staticShapes} />
      }
    >
      <ScrollPage footer={children}>
        <View style={styles.details}>
          <Text role="heading" variant="title">
            {climb.name}
          </Text>
          <View style={styles.row}>
            <GradeBadge grade={climb.grade} />
            <Text variant="label" color="mutedText" numberOfLines={1} style={styles.metadata}>
              {joinDetails(subtitleParts)}
            </Text>
          </View>
          <Text variant="label">{joinDetails(listContentCounts(climb))}</Text>
          <Text variant="secondary" color="mutedText">
            {strings.betaFile.unpackedSize(formatByteCount(archive.unpackedByteCount))}
          </Text>
        </View>
        {existingClimb && (
          <Notice
            title={strings.betaFile.alreadyExists}
            message={describeReplacement(existingClimb, climb)}
          />
        )}
        {isWallPhotoMissing && <Notice message={strings.betaFile.missingWallPhoto} />}
        {missingMediaCount > 0 && (
          <Notice message={strings.betaFile.missingMedia(missingMediaCount)} />
        )}
      </ScrollPage>
    </WallLayout>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  metadata: { flex: 1 },
});
