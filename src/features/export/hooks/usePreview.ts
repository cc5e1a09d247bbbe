import { useEffect, useState } from 'react';

import { createTaskContext } from '@/services/longTask';
import { useRuntime } from '@/store/hooks';

import type { PreviewLoader } from '../services/loadPreviews';
import type { ExportSource } from '../types';

export type PendingPreview = { status: 'loading' } | { status: 'failed'; error: unknown };
type PreviewState<Preview> = PendingPreview | { status: 'loaded'; preview: Preview };

export function usePreview<Preview>(
  loadPreview: PreviewLoader<Preview>,
  source: ExportSource,
): PreviewState<Preview> {
  const runtime = useRuntime();
  const [state, setState] = useState<PreviewState<Preview>>({ status: 'loading' });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadPreview(runtime, source, createTaskContext(controller)).then(
      (preview) => !signal.aborted && setState({ status: 'loaded', preview }),
      (error: unknown) => !signal.aborted && setState({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [loadPreview, runtime, source]);

  return state;
}
