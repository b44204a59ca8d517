import getPort from 'get-port';
import waitOn from 'wait-on';

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 180_000;

export function buildLoopbackUrl(port: number): string {
  return `http://${HOST}:${port}`;
}

export function findFreePort(): Promise<number> {
  return getPort({ host: HOST });
}

export async function isPortFree(port: number): Promise<boolean> {
  return (await getPort({ host: HOST, port })) === port;
}

export function waitForPorts(ports: number[]): Promise<void> {
  return waitOn({
    resources: ports.map(port => `tcp:${HOST}:${port}`),
    interval: 100,
    window: 0,
    timeout: STARTUP_TIMEOUT_MS,
  });
}
