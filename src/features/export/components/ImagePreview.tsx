import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLandscape } from '@/components/ui';
import { radii, spacing, type Theme, useStyles } from '@/theme';

import { usePreview } from '../hooks/usePreview';
import type { PreviewLoader } from '../services/loadPreviews';
import type { ExportSource } from '../types';
import { PreviewStatus } from './PreviewStatus';

/** Of the window's height: about what the header and the controls leave. */
const HEIGHT_FRACTIONS = { portrait: 0.5, landscape: 0.66 };

interface ImagePreviewProps {
  label: string;
  source: ExportSource;
  loadUri: PreviewLoader<string>;
}

export function ImagePreview({ label, source, loadUri }: ImagePreviewProps): ReactElement {
  const styles = useStyles(createStyles);
  const state = usePreview(loadUri, source);
  const heightFraction = HEIGHT_FRACTIONS[useIsLandscape() ? 'landscape' : 'portrait'];
  const height = useWindowDimensions().height * heightFraction;
  if (state.status !== 'loaded') return <PreviewStatus state={state} />;
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Image
        accessibilityLabel=""
        source={{ uri: state.preview }}
        contentFit="contain"
        cachePolicy="none"
        style={{ height }}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: colors.border },
  });
