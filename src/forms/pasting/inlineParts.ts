import { isCompleteSentence, isPrompt } from './annotations';
import { foldToAscii } from './matching';
import {
  ANSWER_LABEL,
  getLabelOrdinal,
  getLetterStyle,
  LABEL,
  LETTER_MARKER,
  tokenizeLine,
  type Token,
} from './tokens';

const INLINE_MARKER = new RegExp(`(?<=[ ?:])${LETTER_MARKER}(?= ?\\S)`, 'gi');
// "Choose the correct answer: …" is part of a question, so the label alone is not enough.
const INLINE_ANSWER = new RegExp(
  `(?<=[?._)] )${ANSWER_LABEL}|(?<= )${ANSWER_LABEL} ?(?:${LABEL}|true|false)\\.?$|[([]${ANSWER_LABEL}[^()[\\]]{1,100}[)\\]]$|(?<=\\. )\\((?:true|false)\\)$`,
  'i',
);
const BEFORE_BOX = / (?=[☐□❏○◯☑☒] ?\S)/;
const MIN_OPTION_COUNT_MID_SENTENCE = 3;

/** Moves the answer of "What is 2 + 2? Answer: 4" to its own token. */
export function splitInlineAnswer(token: Token): Token[] {
  const offset = foldToAscii(token.content).search(INLINE_ANSWER);
  if (offset <= 0 || token.kind === 'answer' || token.kind === 'explanation') {
    return [token];
  }
  const answerText = token.content.slice(offset);
  return [
    token.text.slice(0, -answerText.length).trim(),
    /^[([]/.test(foldToAscii(answerText))
      ? answerText.slice(1, -1)
      : answerText,
  ].map(text => tokenizeLine({ ...token, text }));
}

/** Gives each option of "Lunch? ☐ Yes ☐ No" its own token. */
export function splitInlineBoxes(token: Token): Token[] {
  const texts = token.text.split(BEFORE_BOX);
  // In "3 + □ = 7" the box is a blank.
  const isOptionRow =
    texts.length > 1 &&
    (token.kind === 'bulleted' ||
      (texts.length > 2 && isPrompt(texts[0] ?? '')));
  return isOptionRow
    ? texts.map(text => tokenizeLine({ ...token, text }))
    : [token];
}

/** Gives each option its own token, when several share a line or stand in two columns. */
export function splitInlineOptions(tokens: readonly Token[]): Token[] {
  const blocks: Token[][] = [];
  for (const token of tokens) {
    const block = blocks.at(-1);
    if (block && token.kind === 'lettered') {
      block.push(token);
    } else {
      blocks.push([token]);
    }
  }
  return blocks.flatMap(splitBlock);
}

/** `block` is one line and the lettered lines below it. */
function splitBlock(block: Token[]): Token[] {
  const parts = block.map(splitAtMarkers);
  // The "(a -" in the stem "Simplify (a - b)" is not a marker.
  const partsWithWholeStem = [block.slice(0, 1), ...parts.slice(1)];
  return [parts, partsWithWholeStem].find(isOptionList)?.flat() ?? block;
}

/** Splits at each later marker in the first one's style. Labels only rise, unlike in "c) a) and b)". */
function splitAtMarkers(token: Token): Token[] {
  if (token.kind === 'answer' || token.kind === 'explanation') {
    return [token];
  }
  const contentOffset = token.text.length - token.content.length;
  const offsets = [0];
  let previous =
    token.kind === 'lettered'
      ? { ordinal: token.ordinal ?? 0, style: token.markerStyle }
      : null;
  for (const match of foldToAscii(token.content).matchAll(INLINE_MARKER)) {
    const [, mark = '', bracket = '', label = '', delimiter = ''] = match;
    const ordinal = getLabelOrdinal(label) ?? 0;
    const style = getLetterStyle(bracket, label, delimiter);
    const isNextOption = previous
      ? style === previous.style && ordinal > previous.ordinal
      : ordinal === 1;
    if (isNextOption) {
      // In "a) Paris * b) Rome", the detached mark belongs to Paris.
      const markLength = mark.endsWith(' ') ? mark.length : 0;
      offsets.push(contentOffset + match.index + markLength);
      previous = { ordinal, style };
    }
  }
  return offsets.length === 1
    ? [token]
    : offsets.map((offset, index) =>
        tokenizeLine({
          ...token,
          text: token.text
            .slice(offset, offsets[index + 1])
            .replace(/[,;]? $/, ''),
        }),
      );
}

/** `parts` holds the split result of each line of one question. */
function isOptionList(parts: readonly Token[][]): boolean {
  const options = parts.flat().filter(part => part.kind === 'lettered');
  const ordinals = new Set(options.map(option => option.ordinal));
  const hasEveryLabelOnce = options.every((_, index) =>
    ordinals.has(index + 1),
  );
  const [firstPart, secondPart] =
    parts.find(line => line.some(part => part.kind === 'lettered')) ?? [];
  if (!firstPart || options.length < 2 || !hasEveryLabelOnce) {
    return false;
  }
  // Below options that each have a line, the "E." of "D. Robert E. Lee" is an initial.
  if (firstPart.kind === 'lettered') {
    return secondPart !== undefined || firstPart.markerStyle !== 'A.';
  }
  // "Compare (a) mitosis and (b) meiosis" is one sentence.
  return (
    isCompleteSentence(firstPart.text) ||
    options.length >= MIN_OPTION_COUNT_MID_SENTENCE
  );
}
