import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { strings } from '@/strings';
import { describeMove, describeTechnique } from '@/strings/describeMove';
import { joinDetails } from '@/strings/joinDetails';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { usePreview } from '../hooks/usePreview';
import { loadGuideExcerpt } from '../services/loadPreviews';
import type { ExportSource } from '../types';
import { MoveSnapshot } from './MoveSnapshot';
import { PreviewStatus } from './PreviewStatus';

export function GuidePreview({ source }: { source: ExportSource }): ReactElement {
  const styles = useStyles(createStyles);
  const state = usePreview(loadGuideExcerpt, source);
  if (state.status !== 'loaded') return <PreviewStatus state={state} />;

  const { background, rows } = state.preview;
  const remainingCount = source.beta.moves.length - rows.length;
  return (
    <View role="group" aria-label={strings.exportScreen.formats.pdf.preview} style={styles.page}>
      {rows.map(({ snapshot, step }, moveIndex) => (
        <View key={moveIndex} style={styles.row}>
          <MoveSnapshot background={background} snapshot={snapshot} />
          <View style={styles.details}>
            <Text variant="chip" color="accentText">
              {joinDetails([strings.climbing.moveNumber(moveIndex + 1), describeTechnique(step)])}
            </Text>
            <Text variant="strong" numberOfLines={3}>
              {describeMove(step)}
            </Text>
            {step.move.note.trim() !== '' && (
              <Text variant="secondary" color="mutedText" numberOfLines={2}>
                {step.move.note.trim()}
              </Text>
            )}
          </View>
        </View>
      ))}
      {remainingCount > 0 && (
        <Text variant="chip" color="mutedText" style={styles.remainder}>
          {strings.exportScreen.moreMoves(remainingCount)}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: {
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    details: { flex: 1 },
    remainder: { textAlign: 'center' },
  });
