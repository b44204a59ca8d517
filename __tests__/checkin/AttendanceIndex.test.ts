import fc from 'fast-check';
import { AttendanceIndex } from '../../src/checkin/AttendanceIndex';
import { mergeCheckIns } from '../../src/checkin/checkIn';
import { buildCheckIn, GUESTS } from '../support/guestBuilders';

const SEED = 7;

test('a check-in of an expected guest does not copy the list', () => {
  const index = new AttendanceIndex(GUESTS, [], []);
  const { expectedGuests } = index.getAttendance();

  index.applyCheckIns([buildCheckIn('bao')]);

  expect(index.getAttendance().expectedGuests).toBe(expectedGuests);
});

test('a check-in keeps the arrival of another guest', () => {
  const index = new AttendanceIndex(GUESTS, [], [buildCheckIn('amara')]);
  const [amara] = GUESTS;
  const arrival = index.getAttendance().getArrival(amara);

  index.applyCheckIns([buildCheckIn('bao')]);

  expect(arrival.checkIns).toHaveLength(1);
  expect(index.getAttendance().getArrival(amara)).toBe(arrival);
});

test('the arrivals and the head count follow any sequence of check-ins and undos', () => {
  const guestIds = GUESTS.map(guest => guest.guestId);
  const changeArbitrary = fc
    .tuple(fc.constantFrom(...guestIds, 'deleted'), fc.nat(1), fc.boolean())
    .map(fields => buildCheckIn(...fields));

  fc.assert(
    fc.property(fc.array(changeArbitrary), changes => {
      const checkInsById = new Map();
      const index = new AttendanceIndex(GUESTS, [], []);
      changes.forEach(change =>
        index.applyCheckIns(mergeCheckIns(checkInsById, [change])),
      );

      const arrivedIds = guestIds.filter(id =>
        [...checkInsById.values()].some(
          row => row.guestId === id && !row.isUndone,
        ),
      );
      const { expectedGuests, getArrival, arrivedCount } =
        index.getAttendance();
      expect(
        expectedGuests.filter(getArrival).map(guest => guest.guestId),
      ).toEqual(arrivedIds);
      expect(arrivedCount).toBe(arrivedIds.length);
      expect(expectedGuests).toHaveLength(arrivedIds.includes('hiro') ? 3 : 2);
    }),
    { seed: SEED },
  );
});
