import { MAX_OPTION_COUNT } from '../limits';
import { findTrueFalseOptions, removeCorrectMark } from './annotations';
import { AnswerResolver } from './answers';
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

/**
 * The asterisk of "int*" is text when "int" is an option too, a detached asterisk is the mark,
 * or another option is the answer. On correct options alone, it would reveal the answer.
 */
function hasLiteralAsterisks(tokens: ChoiceTokens): boolean {
  const { options, answers } = tokens;
  if (!options.some(({ text }) => text.includes('*'))) {
    return true;
  }
  const literalChoices = parseOptions(options, { keepsAsterisks: true });
  const bareChoices = parseOptions(options, { keepsAsterisks: false });
  const asteriskChoices = literalChoices.filter(
    (choice, index) => choice.value !== bareChoices[index]?.value,
  );
  if (
    asteriskChoices.length === 0 ||
    countDistinctValues(literalChoices) > countDistinctValues(bareChoices) ||
    options.some(({ content }) => content.endsWith(' *'))
  ) {
    return true;
  }
  const isAnswerStated =
    answers.length > 0 || literalChoices.some(choice => choice.isMarked);
  const answerValues = resolveAnswerValues(tokens, literalChoices);
  return (
    isAnswerStated &&
    asteriskChoices.some(
      choice => !choice.isMarked && !answerValues.has(choice.value),
    )
  );
}

function resolveAnswerValues(
  { options, answers }: ChoiceTokens,
  choices: readonly Choice[],
): Set<string> {
  const resolver = new AnswerResolver(choices, options[0]?.kind);
  return new Set(
    answers.flatMap(
      answer => resolver.resolveAnswer(answer.content)?.values ?? [],
    ),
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
