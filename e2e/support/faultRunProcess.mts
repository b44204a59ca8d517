// Playwright's loader cannot import the app's modules, so the fault run has a tsx process.
import { deliverWithFaults } from '../../benchmarks/delivery/faultRun.mts';
import { SEED } from '../../benchmarks/support/conditions.mts';

const submissionCount = Number(process.argv[2]);
console.log(JSON.stringify(await deliverWithFaults(submissionCount, SEED)));
