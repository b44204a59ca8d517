import { MAX_OPTION_COUNT } from '../limits';
import { findTrueFalseOptions, removeCorrectMark } from './annotations';
import type { QuestionBlock } from './outline';
import type { Token } from './tokens';
import { TRUE_FALSE_PAIRS } from './vocabulary';

export interface Choice {
  value: string;
  ordinal: number;
  isMarked: boolean;
}

type ChoiceTokens = Pick<QuestionBlock, 'options' | 'answers'>;

/** A repeated option is reported, and stays in the result so that its label still resolves. */
export function readChoices(
  tokens: ChoiceTokens,
  reportUnparsed: (token: Token) => void,
): Choice[] {
  const choices: Choice[] = [];
  const values = new Set<string>();
  const keepsAsterisks = hasLiteralAsterisks(tokens);
  for (const choice of parseOptions(tokens.options, { keepsAsterisks })) {
    if (choice.value === '' || values.size === MAX_OPTION_COUNT) {
      reportUnparsed(choice.option);
      continue;
    }
    if (values.has(choice.value)) {
      reportUnparsed(choice.option);
    }
    values.add(choice.value);
    choices.push(choice);
  }
  return choices.sort((left, right) => left.ordinal - right.ordinal);
}

/** Returns each option, such as "Paris*", whose asterisk is read as a mark but could be text. */
export function listAmbiguousOptions(tokens: ChoiceTokens): string[] {
  if (hasLiteralAsterisks(tokens)) {
    return [];
  }
  return parseOptions(tokens.options, { keepsAsterisks: false })
    .filter(choice => choice.isMarked)
    .map(choice => choice.option.content);
}

/** The asterisk of "int*" is text when the answer is stated another way, or "int" is an option too. */
function hasLiteralAsterisks({ options, answers }: ChoiceTokens): boolean {
  if (answers.length > 0 || !options.some(({ text }) => text.includes('*'))) {
    return true;
  }
  const literalChoices = parseOptions(options, { keepsAsterisks: true });
  return (
    literalChoices.some(choice => choice.isMarked) ||
    countDistinctValues(literalChoices) >
      countDistinctValues(parseOptions(options, { keepsAsterisks: false }))
  );
}

/** With `keepsAsterisks`, an asterisk that is attached to an option's text is not a mark. */
function parseOptions(
  options: readonly Token[],
  { keepsAsterisks }: { keepsAsterisks: boolean },
): (Choice & { option: Token })[] {
  const hasAsteriskBullets = options.every(({ text }) => text.startsWith('*'));
  return options.map((option, index) => {
    const { content, ordinal, hasLeadingMark } = option;
    const bareValue = removeCorrectMark(content);
    const value = keepsAsterisks
      ? restoreAttachedAsterisks(bareValue, content)
      : bareValue;
    return {
      option,
      value,
      ordinal: ordinal ?? index + 1,
      isMarked: value !== content || (hasLeadingMark && !hasAsteriskBullets),
    };
  });
}

/** Returns `value` with the asterisks that adjoin it in `text`. */
function restoreAttachedAsterisks(value: string, text: string): string {
  let startOffset = text.indexOf(value);
  let endOffset = startOffset + value.length;
  while (text[startOffset - 1] === '*') {
    startOffset -= 1;
  }
  while (text[endOffset] === '*') {
    endOffset += 1;
  }
  return text.slice(startOffset, endOffset);
}

function countDistinctValues(choices: readonly Choice[]): number {
  return new Set(choices.map(choice => choice.value)).size;
}

/** Returns the two choices that `title`, its heading or its answer implies, or none. */
export function inferTrueFalseChoices(
  title: string,
  answers: readonly Token[],
  headingOptions: readonly string[] | null,
): Choice[] {
  const answer = answers[0]?.content.toLowerCase().replace(/\.$/, '');
  const values =
    findTrueFalseOptions(title) ??
    headingOptions ??
    TRUE_FALSE_PAIRS.find(pair =>
      pair.some(word => word.toLowerCase() === answer),
    ) ??
    [];
  return values.map((value, index) => ({
    value,
    ordinal: index + 1,
    isMarked: false,
  }));
}
