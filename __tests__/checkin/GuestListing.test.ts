import { AttendanceIndex } from '../../src/checkin/AttendanceIndex';
import { GuestListing } from '../../src/checkin/GuestListing';
import { buildCheckIn, GUESTS } from '../support/guestBuilders';

const AMARA_CHECK_IN = buildCheckIn('amara');
const AMARA_UNDO = { ...AMARA_CHECK_IN, isUndone: true };

/** Lists the guests with Amara arrived, and again after `change`. */
function listAroundChange(filter, change) {
  const index = new AttendanceIndex(GUESTS, [], [AMARA_CHECK_IN]);
  const listing = new GuestListing('', filter);
  const before = listing.listGuests(index.getAttendance()).visibleGuests;
  index.applyCheckIns([change]);
  const after = listing.listGuests(index.getAttendance()).visibleGuests;
  return { before, after };
}

test.each(['all', 'notArrived'])(
  'a check-in keeps the same list under %s',
  filter => {
    const { before, after } = listAroundChange(filter, buildCheckIn('bao'));

    expect(after).toBe(before);
  },
);

test.each([
  [
    'all',
    'an unexpected guest',
    buildCheckIn('hiro'),
    ['amara', 'bao', 'hiro'],
  ],
  ['arrived', 'a check-in', buildCheckIn('bao'), ['amara', 'bao']],
  ['arrived', 'an undo', AMARA_UNDO, []],
  ['notArrived', 'an undo', AMARA_UNDO, ['amara', 'bao']],
])('the list under %s changes after %s', (filter, _name, change, expected) => {
  const { after } = listAroundChange(filter, change);

  expect(after.map(guest => guest.guestId)).toEqual(expected);
});
