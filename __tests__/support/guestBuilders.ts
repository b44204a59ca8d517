import { buildGuests } from '../../src/checkin/guests';
import { buildRsvp, RSVP_FIELDS, RSVP_SETUP } from './checkInEvent';

export const GUESTS = buildGuests(
  [
    { responseId: 'amara', answers: buildRsvp('Amara') },
    { responseId: 'bao', answers: buildRsvp('Bao') },
    { responseId: 'hiro', answers: buildRsvp('Hiro', { coming: 'No' }) },
  ],
  RSVP_SETUP,
  RSVP_FIELDS,
);

export function buildCheckIn(guestId, tapIndex = 0, isUndone = false) {
  return {
    checkInId: `${guestId}-${tapIndex}`,
    guestId,
    checkedInAtMs: tapIndex,
    isUndone,
    isWalkIn: false,
    responseId: '',
  };
}
