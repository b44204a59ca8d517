import {
  CORRECT_MARK,
  extractPoints,
  isTrueFalseWord,
  removeCorrectMark,
} from './annotations';
import type { Line } from './lines';
import { extractMatch, hasMatch } from './matching';
import {
  ANSWER_WORDS,
  EXPLANATION_WORDS,
  OPTION_ALPHABETS,
  QUESTION_WORDS,
  SECTION_WORDS,
} from './vocabulary';

/** A line, classified by how it starts. Its neighbors decide what it means. */
export interface Token extends Line {
  kind:
    | 'numbered'
    | 'lettered'
    | 'bulleted'
    | 'answer'
    | 'explanation'
    | 'points'
    | 'section'
    | 'text';
  /** The text after the marker. */
  content: string;
  /** The position that the marker states: 1 for "1." and for "a)". */
  ordinal: number | null;
  /** What the markers of one list share, such as "a)" or "•". */
  markerStyle: string;
  /** A correct-answer mark precedes the marker, as in "*b) Paris". */
  hasLeadingMark: boolean;
}

type TokenFields = Pick<Token, 'kind' | 'content'> & Partial<Token>;

const ORDINALS_BY_LABEL = new Map(
  OPTION_ALPHABETS.flatMap(labels =>
    labels.map((label, index) => [label, index + 1] as const),
  ),
);
const LATIN_I_ORDINAL = 9;

const SINGLE_LABELS = OPTION_ALPHABETS.flat().filter(
  label => label.length === 1,
);
export const LABEL = `(?:iv|v?i{1,3}|[${SINGLE_LABELS.join('')}])`;
/** Captures the mark, the opening bracket, the label and the delimiter. It skips "e.g." and "A.D.". */
export const LETTER_MARKER = `(${CORRECT_MARK} ?)?([([]?)(${LABEL})(\\.?\\)|\\]|\\.(?![a-z]\\.)|:| ?-(?= )|(?<=[①-⑧]))`;

// Word pastes its Symbol and Wingdings bullets as private-use characters, "o" and "§".
const BULLET =
  '[•◦▪▫■□●○◯⚪‣⁃·➢➤►❏☐\\uf0a0-\\uf0fb]|\\[ ?\\]|\\( ?\\)|[-*o§](?= )|-(?=[^\\d\\s.]{2})';

const LETTERED_LINE = new RegExp(`^(?:[-•○☐] )?${LETTER_MARKER}`, 'i');
const BULLETED_LINE = new RegExp(
  `^(?:- (?=\\[))?(?:(${BULLET})|(${CORRECT_MARK}|\\[X\\]))`,
);
const NUMBERED_LINE = new RegExp(
  `^(?:_{2,5} ?)?(?:(?:${QUESTION_WORDS})(?:\\.? ?#?(\\d{1,3})(?!\\d)(?: ?[.):-])?|[:.])|` +
    '[(#]?(\\d{1,3})(\\.?\\)| ?[.:](?!\\d)| -(?= [^\\d\\s]{2})|-(?= )))',
  'i',
);
export const ANSWER_LABEL = `(?:${ANSWER_WORDS})(?: is)?(?:\\.? ?[:=]| - )`;
const ANSWER_LINE = new RegExp(
  `^(?:(?:${CORRECT_MARK}|[-•→]) ?)?(?:${ANSWER_LABEL}|ans[.)]|(?:${ANSWER_WORDS})(?: is)? (?=\\(?${LABEL}[.)]?$))`,
  'i',
);
const EXPLANATION_LINE = new RegExp(`^(?:${EXPLANATION_WORDS}) ?:`, 'i');
const SECTION_LINE = new RegExp(
  `^(?:${SECTION_WORDS}) (?:\\d{1,2}|${LABEL}|one|two|three|four|five)(?:$| ?[:.(-][^?]{0,200}$)`,
  'i',
);

export function getLabelOrdinal(label: string): number | null {
  return ORDINALS_BY_LABEL.get(label.toLowerCase()) ?? null;
}

/** Returns the first marker of the list: "(a)" for "(c)", and "A." for "D.". */
export function getLetterStyle(
  bracket: string,
  label: string,
  delimiter: string,
): string {
  return bracket + (label === label.toLowerCase() ? 'a' : 'A') + delimiter;
}

export function tokenizeLine(line: Line): Token {
  return {
    ...line,
    ordinal: null,
    markerStyle: '',
    hasLeadingMark: false,
    ...(parseKeyword(line.text) ??
      parseListMarker(line.text) ?? { kind: 'text', content: line.text }),
  };
}

/** Corrects the tokens whose marker has another meaning beside their neighbors. */
export function disambiguateTokens(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index): Token => {
    const previous = tokens[index - 1];
    const isFirstLetter = token.kind === 'lettered' && token.ordinal === 1;
    // After "h)", "i)" is the ninth letter and not the first Roman numeral.
    if (
      isFirstLetter &&
      previous?.kind === 'lettered' &&
      previous.ordinal === LATIN_I_ORDINAL - 1 &&
      /^\W*i/i.test(token.text)
    ) {
      return { ...token, ordinal: LATIN_I_ORDINAL };
    }
    // "A: Paris" or "True", with no second option, is an answer.
    const isAlone =
      previous?.kind !== token.kind && tokens[index + 1]?.kind !== token.kind;
    const canBeAnswer = isFirstLetter
      ? token.markerStyle.endsWith(':')
      : isTrueFalseWord(token.text);
    return isAlone && canBeAnswer
      ? { ...token, kind: 'answer', ordinal: null }
      : token;
  });
}

function parseKeyword(text: string): TokenFields | null {
  const answer = extractMatch(text, ANSWER_LINE);
  if (answer) {
    return { kind: 'answer', content: answer.remainder };
  }
  const explanation = extractMatch(text, EXPLANATION_LINE);
  if (explanation) {
    return { kind: 'explanation', content: explanation.remainder };
  }
  if (hasMatch(text, SECTION_LINE)) {
    return { kind: 'section', content: text };
  }
  return extractPoints(text).text === ''
    ? { kind: 'points', content: text }
    : null;
}

function parseListMarker(text: string): TokenFields | null {
  const numbered = extractMatch(text, NUMBERED_LINE);
  if (numbered) {
    const [numberAfterWord, plainNumber, delimiter] = numbered.groups;
    return {
      kind: 'numbered',
      content: numbered.remainder,
      ordinal: Number(numberAfterWord || plainNumber) || null,
      markerStyle: delimiter,
    };
  }
  const lettered = extractMatch(text, LETTERED_LINE);
  if (lettered) {
    const [mark, bracket = '', label = '', delimiter = ''] = lettered.groups;
    return {
      kind: 'lettered',
      content: lettered.remainder,
      ordinal: getLabelOrdinal(label),
      markerStyle: getLetterStyle(bracket, label, delimiter),
      hasLeadingMark: mark !== '',
    };
  }
  const bulleted = extractMatch(text, BULLETED_LINE);
  if (bulleted) {
    const [bullet, mark] = bulleted.groups;
    return {
      kind: 'bulleted',
      content: bulleted.remainder,
      markerStyle: bullet,
      hasLeadingMark: mark !== '' || bullet === '*',
    };
  }
  return isTrueFalseWord(removeCorrectMark(text))
    ? { kind: 'bulleted', content: text }
    : null;
}
