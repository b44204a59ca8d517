import * as v from 'valibot';
import { MemoryStorage } from '../../dev/fakes/memoryStorage';
import { createAccountStorage } from '../../src/services/storage/RecordStorage';

const FORMAT = { version: 1, schema: v.string() };

function createStorages() {
  const device = new MemoryStorage();
  return {
    device,
    first: createAccountStorage(device, '1'),
    second: createAccountStorage(device, '12'),
  };
}

test('an account cannot read the record of another', async () => {
  const { first, second } = createStorages();

  await first.writeRecord('note', FORMAT, 'private');

  expect(await second.readRecord('note', FORMAT)).toBeNull();
});

test.each([
  '{"version":1,"val',
  '{"version":2,"value":"a"}',
  '{"version":1,"value":7}',
])('reports %s as unreadable and keeps it', async text => {
  const { device, first } = createStorages();
  device.entries.set('account/1/note', text);

  const { unreadableKeys } = await first.readRecords(['note'], FORMAT);

  expect(unreadableKeys).toEqual(['note']);
  expect(device.entries.get('account/1/note')).toBe(text);
});

test('destroying a scope leaves other accounts intact', async () => {
  const { device, first, second } = createStorages();
  await first.writeRecord('note', FORMAT, 'a');
  await second.writeRecord('note', FORMAT, 'b');

  await first.destroyScope();

  expect(await device.getAllKeys()).toEqual(['account/12/note']);
});

test('destroying a scope deletes a record whose write is pending', async () => {
  const { device, first } = createStorages();

  await Promise.all([
    first.writeRecord('note', FORMAT, 'a'),
    first.destroyScope(),
  ]);

  expect(await device.getAllKeys()).toEqual([]);
});

test('a destroyed scope refuses a late write', async () => {
  const { first } = createStorages();
  await first.destroyScope();

  await expect(first.writeRecord('note', FORMAT, 'a')).rejects.toThrow(
    'destroyed',
  );
});

test('a failed write does not block the next one', async () => {
  const { device, first } = createStorages();
  device.isFull = true;
  await expect(first.writeRecord('note', FORMAT, 'a')).rejects.toThrow('full');
  device.isFull = false;

  await first.writeRecord('note', FORMAT, 'b');

  expect(await first.readRecord('note', FORMAT)).toBe('b');
});
