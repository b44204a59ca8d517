import { SerialQueue } from '../../src/utils/SerialQueue';

test('starts a task after the previous one has finished', async () => {
  const queue = new SerialQueue();
  const events = [];

  queue.runTask(async () => {
    await new Promise(resolve => setImmediate(resolve));
    events.push('first finished');
  });
  await queue.runTask(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

test('rejects only the task that fails', async () => {
  const queue = new SerialQueue();

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('scripted error'))),
    queue.runTask(() => Promise.resolve()),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
