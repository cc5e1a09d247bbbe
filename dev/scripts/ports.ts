import { connect } from 'node:net';

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, 'localhost', () => {
      socket.end();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function findFreePort(firstPort: number): Promise<number> {
  let port = firstPort;
  while (await isPortInUse(port)) port += 1;
  return port;
}
