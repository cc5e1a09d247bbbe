import type { Section } from '@/domain/sections';
import type { Beta, Climb } from '@/domain/types';
import type { TaskContext } from '@/services/longTask';
import type { AppRuntime } from '@/store/appRuntime';

export const EXPORT_FORMATS = ['card', 'video', 'pdf'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export type ExportRuntime = Pick<AppRuntime, 'services' | 'drawing'>;

export interface ExportSource {
  climb: Climb;
  beta: Beta;
  /** Limits a card or a video to these moves. A PDF takes none. */
  section?: Section;
  isSkeletonVisible: boolean;
}

/** Returns the FileStore path of the result. If it throws, it leaves no file. */
export type Exporter = (
  runtime: ExportRuntime,
  source: ExportSource,
  task: TaskContext,
) => Promise<string>;
