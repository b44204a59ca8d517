import { isCompleteSentence, isPrompt } from './annotations';
import { tokenizeLine, type Token } from './tokens';

const MIN_WRAP_WIDTH = 25;
const MAX_WORD_LENGTH = 15;
// In a proportional font, full lines differ in their number of characters.
const FULL_LINE_RATIO = 0.9;

const UNFINISHED_PHRASE =
  /(?:,|\S-| (?:the|an|of|to|in|on|for|from|with|by|and|or|that))$/i;
const QUESTION_START = /^(?:What|Which|Who|When|Where|Why|How)\b/;
const ENDS_WITHOUT_SPACE = /(?:\S-|[\u3000-\u30ff\u4e00-\u9fff\uff00-\uff60])$/;

/** Joins the lines that a PDF or an email broke at the page margin. */
export function joinWrappedLines(tokens: readonly Token[]): Token[] {
  const wrapWidth = estimateWrapWidth(tokens);
  const paragraphs: [Token, ...Token[]][] = [];
  let questionNumber = 0;
  tokens.forEach((token, index) => {
    const paragraph = paragraphs.at(-1);
    const previous = tokens[index - 1];
    const isContinuation =
      paragraph &&
      previous &&
      (token.kind === 'text'
        ? completesMarker(previous, token) ||
          continuesSentence(paragraph[0], previous, token) ||
          (!token.followsBlankLine && exceedsWidth(previous, token, wrapWidth))
        : isWrappedNumber(previous, token, questionNumber));
    if (isContinuation) {
      paragraph.push(token);
      return;
    }
    paragraphs.push([token]);
    if (token.kind === 'numbered') {
      questionNumber = token.ordinal ?? 0;
    }
  });
  return paragraphs.map(paragraph =>
    paragraph.length === 1
      ? paragraph[0]
      : tokenizeLine({
          ...paragraph[0],
          text: joinTexts(paragraph.map(token => token.text)),
        }),
  );
}

/** Joins with spaces, except after a hyphen or in a script that has none. */
export function joinTexts(texts: readonly string[]): string {
  return texts
    .map(text => (ENDS_WITHOUT_SPACE.test(text.slice(-2)) ? text : `${text} `))
    .join('')
    .trim();
}

/** Returns Infinity when a full line is more likely to precede a new question than to wrap. */
function estimateWrapWidth(tokens: readonly Token[]): number {
  const canBeWrapped = tokens.some((token, index) => {
    const next = tokens[index + 1];
    return (
      next?.kind === 'text' &&
      (continuesSentence(token, token, next) ||
        (token.kind === 'numbered' &&
          exceedsWidth(token, next, MIN_WRAP_WIDTH)))
    );
  });
  const maxLength = tokens.reduce(
    (length, token) => Math.max(length, token.text.length),
    0,
  );
  return canBeWrapped
    ? Math.max(MIN_WRAP_WIDTH, maxLength * FULL_LINE_RATIO)
    : Infinity;
}

/** A table or a PDF can put "1." or "a)" on a line of its own. */
function completesMarker(previous: Token, next: Token): boolean {
  return (
    previous.content === '' &&
    (previous.kind !== 'answer' || !isPrompt(next.text))
  );
}

/** Whether `next` starts with the number that ends the sentence: "…groups of" above "7. How many…". */
function isWrappedNumber(
  previous: Token,
  next: Token,
  questionNumber: number,
): boolean {
  return (
    next.kind === 'numbered' &&
    ![null, 1, questionNumber + 1].includes(next.ordinal) &&
    UNFINISHED_PHRASE.test(previous.text) &&
    exceedsWidth(previous, next, MIN_WRAP_WIDTH)
  );
}

function continuesSentence(
  first: Token,
  previous: Token,
  next: Token,
): boolean {
  const isCaseContinued =
    startsWithLowerCase(next.text) &&
    (!startsWithLowerCase(first.content) || !isPrompt(next.text));
  return (
    (isCaseContinued || UNFINISHED_PHRASE.test(previous.text)) &&
    exceedsWidth(previous, next, MIN_WRAP_WIDTH)
  );
}

/** Whether `previous` stops mid-sentence, where the next word would not have fitted in `width`. */
function exceedsWidth(previous: Token, next: Token, width: number): boolean {
  const [firstWord = ''] = next.text.slice(0, MAX_WORD_LENGTH).split(' ');
  return (
    previous.text.length + 1 + firstWord.length >= width &&
    previous.kind !== 'section' &&
    !isCompleteSentence(previous.text) &&
    !QUESTION_START.test(next.text)
  );
}

function startsWithLowerCase(text: string): boolean {
  return text.charAt(0) !== text.charAt(0).toUpperCase();
}
