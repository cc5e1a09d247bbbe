import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Climb } from '@/domain/types';
import { describeImportFailure } from '@/features/beta-file/rules/describeImportFailure';
import { importFile } from '@/features/beta-file/services/importBatch';
import { planSharing } from '@/features/beta-file/services/planSharing';
import { writeBetaFile } from '@/features/beta-file/services/writeBetaFile';
import type { AppServices } from '@/services/AppServices';
import { createTaskContext } from '@/services/longTask';
import { startRuntime } from '@/store/appRuntime';
import { getErrorMessage } from '@/strings/getErrorMessage';

import { resolveArgumentPath } from './resolveArgumentPath';
import { createNodeServices } from '../node/createNodeServices';
import { EXPORT_COMMANDS } from '../node/exportCommands';
import { loadNodeSkia } from '../node/nodeDrawingContext';

async function shareClimb(services: AppServices, climb: Climb): Promise<string> {
  const { fullPlan } = await planSharing(services, climb, createTaskContext());
  return writeBetaFile(services, fullPlan, createTaskContext());
}

const COMMANDS = new Map(Object.entries({ roundtrip: shareClimb, ...EXPORT_COMMANDS }));

/** Returns the exit code. */
async function runCommand(commandArguments: string[], rootDirectory: string): Promise<number> {
  const [commandName, input, output] = commandArguments;
  const writeOutput = COMMANDS.get(commandName);
  if (!writeOutput || commandArguments.length !== 3) {
    const commandNames = [...COMMANDS.keys()].join('|');
    console.error(`Usage: npm run beta-file -- <${commandNames}> <input.beta> <output>`);
    return 2;
  }

  const services = await createNodeServices(await loadNodeSkia(), rootDirectory);
  const runtime = await startRuntime(services);
  const sourceFile = { uri: pathToFileURL(resolveArgumentPath(input)).href };
  const result = await importFile(runtime, sourceFile, createTaskContext());
  if (result.status === 'refused') {
    const { title, message } = describeImportFailure(result.error);
    console.error(`${title}\n${message}`);
    return 1;
  }

  const climb = await runtime.repository.loadClimb(result.climbId);
  if (!climb) throw new Error(`climbId ${result.climbId} is not stored after its import`);
  const outputUri = services.files.getUri(await writeOutput(services, climb));
  copyFileSync(fileURLToPath(outputUri), resolveArgumentPath(output));
  return 0;
}

async function main(): Promise<void> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-beta-file-'));
  try {
    process.exitCode = await runCommand(process.argv.slice(2), rootDirectory);
  } catch (error) {
    console.error(getErrorMessage(error, String(error)));
    process.exitCode = 1;
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}

void main();
