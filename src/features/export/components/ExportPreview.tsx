import type { ReactElement } from 'react';

import { strings } from '@/strings';

import { loadCardPreview, loadVideoPreview } from '../services/loadPreviews';
import type { ExportFormat, ExportSource } from '../types';
import { GuidePreview } from './GuidePreview';
import { ImagePreview } from './ImagePreview';

const IMAGE_LOADERS = { video: loadVideoPreview, card: loadCardPreview };

interface ExportPreviewProps {
  source: ExportSource;
  format: ExportFormat;
}

export function ExportPreview({ source, format }: ExportPreviewProps): ReactElement {
  if (format === 'pdf') return <GuidePreview source={source} />;
  return (
    <ImagePreview
      key={format}
      label={strings.exportScreen.formats[format].preview}
      source={source}
      loadUri={IMAGE_LOADERS[format]}
    />
  );
}
