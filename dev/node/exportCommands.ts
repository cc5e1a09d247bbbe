import type { Climb } from '@/domain/types';
import type { AppServices } from '@/services/AppServices';

/** Exports the climb's first beta and returns the FileStore path of the result. */
type ExportCommand = (services: AppServices, climb: Climb) => Promise<string>;

export const EXPORT_COMMANDS: Record<string, ExportCommand> = {};
