import { once } from 'node:events';
import path from 'node:path';
import { buildLoopbackUrl, isPortFree, waitForPorts } from './ports.mts';
import {
  exitWithMessage,
  ROOT_DIRECTORY,
  runManagementCommand,
  startNodeTool,
  startUvicorn,
  startVite,
  stopProcesses,
} from './processes.mts';

const PORTS = { preview: 5173, server: 8000, fakes: 8010, metro: 8081 };

for (const [name, port] of Object.entries(PORTS)) {
  if (!(await isPortFree(port))) {
    exitWithMessage(
      `Port ${port} (${name}) is in use: stop the program that holds it.`,
    );
  }
}
runManagementCommand(['prepare_database']);

const children = [
  startUvicorn(['--factory', 'dev.fakes:create_app'], PORTS.fakes, {
    FAKES_STATE_FILE: path.join(ROOT_DIRECTORY, '.dev-state/google.json'),
  }),
  startUvicorn(
    ['formfern.asgi:application', '--reload', '--reload-dir=formfern'],
    PORTS.server,
    {},
  ),
  startNodeTool(
    'react-native',
    ['start', '--host=127.0.0.1', `--port=${PORTS.metro}`, '--no-interactive'],
    {},
  ),
  startVite([], {}),
];

waitForPorts(Object.values(PORTS)).then(() => {
  console.log('\nFormfern is running. Press Ctrl-C to stop.');
  for (const [name, port] of Object.entries(PORTS)) {
    console.log(`  ${name.padEnd(8)} ${buildLoopbackUrl(port)}`);
  }
}, console.error);

const exitCode = await Promise.race([
  ...['SIGINT', 'SIGTERM'].map(signal => once(process, signal).then(() => 0)),
  ...children.map(child => once(child, 'exit').then(() => 1)),
]);
await stopProcesses(children);
process.exit(exitCode);
