import { expect, test } from '@playwright/test';
import { FAULT_TYPES } from '../benchmarks/delivery/FaultInjector.mts';
import { deliverWithFaults } from '../benchmarks/delivery/faultRun.mts';
import { SEED } from '../benchmarks/support/conditions.mts';

test('50 submissions reach Google exactly once through every type of fault', async () => {
  // The run starts a stack of its own, because it kills the server.
  test.slow();

  const result = await deliverWithFaults(50, SEED);

  expect(new Set(result.metFaults)).toEqual(new Set(FAULT_TYPES));
  expect(result).toMatchObject({
    recordedCount: 50,
    lostCount: 0,
    doubledCount: 0,
    retainedCount: 0,
  });
});
