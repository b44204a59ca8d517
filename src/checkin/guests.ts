import type { AnswerField } from '../responses/answerFields';
import { formatAnswer } from '../responses/answerText';
import type { FormResponse } from '../responses/types';
import { normalizeSearchText } from '../utils/text';
import { isComing, listDetailFields, type GuestListSetup } from './setup';

/** A response, or the answers of a walk-in with its guest id as `responseId`. */
export type GuestAnswers = Pick<
  FormResponse,
  'responseId' | 'answers' | 'email'
>;

export interface Guest {
  /** The id to check in: a response id, or the `localId` of a walk-in's first submission. */
  guestId: string;
  /** Empty when the guest gave neither a name nor an email address. */
  name: string;
  email: string;
  /** One for each of `listDetailFields`, empty where it was skipped. */
  details: readonly string[];
  /** The guest said so before the event, which a walk-in did not. */
  isComing: boolean;
  isWalkIn: boolean;
  /** Normalized here once, so that neither a keystroke nor a sort has to. */
  normalizedName: string;
  searchText: string;
}

/** Also drops apostrophes, because O’Brien is as often typed OBrien. */
export function normalizeGuestText(text: string): string {
  return normalizeSearchText(text).replace(/'/g, '');
}

/** Returns one guest for each of `rows`, sorted by name. */
export function buildGuests(
  rows: readonly GuestAnswers[],
  setup: GuestListSetup,
  fields: readonly AnswerField[],
): Guest[] {
  const nameField = fields.find(
    field => field.questionId === setup.nameQuestionId,
  );
  const detailFields = listDetailFields(setup, fields);
  const namedRows = rows.map(row => {
    const name =
      (nameField && getAnswerText(row, nameField)) || row.email || '';
    return {
      row,
      name,
      guestId: row.responseId,
      isWalkIn: false,
      normalizedName: normalizeGuestText(name),
    };
  });
  // Sorting first allocates the guests in the order that a search reads them, which is faster.
  return namedRows
    .sort(compareGuests)
    .map(({ row, name, guestId, isWalkIn, normalizedName }) => {
      const { email = '', answers } = row;
      const details = detailFields.map(field => getAnswerText(row, field));
      const detailText = normalizeGuestText([...details, email].join(' '));
      return {
        guestId,
        name,
        email,
        details,
        isComing: isComing(answers, setup),
        isWalkIn,
        normalizedName,
        searchText: [normalizedName, detailText].join(' '),
      };
    });
}

function getAnswerText({ answers }: GuestAnswers, field: AnswerField): string {
  const text = formatAnswer(field, answers[field.questionId] ?? []);
  return text.replace(/\s+/g, ' ').trim();
}

/** A walk-in from another phone has no name here until its response arrives. */
export function createUnnamedGuest(guestId: string): Guest {
  return {
    guestId,
    name: '',
    email: '',
    details: [],
    isComing: false,
    isWalkIn: true,
    normalizedName: '',
    searchText: '',
  };
}

type SortKey = Pick<Guest, 'normalizedName' | 'isWalkIn' | 'guestId'>;

/** Unnamed guests come last, and walk-ins after RSVPs of their name. Every phone gets one order. */
export function compareGuests(left: SortKey, right: SortKey): number {
  if (left.normalizedName === right.normalizedName) {
    const idOrder = left.guestId < right.guestId ? -1 : 1;
    return Number(left.isWalkIn) - Number(right.isWalkIn) || idOrder;
  }
  if (!left.normalizedName || !right.normalizedName) {
    return left.normalizedName ? -1 : 1;
  }
  return left.normalizedName < right.normalizedName ? -1 : 1;
}
