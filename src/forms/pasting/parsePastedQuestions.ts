import { createLayoutItem } from '../itemDefaults';
import { getTotalPoints } from '../points';
import type { FormDraft, Item } from '../types';
import { findPointsPerQuestion, findTrueFalseOptions } from './annotations';
import { separateAnswerKey } from './answerKey';
import {
  splitInlineAnswer,
  splitInlineBoxes,
  splitInlineOptions,
} from './inlineParts';
import { splitLines } from './lines';
import {
  addMissingDelimiters,
  removeEmphasis,
  restoreInitials,
} from './markerRepair';
import { assignKeyEntries, type HeadingBlock, type Outline } from './outline';
import { OutlineBuilder } from './OutlineBuilder';
import { separatePrintOnlyLines } from './printOnlyLines';
import {
  buildQuestionItem,
  type QuestionDefaults,
  type ReviewReporter,
} from './questionItems';
import { fitTitle } from './titles';
import { disambiguateTokens, tokenizeLine } from './tokens';
import { joinWrappedLines } from './wrapping';

export interface ParsedQuestions {
  draft: FormDraft;
  /** The lines that belong to no item, in the order that they were pasted. */
  unparsedLines: string[];
  /** The options, such as "int*", that only an attached asterisk marks as correct. */
  ambiguousOptions: string[];
}

/** Turns the text of a quiz or a questionnaire into a draft, in time linear in its length. */
export function parsePastedQuestions(pastedText: string): ParsedQuestions {
  const lines = splitLines(pastedText).map(removeEmphasis);
  const { contentLines, printOnlyLines, nameItems } =
    separatePrintOnlyLines(lines);
  const key = separateAnswerKey(
    restoreInitials(addMissingDelimiters(contentLines).map(tokenizeLine)),
  );
  const paragraphs = joinWrappedLines(key.bodyTokens);
  const tokens = splitInlineOptions(
    paragraphs.flatMap(splitInlineAnswer).flatMap(splitInlineBoxes),
  );
  const outline = new OutlineBuilder(disambiguateTokens(tokens)).buildOutline();
  assignKeyEntries(outline, key.keyEntries);

  const unparsedLines = [
    ...printOnlyLines,
    ...key.unparsedTokens,
    ...outline.unparsedTokens,
  ];
  const ambiguousOptions: string[] = [];
  const items = buildItems(outline, {
    reportUnparsed: line => unparsedLines.push(line),
    reportAmbiguousOption: text => ambiguousOptions.push(text),
  });
  return {
    draft: buildDraft(outline, [...nameItems, ...items]),
    unparsedLines: unparsedLines
      .sort((left, right) => left.sourceIndex - right.sourceIndex)
      .map(line => line.text),
    ambiguousOptions,
  };
}

function buildItems(
  { header, blocks }: Outline,
  reporter: ReviewReporter,
): Item[] {
  const formDefaults = readDefaults(header);
  let defaults = formDefaults;
  return blocks.map((block, index) => {
    if (block.kind === 'question') {
      return buildQuestionItem(block, defaults, reporter);
    }
    defaults = readDefaults(block);
    defaults.points ??= formDefaults.points;
    // A section break before the first question would leave the first page empty.
    return createLayoutItem(
      index === 0 ? 'text' : 'section',
      fitTitle(block.title, block.descriptionLines),
    );
  });
}

function readDefaults(heading: HeadingBlock): QuestionDefaults {
  const { title, descriptionLines } = heading;
  return {
    points: findPointsPerQuestion([title, ...descriptionLines].join(' ')),
    trueFalseOptions: findTrueFalseOptions(title),
  };
}

function buildDraft({ header, blocks }: Outline, items: Item[]): FormDraft {
  const isQuiz =
    getTotalPoints(items) > 0 ||
    blocks.some(
      block =>
        block.kind === 'question' &&
        block.answers.length + block.explanationLines.length > 0,
    );
  const defaultTitle = isQuiz ? 'Untitled quiz' : 'Untitled form';
  return {
    ...fitTitle(
      header.title.replace(/^title: /i, '') || defaultTitle,
      header.descriptionLines,
    ),
    isQuiz,
    emailCollection: 'off',
    items,
  };
}
