import { coalesceCalls } from '../../src/utils/coalesceCalls';
import { createDeferred } from '../support/deferred';

test('the calls during one run share the next', async () => {
  const firstRun = createDeferred();
  const task = jest
    .fn()
    .mockReturnValueOnce(firstRun.promise)
    .mockResolvedValueOnce('second');
  const requestRun = coalesceCalls(task);
  const firstCall = requestRun();
  await new Promise(resolve => setImmediate(resolve));

  const calls = [firstCall, requestRun(), requestRun()];
  firstRun.resolve('first');

  expect(await Promise.all(calls)).toEqual(['first', 'second', 'second']);
});
