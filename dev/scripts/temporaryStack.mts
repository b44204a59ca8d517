import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildLoopbackUrl, findFreePort, waitForPorts } from './ports.mts';
import {
  runManagementCommand,
  startUvicorn,
  startVite,
  stopProcesses,
  type Environment,
} from './processes.mts';

export interface StackUrls {
  serverUrl: string;
  fakesUrl: string;
  previewUrl: string;
}

export interface TemporaryStack extends StackUrls {
  /** The variables that every process of the stack runs with. */
  environment: Environment;
  /** Builds the preview and serves it at `previewUrl`. */
  startPreview(): Promise<void>;
  /** Kills the server as a crash would, and starts it again. */
  restartServer(): Promise<void>;
  stopStack(): Promise<void>;
}

// Each is a list of uvicorn arguments.
const DEFAULT_APPLICATIONS = {
  server: ['formfern.asgi:application'],
  fakes: ['--factory', 'dev.fakes:create_app'],
};

/** Starts the server and the seeded fakes on free ports, with a database of their own. */
export async function startTemporaryStack(
  overrides: Environment | ((fakesUrl: string) => Environment) = {},
  applications = DEFAULT_APPLICATIONS,
): Promise<TemporaryStack> {
  const [serverPort, fakesPort, previewPort] = await Promise.all([
    findFreePort(),
    findFreePort(),
    findFreePort(),
  ]);
  const directory = await mkdtemp(path.join(tmpdir(), 'formfern-'));
  const environment = {
    DATABASE_URL: buildDatabaseUrl(`formfern_temporary_${serverPort}`),
    PUBLIC_URL: buildLoopbackUrl(serverPort),
    FAKES_URL: buildLoopbackUrl(fakesPort),
    FAKES_STATE_FILE: path.join(directory, 'google.json'),
    MEDIA_ROOT: path.join(directory, 'media'),
    PREVIEW_PORT: String(previewPort),
    ...(typeof overrides === 'function'
      ? overrides(buildLoopbackUrl(fakesPort))
      : overrides),
  };
  // These commands exist only under the development settings, whatever `overrides` selects.
  const databaseEnvironment = { DATABASE_URL: environment.DATABASE_URL };
  runManagementCommand(['prepare_database'], databaseEnvironment);
  const startServer = (): ChildProcess =>
    startUvicorn(applications.server, serverPort, environment);
  let serverProcess = startServer();
  const children = [
    serverProcess,
    startUvicorn(applications.fakes, fakesPort, environment),
  ];
  process.once('exit', () => children.forEach(child => child.kill()));
  await waitForPorts([serverPort, fakesPort]);

  return {
    serverUrl: buildLoopbackUrl(serverPort),
    fakesUrl: buildLoopbackUrl(fakesPort),
    previewUrl: buildLoopbackUrl(previewPort),
    environment,
    async startPreview() {
      const outputOption = `--outDir=${path.join(directory, 'preview')}`;
      const [exitCode] = await once(
        startVite(['build', outputOption], environment),
        'exit',
      );
      if (exitCode !== 0) {
        throw new Error(`vite build ended with exitCode=${exitCode}`);
      }
      children.push(startVite(['preview', outputOption], environment));
      await waitForPorts([previewPort]);
    },
    async restartServer() {
      serverProcess.kill('SIGKILL');
      await once(serverProcess, 'exit');
      serverProcess = startServer();
      children.push(serverProcess);
      await waitForPorts([serverPort]);
    },
    async stopStack() {
      await stopProcesses(children);
      runManagementCommand(['drop_database'], databaseEnvironment);
      await rm(directory, { recursive: true });
    },
  };
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///formfern');
  url.pathname = `/${databaseName}`;
  return url.href;
}
