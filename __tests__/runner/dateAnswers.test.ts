import {
  formatPickedDate,
  formatPickedTime,
  getPickerDate,
  getPickerTime,
} from '../../src/runner/dateAnswers';
import { setTimeZone } from '../support/timeZone';

// In Los Angeles, this day has no 02:30.
const NOW = new Date('2027-03-14T20:00:00Z');

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s',
  timeZone => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([
      ['2026-03-01', true],
      ['1986-12-31', true],
      ['02-29', false],
      ['01-01', false],
    ])(
      'the date %s survives a round trip through the picker',
      (date, hasYear) => {
        expect(formatPickedDate(getPickerDate(date, NOW), hasYear)).toBe(date);
      },
    );

    test.each(['00:00', '02:30', '23:59'])(
      'the time %s survives a round trip through the picker',
      time => {
        expect(formatPickedTime(getPickerTime(time, NOW))).toBe(time);
      },
    );
  },
);
