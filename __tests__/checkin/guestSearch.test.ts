import { AttendanceIndex } from '../../src/checkin/AttendanceIndex';
import { buildGuests } from '../../src/checkin/guests';
import { searchGuests } from '../../src/checkin/guestSearch';
import { getGuestName } from '../../src/checkin/guestText';
import { buildRsvp, RSVP_FIELDS, RSVP_SETUP } from '../support/checkInEvent';

const RESPONSES = [
  { answers: buildRsvp('Søren O’Brien') },
  { answers: buildRsvp('') },
  { answers: buildRsvp(''), email: 'kofi@example.com' },
  { answers: buildRsvp('ian Walker') },
  { answers: buildRsvp(' André\u00a0 Lemaire', { diet: 'Vegetarian' }) },
  { answers: buildRsvp('Élodie Roux') },
  { answers: buildRsvp('Hiro Sato', { coming: 'No' }) },
].map((response, index) => ({ responseId: `response-${index}`, ...response }));

function searchNames(query) {
  const guests = buildGuests(RESPONSES, RSVP_SETUP, RSVP_FIELDS);
  const attendance = new AttendanceIndex(guests, [], []).getAttendance();
  return searchGuests(attendance, query).map(getGuestName);
}

test('lists expected guests by name without regard to case or accents, unnamed ones last', () => {
  expect(searchNames(' ')).toEqual([
    'André Lemaire',
    'Élodie Roux',
    'ian Walker',
    'kofi@example.com',
    'Søren O’Brien',
    'Unnamed guest',
  ]);
});

test.each([
  ['ANDRE', 'André Lemaire'],
  ['andre\u0301 ', 'André Lemaire'],
  ['Lemaire, André', 'André Lemaire'],
  ["soren o'brien", 'Søren O’Brien'],
  ['obrien', 'Søren O’Brien'],
  ['Elodie-Roux', 'Élodie Roux'],
  ['A. Lemaire', 'André Lemaire'],
])('finds %j as %j', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test('puts a match in the name before a match in a detail', () => {
  expect(searchNames('ian')).toEqual(['ian Walker', 'André Lemaire']);
});

test('puts the start of a name before a match inside another', () => {
  expect(searchNames('r')[0]).toBe('Élodie Roux');
});

test('finds a guest who said that they are not coming', () => {
  expect(searchNames('hiro')).toEqual(['Hiro Sato']);
});
