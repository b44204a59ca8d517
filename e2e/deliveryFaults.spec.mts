import { expect, test } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { FAULT_TYPES } from '../benchmarks/delivery/FaultInjector.mts';

/** The run starts a stack of its own, because it kills the server. */
async function deliverWithFaults(submissionCount: number) {
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'e2e/support/faultRunProcess.mts',
    String(submissionCount),
  ]);
  return JSON.parse(stdout.trim().split('\n').at(-1));
}

test('50 submissions reach Google exactly once through every type of fault', async () => {
  test.slow();

  const result = await deliverWithFaults(50);

  expect(new Set(result.metFaults)).toEqual(new Set(FAULT_TYPES));
  expect(result).toMatchObject({
    recordedCount: 50,
    lostCount: 0,
    doubledCount: 0,
    retainedCount: 0,
  });
});
