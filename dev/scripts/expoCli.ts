import { type ChildProcess, execFileSync, spawn } from 'node:child_process';

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

// Without EXPO_UNSTABLE_HEADLESS, `expo start` tries to download React Native DevTools.
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * The output is piped, so Expo prints plain logs and never clears the terminal. The environment can
 * set EXPO_OFFLINE=0, which an iPhone's Expo Go needs to see the CLI's login.
 */
export function startExpo(commandArguments: string[]): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    env: { ...OFFLINE_VARIABLES, ...process.env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  child.stdout.pipe(process.stdout);
  return child;
}

/** Returns the command's standard output, and throws if it fails. */
export function runExpo(commandArguments: string[], workingDirectory = '.'): string {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_VARIABLES, CI: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}

/** Builds the browser preview in dev/dist. */
export function buildPreview(): void {
  runExpo(['export', '--platform', 'web', '--no-minify'], 'dev');
}
