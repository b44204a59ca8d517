import { extractMatch, hasMatch } from './matching';
import { POINT_WORDS, TRUE_FALSE_PAIRS } from './vocabulary';

// A value that Google refuses (a fraction, or above 1,000) does not match, and stays in the text.
const POINT_VALUE = '(1000|\\d{1,3})';
const POINTS = `${POINT_VALUE} ?(?:${POINT_WORDS})`;
const POINTS_ANNOTATION = new RegExp(
  [
    ` ?[([] ?${POINTS} ?[)\\]]`,
    `(?:^| - |(?<=[.?!]) )${POINTS}$`,
    `(?:^| )(?:${POINT_WORDS}): ?${POINT_VALUE}$`,
    `(?<=[.?!_]) \\[${POINT_VALUE}\\]$`,
  ].join('|'),
  'i',
);
const POINTS_PER_QUESTION = new RegExp(
  `(?<![\\d.,])${POINTS} (?:each|per question)|each (?:question )?is worth ${POINTS}`,
  'i',
);

/** Word pastes a Wingdings tick as U+F0FC. */
export const CORRECT_MARK = '(?:[*✓✔✅☑☒\\uf0fc]\\ufe0f?|\\[[x✓✔]\\])';
const LEADING_MARK = new RegExp(`^${CORRECT_MARK}`, 'i');
const TRAILING_MARK = new RegExp(
  `(?:\\*\\*| ?${CORRECT_MARK}| √|\\([*✓✔]\\)|[([]correct(?: answer)?[)\\]]|(?:<-{1,2}|←| -) ?correct(?: answer)?){1,2}$`,
  'i',
);

// A closing quote, a bracketed note or the asterisk of a required question can follow.
const CLOSING_TEXT = `["'”’»]?(?: ?[([][^()[\\]]{0,40}[)\\]])?(?: ?\\*)?$`;
const MAX_ENDING_LENGTH = 50;
const PROMPT_END = new RegExp(`[?:]${CLOSING_TEXT}`);
const SENTENCE_END = new RegExp(
  `[?:.!…=_]${CLOSING_TEXT}|${POINTS}[)\\]]$`,
  'i',
);

const TRUE_FALSE_PATTERNS = TRUE_FALSE_PAIRS.map(pair => ({
  pair,
  pattern: new RegExp(
    `${pair[0]}(?: ?[/|-] ?| (?:or|o|ou|oder|или) | )${pair[1]}`,
    'i',
  ),
}));
const TRUE_FALSE_INITIALS =
  /(?:^|[ ([])t(?: ?\/ ?| or )f(?:$|[ :.?)\]])|^t f\b/i;
const YES_NO_END = /\b(?:yes ?\/ ?no|y\/n)\)?$/i;
const TRUE_FALSE_WORD = new RegExp(
  `^(?:${TRUE_FALSE_PAIRS.flat().join('|')})\\.?$`,
  'i',
);

/** Separates an annotation such as "(2 pts)" or "[3 marks]" from `text`. */
export function extractPoints(text: string): {
  text: string;
  points: number | null;
} {
  const match = extractMatch(text, POINTS_ANNOTATION);
  return match
    ? { text: match.remainder, points: Number(match.groups.join('')) }
    : { text, points: null };
}

/** Reads "2 points each" from a heading or an instruction. */
export function findPointsPerQuestion(text: string): number | null {
  const match = extractMatch(text, POINTS_PER_QUESTION);
  return match && Number(match.groups.join(''));
}

export function removeCorrectMark(text: string): string {
  const head = extractMatch(text, TRAILING_MARK)?.remainder ?? text;
  const value = extractMatch(head, LEADING_MARK)?.remainder ?? head;
  // An option that consists of a mark, such as the operator "*", is not marked.
  return value || text;
}

/** Returns the two options that a text such as "True or false", "(T/F)" or "Yes / No" asks for. */
export function findTrueFalseOptions(text: string): readonly string[] | null {
  if (YES_NO_END.test(text)) {
    return ['Yes', 'No'];
  }
  if (hasMatch(text, TRUE_FALSE_INITIALS)) {
    return TRUE_FALSE_PAIRS[0];
  }
  return (
    TRUE_FALSE_PATTERNS.find(({ pattern }) => pattern.test(text))?.pair ?? null
  );
}

export function isTrueFalseWord(text: string): boolean {
  return TRUE_FALSE_WORD.test(text);
}

/** Whether `text` ends with a question mark or a colon. */
export function isPrompt(text: string): boolean {
  return hasMatch(text.slice(-MAX_ENDING_LENGTH), PROMPT_END);
}

export function isCompleteSentence(text: string): boolean {
  return hasMatch(text.slice(-MAX_ENDING_LENGTH), SENTENCE_END);
}
