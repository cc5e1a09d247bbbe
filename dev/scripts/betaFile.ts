import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Climb } from '@/domain/types';
import { describeImportFailure } from '@/features/beta-file/rules/describeImportFailure';
import { importFile } from '@/features/beta-file/services/importBatch';
import { mergeWithDefaults } from '@/features/beta-file/services/mergeArchive';
import { planSharing } from '@/features/beta-file/services/planSharing';
import { stageArchive } from '@/features/beta-file/services/stageArchive';
import { planBackup, writeBetaFile } from '@/features/beta-file/services/writeBetaFile';
import type { AppServices } from '@/services/AppServices';
import { createTaskContext } from '@/services/longTask';
import { loadExistingClimb } from '@/storage/ClimbRepository';
import { createStagingPath } from '@/storage/mediaFiles';
import { type AppRuntime, startRuntime } from '@/store/appRuntime';
import { getErrorMessage } from '@/strings/getErrorMessage';

import { resolveArgumentPath } from './resolveArgumentPath';
import { addBetaFromVideo, parseSeed } from '../node/analyzeVideoCommand';
import { createNodeServices } from '../node/createNodeServices';
import { EXPORT_COMMANDS } from '../node/exportCommands';
import { loadNodeSkia } from '../node/nodeDrawingContext';

const USAGE = `Usage: npm run beta-file -- <command>
  <roundtrip|pdf|video|card> <input.beta> <output>
  merge <mine.beta> <theirs.beta> <output.beta>
  analyze-video <input.mp4> <output.beta> --tap <x>,<y> --start-seconds <number> [--climb <existing.beta>]`;

interface CommandArguments {
  inputPaths: string[];
  options: { tap?: string; 'start-seconds'?: string; climb?: string };
}

interface Command {
  inputCount: number;
  /** Returns the FileStore path of the output. */
  writeOutput: (runtime: AppRuntime, commandArguments: CommandArguments) => Promise<string>;
}

function toRefusal(cause: unknown): Error {
  const { title, message } = describeImportFailure(cause);
  return new Error(`${title}\n${message}`);
}

async function importClimbFile(runtime: AppRuntime, filePath: string): Promise<Climb> {
  const sourceFile = { uri: pathToFileURL(filePath).href };
  const result = await importFile(runtime, sourceFile, createTaskContext());
  if (result.status === 'refused') throw toRefusal(result.error);
  return loadExistingClimb(runtime.repository, result.climbId);
}

async function mergeClimbFile(runtime: AppRuntime, climb: Climb, filePath: string): Promise<Climb> {
  const sourceFile = { uri: pathToFileURL(filePath).href };
  const context = createTaskContext();
  const stagingDirectory = createStagingPath(runtime.services);
  const archive = await stageArchive(runtime.services, sourceFile, stagingDirectory, context).catch(
    (error: unknown) => Promise.reject(toRefusal(error)),
  );
  const { status } = await mergeWithDefaults(runtime, archive, climb.id, context);
  if (status === 'unaligned') {
    throw new Error(`The wall of ${filePath} could not be aligned with that of "${climb.name}"`);
  }
  return loadExistingClimb(runtime.repository, climb.id);
}

async function shareClimb(services: AppServices, climb: Climb): Promise<string> {
  const { fullPlan } = await planSharing(services, climb, createTaskContext());
  return writeBetaFile(services, fullPlan, createTaskContext());
}

async function backUpClimb(services: AppServices, climb: Climb): Promise<string> {
  return writeBetaFile(services, await planBackup(services.files, climb), createTaskContext());
}

const COMMANDS = new Map<string, Command>();
for (const [name, writeClimb] of Object.entries({ roundtrip: shareClimb, ...EXPORT_COMMANDS })) {
  COMMANDS.set(name, {
    inputCount: 1,
    writeOutput: async (runtime, { inputPaths }) =>
      writeClimb(runtime.services, await importClimbFile(runtime, inputPaths[0])),
  });
}
COMMANDS.set('merge', {
  inputCount: 2,
  async writeOutput(runtime, { inputPaths }) {
    const climb = await importClimbFile(runtime, inputPaths[0]);
    return backUpClimb(runtime.services, await mergeClimbFile(runtime, climb, inputPaths[1]));
  },
});
COMMANDS.set('analyze-video', {
  inputCount: 1,
  async writeOutput(runtime, { inputPaths, options }) {
    const seed = parseSeed(options.tap, options['start-seconds']);
    const climb = options.climb
      ? await importClimbFile(runtime, resolveArgumentPath(options.climb))
      : undefined;
    return backUpClimb(
      runtime.services,
      await addBetaFromVideo(runtime, inputPaths[0], seed, climb),
    );
  },
});

/** Returns the exit code. */
async function runCommand(rootDirectory: string): Promise<number> {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: {
      tap: { type: 'string' },
      'start-seconds': { type: 'string' },
      climb: { type: 'string' },
    },
  });
  const command = COMMANDS.get(positionals[0]);
  const inputPaths = positionals.slice(1).map(resolveArgumentPath);
  const outputPath = inputPaths.pop();
  if (!outputPath || inputPaths.length !== command?.inputCount) {
    console.error(USAGE);
    return 2;
  }

  const services = await createNodeServices(await loadNodeSkia(), rootDirectory);
  const resultPath = await command.writeOutput(await startRuntime(services), {
    inputPaths,
    options,
  });
  copyFileSync(fileURLToPath(services.files.getUri(resultPath)), outputPath);
  return 0;
}

async function main(): Promise<void> {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'chalkline-beta-file-'));
  try {
    process.exitCode = await runCommand(rootDirectory);
  } catch (error) {
    console.error(getErrorMessage(error, String(error)));
    process.exitCode = 1;
  } finally {
    rmSync(rootDirectory, { recursive: true });
  }
}

void main();
