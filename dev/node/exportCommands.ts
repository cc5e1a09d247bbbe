import type { Climb } from '@/domain/types';
import { exportCard } from '@/features/export/services/exportCard';
import { exportPdf } from '@/features/export/services/exportPdf';
import { exportVideo } from '@/features/export/services/exportVideo';
import type { Exporter } from '@/features/export/types';
import type { AppServices } from '@/services/AppServices';
import { createTaskContext } from '@/services/longTask';

/** Exports the climb's first beta and returns the FileStore path of the result. */
type ExportCommand = (services: AppServices, climb: Climb) => Promise<string>;

function createCommand(exportBeta: Exporter): ExportCommand {
  return async (services, climb) => {
    if (climb.betas.length === 0) throw new Error(`"${climb.name}" has no beta to export`);
    return exportBeta(
      { services, drawing: await services.loadDrawingContext() },
      { climb, beta: climb.betas[0], isSkeletonVisible: true },
      createTaskContext(),
    );
  };
}

export const EXPORT_COMMANDS: Record<string, ExportCommand> = {
  pdf: createCommand(exportPdf),
  video: createCommand(exportVideo),
  card: createCommand(exportCard),
};
