import { runManagementCommand } from './processes.mts';

runManagementCommand(process.argv.slice(2));
