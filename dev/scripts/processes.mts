import {
  execFileSync,
  spawn,
  spawnSync,
  type ChildProcess,
} from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

export type Environment = Record<string, string>;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function buildPythonOptions(environment: Environment): {
  cwd: string;
  env: NodeJS.ProcessEnv;
  stdio: 'inherit';
} {
  if (!existsSync(PYTHON_PATH)) {
    exitWithMessage(
      'The server packages are missing: run `poetry -C server install`.',
    );
  }
  return {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      ...environment,
    },
    stdio: 'inherit',
  };
}

/** Exits with the command's status when it fails. */
export function runManagementCommand(
  commandArguments: string[],
  environment: Environment = {},
): void {
  const { status } = spawnSync(
    PYTHON_PATH,
    ['manage.py', ...commandArguments],
    buildPythonOptions(environment),
  );
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function readPythonModuleOutput(
  moduleName: string,
  environment: Environment,
): string {
  return execFileSync(PYTHON_PATH, ['-m', moduleName], {
    ...buildPythonOptions(environment),
    stdio: 'pipe',
    encoding: 'utf8',
  });
}

export function startPythonModule(
  moduleArguments: string[],
  environment: Environment,
): ChildProcess {
  return spawn(
    PYTHON_PATH,
    ['-m', ...moduleArguments],
    buildPythonOptions(environment),
  );
}

export function startUvicorn(
  applicationArguments: string[],
  port: number,
  environment: Environment,
): ChildProcess {
  const options = [
    '--host=127.0.0.1',
    `--port=${port}`,
    '--log-level=warning',
    '--timeout-keep-alive=75',
    '--timeout-graceful-shutdown=2',
  ];
  return startPythonModule(
    ['uvicorn', ...applicationArguments, ...options],
    environment,
  );
}

/** Starts an executable from node_modules/.bin. */
export function startNodeTool(
  name: string,
  toolArguments: string[],
  environment: Environment,
): ChildProcess {
  return spawn(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin', name),
    toolArguments,
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
}

export function startVite(
  viteArguments: string[],
  environment: Environment,
): ChildProcess {
  return startNodeTool(
    'vite',
    [
      ...viteArguments,
      '--config=dev/preview/vite.config.mts',
      '--logLevel=error',
    ],
    environment,
  );
}

export async function stopProcesses(children: ChildProcess[]): Promise<void> {
  const running = children.filter(
    child => child.exitCode === null && child.signalCode === null,
  );
  running.forEach(child => child.kill());
  await Promise.all(running.map(child => once(child, 'exit')));
}
