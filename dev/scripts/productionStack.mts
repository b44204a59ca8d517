import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { buildLoopbackUrl, findFreePort, waitForPorts } from './ports.mts';
import {
  exitWithMessage,
  readPythonModuleOutput,
  startPythonModule,
  startUvicorn,
  stopProcesses,
} from './processes.mts';
import { startTemporaryStack, type TemporaryStack } from './temporaryStack.mts';

const SERVER_APPLICATION = 'formfern.asgi:application';
const CELERY_WORKER_ARGUMENTS = [
  'celery',
  '--app=formfern',
  '--quiet',
  'worker',
  '--concurrency=2',
  '--without-gossip',
  '--without-mingle',
  '--loglevel=error',
];

interface ProductionStack extends TemporaryStack {
  /** Starts one more server process on a port of its own, and returns its URL. */
  addServer(): Promise<string>;
  stopRedis(): Promise<void>;
  /** Starts an empty Redis at the same address after `stopRedis`. */
  startRedis(): Promise<void>;
}

/** Starts the production settings against the fakes, with their own Redis and a Celery worker. */
export async function startProductionStack({
  serverProcessCount = 2,
} = {}): Promise<ProductionStack> {
  if (spawnSync('redis-server', ['--version']).error) {
    exitWithMessage('Redis is missing: put `redis-server` on PATH.');
  }
  const redisPort = await findFreePort();
  const redisProcesses: ChildProcess[] = [];
  const pythonProcesses: ChildProcess[] = [];
  process.once('exit', () =>
    [...pythonProcesses, ...redisProcesses].forEach(child => child.kill()),
  );
  const startRedis = async (): Promise<void> => {
    redisProcesses.push(spawnRedis(redisPort));
    await waitForPorts([redisPort]);
  };

  await startRedis();
  const stack = await startTemporaryStack(
    fakesUrl => ({
      ...readServiceEnvironment(fakesUrl),
      DJANGO_SETTINGS_MODULE: 'formfern.settings',
      REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    }),
    {
      server: [SERVER_APPLICATION, `--workers=${serverProcessCount}`],
      fakes: ['--factory', 'dev.fakes:create_app'],
    },
  );
  pythonProcesses.push(
    startPythonModule(CELERY_WORKER_ARGUMENTS, stack.environment),
  );

  return {
    ...stack,
    startRedis,
    stopRedis: () => stopProcesses(redisProcesses),
    async addServer() {
      const port = await findFreePort();
      pythonProcesses.push(
        startUvicorn([SERVER_APPLICATION], port, stack.environment),
      );
      await waitForPorts([port]);
      return buildLoopbackUrl(port);
    },
    async stopStack() {
      await stopProcesses(pythonProcesses);
      await stack.stopStack();
      await stopProcesses(redisProcesses);
    },
  };
}

/** The development variables, without the two that the temporary stack chooses. */
function readServiceEnvironment(fakesUrl: string): Record<string, string> {
  const { DATABASE_URL, PUBLIC_URL, ...environment } = JSON.parse(
    readPythonModuleOutput('dev.environment', { FAKES_URL: fakesUrl }),
  );
  return environment;
}

function spawnRedis(port: number): ChildProcess {
  return spawn(
    'redis-server',
    ['--bind', '127.0.0.1', '--port', String(port), '--save', ''],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}
