import { isCompleteSentence, isPrompt } from './annotations';
import type { QuestionBlock } from './outline';
import type { Token } from './tokens';

// Two columns of six options put "d)" directly after "a)".
const MAX_ORDINAL_GAP = 3;

/** A token and the two that follow it. */
export type TokenWindow = readonly [Token, Token?, Token?];

export function isFirstOption(token: Token | undefined): boolean {
  return token?.kind === 'lettered'
    ? token.ordinal === 1
    : token?.kind === 'bulleted' && !isPrompt(token.content);
}

/** Whether the first token of `window` is the next option of `question`. */
export function isNextOption(
  question: QuestionBlock,
  window: TokenWindow,
): boolean {
  const [token] = window;
  switch (token.kind) {
    case 'lettered':
      return isNextLetteredOption(question, window);
    case 'bulleted':
      return isNextBulletedOption(question, token);
    case 'numbered':
      return isNextNumberedOption(question, window);
    case 'text':
      return isNextUnmarkedOption(question, window);
    default:
      return false;
  }
}

function isNextLetteredOption(
  { options }: QuestionBlock,
  [token, next]: TokenWindow,
): boolean {
  const ordinal = token.ordinal ?? 0;
  if (options.length === 0 || ordinal === 1) {
    return options.length === 0 && ordinal === 1;
  }
  const isStem = isPrompt(token.content) && isFirstOption(next);
  return !isStem && ordinal <= options.length + MAX_ORDINAL_GAP;
}

/** Questions can be bulleted too, and an option can itself be a question. */
function isNextBulletedOption(question: QuestionBlock, token: Token): boolean {
  const [firstOption] = question.options;
  if (question.answers.length > 0 || firstOption?.kind === 'lettered') {
    return false;
  }
  if (hasSameStyle(question.stem, token)) {
    return endsWithPrompt(question) && !isCompleteSentence(token.content);
  }
  return (
    !isPrompt(token.content) ||
    (firstOption ? hasSameStyle(firstOption, token) : endsWithPrompt(question))
  );
}

/** Google Docs pastes a nested list with numbers on both levels. */
function isNextNumberedOption(
  question: QuestionBlock,
  [token, next]: TokenWindow,
): boolean {
  const { stem, options, answers } = question;
  const sibling = options[0] ?? (next?.ordinal === 2 ? next : undefined);
  const continuesList =
    answers.length === 0 &&
    token.ordinal === options.length + 1 &&
    sibling !== undefined &&
    hasSameStyle(sibling, token);
  if (!continuesList) {
    return false;
  }
  if (stem.kind === 'numbered' && !hasSameStyle(stem, token)) {
    return true;
  }
  const isStem =
    isPrompt(token.content) || isFirstOption(next) || next?.ordinal === 1;
  return !isStem && (options.length > 0 || endsWithPrompt(question));
}

/** Some apps copy an automatic list without its markers. */
function isNextUnmarkedOption(
  question: QuestionBlock,
  [token, next, afterNext]: TokenWindow,
): boolean {
  const { options, answers, titleLines } = question;
  if (answers.length > 0 || !isFragment(token, next)) {
    return false;
  }
  if (options[0]) {
    return isUnmarked(options[0]) && !token.followsBlankLine;
  }
  return (
    isCompleteSentence(titleLines.at(-1) ?? '') &&
    next !== undefined &&
    !next.followsBlankLine &&
    isFragment(next, afterNext)
  );
}

/** Whether `token` has no list marker. It may have a correct-answer mark. */
function isUnmarked({ kind, markerStyle, hasLeadingMark }: Token): boolean {
  return kind === 'text' || (hasLeadingMark && markerStyle === '');
}

function isFragment(token: Token, next: Token | undefined): boolean {
  const isStem = next !== undefined && isFirstOption(next) && !isUnmarked(next);
  return isUnmarked(token) && !isCompleteSentence(token.text) && !isStem;
}

function endsWithPrompt({ titleLines }: QuestionBlock): boolean {
  return isPrompt(titleLines.at(-1) ?? '');
}

function hasSameStyle(left: Token, right: Token): boolean {
  return (
    left.kind === right.kind &&
    left.markerStyle === right.markerStyle &&
    // Right-aligned numbers, such as " 9." and "10.", differ by one column.
    Math.abs(left.indentWidth - right.indentWidth) <= 1
  );
}
