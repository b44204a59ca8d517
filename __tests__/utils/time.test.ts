import { formatRelativeTime } from '../../src/utils/time';

const NOW_MS = new Date('2027-01-09T12:00').getTime();

test.each([
  ['2027-01-09T11:59:30', 'Just now'],
  ['2027-01-09T11:55', '5 min ago'],
  ['2027-01-09T08:00', 'Today'],
  ['2027-01-08T23:00', 'Yesterday'],
  ['2027-01-04T12:00', 'Monday'],
  ['2027-01-02T12:00', '2 Jan'],
  ['2026-12-18T12:00', '18 Dec'],
  ['2026-06-18T12:00', '18 Jun 2026'],
])('formats %s as %j', (time, expected) => {
  expect(formatRelativeTime(time, NOW_MS)).toBe(expected);
});
