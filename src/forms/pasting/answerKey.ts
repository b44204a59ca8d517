import { isPrompt } from './annotations';
import { extractMatch, foldToAscii, hasMatch } from './matching';
import { LABEL, tokenizeLine, type Token } from './tokens';
import { ANSWER_KEY_WORDS, QUESTION_WORDS } from './vocabulary';

const KEY_HEADING = new RegExp(
  `^(?:([^?]{1,80}) answer key|${ANSWER_KEY_WORDS})(?: ?\\([^()]{0,40}\\))?(?: ?[:-]|$| (?=1\\D))`,
  'i',
);
const ENTRY_NUMBER = new RegExp(
  `(?:^|[,;] ?| )(?:(?:${QUESTION_WORDS}) ?)?(\\d{1,3})( ?(?:[):=-]|\\.(?!\\d))| |(?=${LABEL}(?:$|[ ,;])))`,
  'gi',
);
const LABEL_OR_TRUTH_VALUE = `\\(?(?:${LABEL}|t|true|false)[.)]?`;
const LABELS_ONLY = new RegExp(
  `^${LABEL_OR_TRUTH_VALUE}(?:(?:[,;] ?| )${LABEL_OR_TRUTH_VALUE})*$`,
  'i',
);

const MAX_LABEL_LIST_LENGTH = 20;

interface Separation {
  bodyTokens: Token[];
  /** Answer tokens, each with the number of its question as `ordinal`. */
  keyEntries: Token[];
  unparsedTokens: Token[];
}

/** Separates the answer keys, at the end of the text or of a section, from the questions. */
export function separateAnswerKey(tokens: readonly Token[]): Separation {
  const bodyTokens: Token[] = [];
  const keyEntries: Token[] = [];
  const unparsedTokens: Token[] = [];
  const untitledKeyIndex = findUntitledKeyIndex(tokens);
  let hasQuestions = false;
  let isInKey = false;

  tokens.forEach((token, index) => {
    const heading = hasQuestions && parseKeyHeading(tokens, token, index);
    if (heading) {
      isInKey = true;
      heading.entries.forEach(entry => keyEntries.push(entry));
      if (heading.hasOtherText) {
        unparsedTokens.push(token);
      }
      return;
    }
    isInKey ||= index === untitledKeyIndex;
    if (isInKey && isKeyLine(tokens, index)) {
      parseKeyLine(token).forEach(entry => keyEntries.push(entry));
    } else if (isInKey && !resumesQuestions(tokens, index)) {
      unparsedTokens.push(token);
    } else {
      isInKey = false;
      hasQuestions ||= token.kind !== 'text' || isPrompt(token.text);
      bodyTokens.push(token);
    }
  });

  return {
    bodyTokens,
    keyEntries: keyEntries.map((entry, index) => ({
      ...entry,
      ordinal: entry.ordinal ?? index + 1,
    })),
    unparsedTokens,
  };
}

/** Reads "Answer key" above a key, or "Key: 1-B, 2-C". */
function parseKeyHeading(
  tokens: readonly Token[],
  token: Token,
  index: number,
): { entries: Token[]; hasOtherText: boolean } | null {
  const match = extractMatch(token.text, KEY_HEADING);
  if (!match) {
    return null;
  }
  const entries = parseKeyLine({ ...token, text: match.remainder });
  const keyIndex = index + (tokens[index + 1]?.kind === 'section' ? 2 : 1);
  // "Answers: A, C" and "Answers: 1, 3" belong to the question above them.
  const hasEntries =
    token.kind === 'answer' ? isNumberedList(entries) : entries.length > 0;
  return hasEntries || (match.remainder === '' && isKeyLine(tokens, keyIndex))
    ? { entries, hasOtherText: match.groups[0] !== '' }
    : null;
}

function isNumberedList(entries: readonly Token[]): boolean {
  const [first] = entries;
  return (
    first?.ordinal === 1 &&
    (entries.length > 1 || hasMatch(first.content, LABELS_ONLY))
  );
}

function isQuestionLine(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    hasMatch(tokens[index]?.text ?? '', /\?$/) ||
    (next?.kind === 'lettered' && next.ordinal === 1 && next.content !== '')
  );
}

function resumesQuestions(tokens: readonly Token[], index: number): boolean {
  return isQuestionLine(tokens, index) || isQuestionLine(tokens, index + 1);
}

function isKeyLine(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  return (
    token !== undefined &&
    parseKeyLine(token).length > 0 &&
    !isQuestionLine(tokens, index)
  );
}

/** Finds closing lines such as "1. B" that have no heading, after lettered options. */
function findUntitledKeyIndex(tokens: readonly Token[]): number | null {
  if (!tokens.some(token => token.kind === 'lettered')) {
    return null;
  }
  for (const [index, token] of [...tokens.entries()].reverse()) {
    const entries = parseKeyLine(token);
    const hasOnlyLabels = entries.every(entry =>
      hasMatch(entry.content, LABELS_ONLY),
    );
    if (entries.length === 0 || !hasOnlyLabels) {
      return null;
    }
    if (entries[0]?.ordinal === 1) {
      return index;
    }
  }
  return null;
}

/** Reads "1. B", "1-B, 2-C", "3) Paris", or the unnumbered "B, C, A". */
function parseKeyLine(token: Token): Token[] {
  const { text } = token;
  const foldedText = foldToAscii(text);
  if (LABELS_ONLY.test(foldedText)) {
    return foldedText.split(/[,; ]+/).map(label => ({
      ...token,
      kind: 'answer',
      text: label,
      content: label,
      ordinal: null,
    }));
  }
  const numbers = findEntryNumbers(foldedText);
  return numbers.map(({ ordinal, startOffset, endOffset }, index) => {
    const nextOffset = numbers[index + 1]?.startOffset;
    const answerText = text.slice(endOffset, nextOffset).trim();
    const answer = tokenizeLine({ ...token, text: answerText });
    return {
      ...token,
      kind: 'answer',
      text: text.slice(startOffset, nextOffset).replace(/^[,; ]+/, ''),
      content: answer.kind === 'answer' ? answer.content : answerText,
      ordinal,
    };
  });
}

interface EntryNumber {
  ordinal: number;
  startOffset: number;
  endOffset: number;
}

/** Skips the numbers inside an answer, as in "4. About 5 litres". */
function findEntryNumbers(text: string): EntryNumber[] {
  const numbers: EntryNumber[] = [];
  for (const match of text.matchAll(ENTRY_NUMBER)) {
    const ordinal = Number(match[1]);
    const previous = numbers.at(-1);
    const previousAnswer = text.slice(previous?.endOffset, match.index).trim();
    const followsLabels =
      previousAnswer.length <= MAX_LABEL_LIST_LENGTH &&
      LABELS_ONLY.test(previousAnswer);
    const isNextNumber =
      previousAnswer !== '' &&
      match[2] !== ' ' &&
      ordinal - 1 === previous?.ordinal;
    if (previous ? followsLabels || isNextNumber : match.index === 0) {
      const endOffset = match.index + match[0].length;
      numbers.push({ ordinal, startOffset: match.index, endOffset });
    }
  }
  return numbers;
}
