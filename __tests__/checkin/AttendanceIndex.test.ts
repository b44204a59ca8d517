import fc from 'fast-check';
import { hasArrived } from '../../src/checkin/attendance';
import { AttendanceIndex } from '../../src/checkin/AttendanceIndex';
import { mergeCheckIns } from '../../src/checkin/checkIn';
import { buildGuests } from '../../src/checkin/guests';
import { buildRsvp, RSVP_FIELDS, RSVP_SETUP } from '../support/checkInEvent';

const SEED = 7;
const GUESTS = buildGuests(
  [
    { responseId: 'amara', answers: buildRsvp('Amara') },
    { responseId: 'bao', answers: buildRsvp('Bao') },
    { responseId: 'hiro', answers: buildRsvp('Hiro', { coming: 'No' }) },
  ],
  RSVP_SETUP,
  RSVP_FIELDS,
);

function buildCheckIn(guestId, tapIndex = 0, isUndone = false) {
  return {
    checkInId: `${guestId}-${tapIndex}`,
    guestId,
    checkedInAtMs: tapIndex,
    isUndone,
    isWalkIn: false,
    responseId: '',
  };
}

test('a check-in replaces only the row of its guest', () => {
  const index = new AttendanceIndex(GUESTS, [], []);
  const previousRows = index.getAttendance().listRows();

  index.applyCheckIns([buildCheckIn('bao')]);

  const rows = index.getAttendance().listRows();
  expect(rows.map(row => previousRows.indexOf(row))).toEqual([0, -1, 2]);
});

test('the rows and the head count follow any sequence of check-ins and undos', () => {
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
      const { listRows, arrivedCount, expectedCount } = index.getAttendance();
      expect(
        listRows()
          .filter(hasArrived)
          .map(row => row.guestId),
      ).toEqual(arrivedIds);
      expect(arrivedCount).toBe(arrivedIds.length);
      expect(expectedCount).toBe(arrivedIds.includes('hiro') ? 3 : 2);
    }),
    { seed: SEED },
  );
});
