import type { AnswerField } from '../responses/answerFields';
import { formatAnswer } from '../responses/answerText';
import type { FormResponse } from '../responses/types';
import { normalizeSearchText } from '../utils/text';
import { isComing, type GuestListSetup } from './setup';

/** A response, or the answers of a walk-in with its guest id as `responseId`. */
export type GuestAnswers = Pick<
  FormResponse,
  'responseId' | 'answers' | 'email'
>;

export interface Guest {
  guestId: string;
  /** Empty when the guest gave neither a name nor an email address. */
  name: string;
  email: string;
  /** One for each detail question, empty where it was skipped. */
  details: readonly string[];
  isComing: boolean;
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
  const { nameQuestionId, detailQuestionIds } = setup;
  const fieldsById = new Map(fields.map(field => [field.questionId, field]));

  function getAnswerText(
    { answers }: GuestAnswers,
    questionId: string,
  ): string {
    const field = fieldsById.get(questionId);
    const text = field ? formatAnswer(field, answers[questionId] ?? []) : '';
    return text.replace(/\s+/g, ' ').trim();
  }

  const namedRows = rows.map(row => {
    const name =
      (nameQuestionId && getAnswerText(row, nameQuestionId)) || row.email || '';
    return {
      row,
      name,
      guestId: row.responseId,
      normalizedName: normalizeGuestText(name),
    };
  });
  // Sorting first allocates the guests in the order that a search reads them, which is faster.
  return namedRows
    .sort(compareGuests)
    .map(({ row, name, guestId, normalizedName }) => {
      const { email = '', answers } = row;
      const details = detailQuestionIds.map(id => getAnswerText(row, id));
      const detailText = normalizeGuestText([...details, email].join(' '));
      return {
        guestId,
        name,
        email,
        details,
        isComing: isComing(answers, setup),
        normalizedName,
        searchText: [normalizedName, detailText].join(' '),
      };
    });
}

/** A walk-in from another phone has no name here until its response arrives. */
export function createUnnamedGuest(guestId: string): Guest {
  return {
    guestId,
    name: '',
    email: '',
    details: [],
    isComing: true,
    normalizedName: '',
    searchText: '',
  };
}

type SortKey = Pick<Guest, 'normalizedName' | 'guestId'>;

/** Unnamed guests come last. The id breaks ties, so that every phone has the same order. */
export function compareGuests(left: SortKey, right: SortKey): number {
  if (left.normalizedName === right.normalizedName) {
    return left.guestId < right.guestId ? -1 : 1;
  }
  if (!left.normalizedName || !right.normalizedName) {
    return left.normalizedName ? -1 : 1;
  }
  return left.normalizedName < right.normalizedName ? -1 : 1;
}
