import { setTimeout as sleep } from 'node:timers/promises';

import { lanNetwork } from 'lan-network';
import { renderUnicodeCompact } from 'uqr';

import { startExpo } from './expoCli';
import { findFreePort, isPortInUse } from './ports';

const DEFAULT_PORT = 8100;
const POLL_INTERVAL_MS = 250;

async function startDevServers(): Promise<void> {
  const phonePort = await findFreePort(Number(process.env.PORT ?? DEFAULT_PORT));
  const previewPort = await findFreePort(phonePort + 1);
  const { address } = await lanNetwork({ noDhcp: true });
  const phoneUrl = `exp://${address}:${phonePort}`;

  const servers = [
    startExpo(['start', '--port', String(phonePort), ...process.argv.slice(2)]),
    startExpo(['start', 'dev', '--port', String(previewPort), '--localhost']),
  ];
  process.on('exit', () => servers.forEach((server) => server.kill()));
  for (const server of servers) server.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  for (const port of [phonePort, previewPort]) {
    while (!(await isPortInUse(port))) await sleep(POLL_INTERVAL_MS);
  }
  console.log(`
${renderUnicodeCompact(phoneUrl)}

Phone (scan with Expo Go)  ${phoneUrl}
Browser preview            http://localhost:${previewPort}/
With sample climbs         http://localhost:${previewPort}/?sample

An iPhone's Expo Go needs a login: see docs/building.md.
The first load takes about a minute while the app is bundled. Press Ctrl+C to stop.`);
}

void startDevServers();
