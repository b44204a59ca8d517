import { isPrompt } from './annotations';
import type { Line } from './lines';
import { getLabelOrdinal, tokenizeLine, type Token } from './tokens';

const MARKDOWN_BOLD = /(^| )\*\*([^* ][^*]*)\*\*/g;
const MARKDOWN_ITALIC_NOTE = /^\*([^* ][^*]*:[^*]*[^* ])\*$/;
const BARE_LETTER = /^([A-H]) (?!-)/i;
// A capital and at least three words follow, unlike in "1 mole of gas" and "1 January 1901".
const BARE_NUMBER = /^(\d{1,3}) [A-Z]\S* \S+ \S/;
const BULLETED_INITIAL = /^([-•○☐]) (\S\..*)$/;

/** Removes Markdown emphasis. An option that ends in bold keeps an asterisk, as the correct one. */
export function removeEmphasis(line: Line): Line {
  const text = line.text
    .replace(MARKDOWN_BOLD, '$1$2')
    .replace(MARKDOWN_ITALIC_NOTE, '$1')
    .trim();
  if (text === line.text) {
    return line;
  }
  const { kind, content } = tokenizeLine({ ...line, text });
  const isBoldOption =
    (kind === 'lettered' || kind === 'bulleted') &&
    line.text.endsWith('**') &&
    !isPrompt(content);
  return { ...line, text: isBoldOption ? `${text} *` : text };
}

/** Exam papers and tables print "1 Which…" and "A Paris". Adds the period where labels run in order. */
export function addMissingDelimiters(lines: readonly Line[]): Line[] {
  const ordinals = lines.map(({ text }) =>
    getLabelOrdinal(BARE_LETTER.exec(text)?.[1] ?? ''),
  );
  const startsOptions = (index: number): boolean =>
    ordinals[index] === 1 && ordinals[index + 1] === 2;
  let optionCount = 0;
  let questionCount = 0;

  return lines.map((line, index) => {
    const isOption =
      startsOptions(index) ||
      (optionCount > 0 && ordinals[index] === optionCount + 1);
    const isQuestion =
      Number(BARE_NUMBER.exec(line.text)?.[1]) === questionCount + 1;
    optionCount = isOption ? (ordinals[index] ?? 0) : 0;
    questionCount += isQuestion ? 1 : 0;
    return isOption || isQuestion
      ? { ...line, text: line.text.replace(' ', '. ') }
      : line;
  });
}

/** Reads the "C." of "• C. S. Lewis" as an initial, unless labels run in order from "A.". */
export function restoreInitials(tokens: readonly Token[]): Token[] {
  const markedTokens = tokens.filter(token => token.kind !== 'text');
  const ordinals = markedTokens.map(({ markerStyle, ordinal }) =>
    markerStyle === 'A.' ? ordinal : null,
  );
  const unorderedTokens = new Set<Token>();
  let labelCount = 0;
  markedTokens.forEach((token, index) => {
    const startsList = ordinals[index] === 1 && ordinals[index + 1] === 2;
    const continuesList = labelCount > 0 && ordinals[index] === labelCount + 1;
    labelCount = startsList || continuesList ? (ordinals[index] ?? 0) : 0;
    if (ordinals[index] !== null && labelCount === 0) {
      unorderedTokens.add(token);
    }
  });

  return tokens.map(token => {
    const [, markerStyle, content] = BULLETED_INITIAL.exec(token.text) ?? [];
    return unorderedTokens.has(token) && markerStyle && content
      ? { ...token, kind: 'bulleted', ordinal: null, markerStyle, content }
      : token;
  });
}
