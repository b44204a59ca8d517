import { extractPoints, isCompleteSentence } from './annotations';
import type { Token } from './tokens';

/** The lines that make up one question. */
export interface QuestionBlock {
  kind: 'question';
  /** The first line. */
  stem: Token;
  titleLines: string[];
  /** Listed statements that the options refer to, as in "a) I and II only". */
  statements: Token[];
  options: Token[];
  answers: Token[];
  explanationLines: string[];
  points: number | null;
}

/** The form's own heading, or a section's. */
export interface HeadingBlock {
  kind: 'heading';
  title: string;
  descriptionLines: string[];
}

type Block = QuestionBlock | HeadingBlock;

export interface Outline {
  header: HeadingBlock;
  blocks: Block[];
  unparsedTokens: Token[];
}

export function createQuestionBlock(stem: Token): QuestionBlock {
  return {
    kind: 'question',
    stem,
    // The first letter of "E. coli is a…" is not a marker.
    titleLines: [stem.kind === 'lettered' ? stem.text : stem.content],
    statements: [],
    options: [],
    answers: [],
    explanationLines: [],
    points: null,
  };
}

export function createHeadingBlock(title: string): HeadingBlock {
  return { kind: 'heading', title, descriptionLines: [] };
}

/** Lettered parts that each carry points are questions, not options. The first one keeps the stem. */
export function splitQuestionParts(block: Block): Block[] {
  if (
    block.kind !== 'question' ||
    block.options.length < 2 ||
    block.answers.length > 0 ||
    !block.options.every(hasOwnPoints)
  ) {
    return [block];
  }
  return block.options.map((part, index) =>
    index === 0
      ? {
          ...block,
          options: [],
          points: extractPoints(part.content).points,
          titleLines: [...block.titleLines, part.content],
        }
      : { ...createQuestionBlock(block.stem), titleLines: [part.content] },
  );
}

function hasOwnPoints(option: Token): boolean {
  const { text, points } = extractPoints(option.content);
  return points !== null && isCompleteSentence(text);
}

/** Gives each key entry to its question. Numbers that restart in each section match in order. */
export function assignKeyEntries(
  outline: Outline,
  keyEntries: readonly Token[],
): void {
  const questions = outline.blocks.filter(block => block.kind === 'question');
  const isNumbered = questions.some(question => question.stem.ordinal !== null);
  const questionsByNumber = groupByNumber(questions, (question, index) =>
    isNumbered ? question.stem.ordinal : index + 1,
  );
  groupByNumber(keyEntries, entry => entry.ordinal).forEach(
    (entries, number) => {
      const candidates = questionsByNumber.get(number) ?? [];
      entries.forEach((entry, index) => {
        // With unequal counts, an entry could belong to more than one question.
        const question =
          candidates.length === entries.length ? candidates[index] : undefined;
        (question?.answers ?? outline.unparsedTokens).push(entry);
      });
    },
  );
}

function groupByNumber<Element>(
  elements: readonly Element[],
  getNumber: (element: Element, index: number) => number | null,
): Map<number | null, Element[]> {
  const groups = new Map<number | null, Element[]>();
  elements.forEach((element, index) => {
    const number = getNumber(element, index);
    const group = groups.get(number) ?? [];
    group.push(element);
    groups.set(number, group);
  });
  return groups;
}
