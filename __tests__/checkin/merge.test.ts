import fc from 'fast-check';
import { mergeCheckIns } from '../../src/checkin/checkIn';
import { CheckInStore } from '../../src/checkin/CheckInStore';
import {
  CHECK_IN_ROUTE,
  FakeEventServer,
  FORM_ID,
} from '../support/checkInEvent';
import { createTestContext } from '../support/startServices';

const SEED = 7;

const changeArbitrary = fc.record(
  {
    checkInId: fc.constantFrom('a', 'b', 'c'),
    isUndone: fc.boolean(),
    responseId: fc.constantFrom('', 'response-0'),
  },
  { noNullPrototype: true },
);

function mergeChanges(changes) {
  const checkInsById = new Map();
  mergeCheckIns(checkInsById, changes);
  return checkInsById;
}

test('merging gives the same result in any order and with repeats', () => {
  const orderings = fc.array(changeArbitrary).chain(changes =>
    fc.tuple(
      fc.constant(changes),
      fc.shuffledSubarray([...changes, ...changes], {
        minLength: 2 * changes.length,
      }),
    ),
  );

  fc.assert(
    fc.property(orderings, ([changes, reordered]) => {
      expect(mergeChanges(reordered)).toEqual(mergeChanges(changes));
    }),
    { seed: SEED },
  );
});

/** A phone that syncs only when told to. `activeIds` models the check-ins that nobody undid. */
class SimulatedPhone {
  store;

  constructor(
    private readonly context,
    private readonly server,
    private readonly activeIds,
  ) {}

  async restartApp() {
    this.store = new CheckInStore(FORM_ID, this.context, jest.fn());
    await this.store.loadFromStorage();
  }

  async checkInGuest(guestId) {
    this.activeIds.add((await this.store.checkInGuest(guestId)).checkInId);
  }

  async undoCheckIns(guestId) {
    const checkIns = this.listActiveCheckIns().filter(
      row => row.guestId === guestId,
    );
    await this.store.undoCheckIns(checkIns);
    checkIns.forEach(({ checkInId }) => this.activeIds.delete(checkInId));
  }

  syncCheckIns() {
    return this.store.syncCheckIns();
  }

  async syncWithLostReply() {
    const dropReply = request => {
      this.server.handleSync(request);
      throw new TypeError('Network request failed');
    };
    this.context.platform.api.setHandler(CHECK_IN_ROUTE, dropReply, {
      count: 1,
    });
    await expect(this.store.syncCheckIns()).rejects.toThrow('network_error');
  }

  listActiveCheckIns() {
    return this.store.listCheckIns().filter(row => !row.isUndone);
  }
}

const PHONE_COUNT = 3;
const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  action: fc.constantFrom(
    'checkInGuest',
    'undoCheckIns',
    'syncCheckIns',
    'syncWithLostReply',
    'restartApp',
  ),
  guestId: fc.constantFrom('response-0', 'response-1'),
  clockMs: fc.nat(),
});

async function createPhones(activeIds) {
  const server = new FakeEventServer();
  const phones = [];
  while (phones.length < PHONE_COUNT) {
    const context = await createTestContext(await server.createPlatform());
    phones.push(new SimulatedPhone(context, server, activeIds));
    await phones.at(-1).restartApp();
  }
  return phones;
}

test('every phone ends with exactly the check-ins that nobody undid', async () => {
  jest.useFakeTimers();
  const stepsArbitrary = fc.array(stepArbitrary, {
    minLength: 10,
    maxLength: 40,
  });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const expectedIds = new Set();
      const phones = await createPhones(expectedIds);
      for (const { phoneIndex, action, guestId, clockMs } of steps) {
        jest.setSystemTime(clockMs);
        await phones[phoneIndex][action](guestId);
      }
      for (const phone of [...phones, ...phones]) {
        await phone.syncCheckIns();
      }

      for (const phone of phones) {
        await phone.restartApp();
        const ids = phone.listActiveCheckIns().map(row => row.checkInId);
        expect(new Set(ids)).toEqual(expectedIds);
        expect(phone.store.getState().unsentChanges).toEqual([]);
      }
    }),
    { seed: SEED, numRuns: 60 },
  );
});
