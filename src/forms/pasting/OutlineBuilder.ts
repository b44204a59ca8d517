import {
  extractPoints,
  findTrueFalseOptions,
  isCompleteSentence,
  isPrompt,
} from './annotations';
import { hasMatch } from './matching';
import { isFirstOption, isNextOption, type TokenWindow } from './optionRules';
import {
  createHeadingBlock,
  createQuestionBlock,
  splitQuestionParts,
  type Outline,
  type QuestionBlock,
} from './outline';
import {
  BONUS_QUESTION,
  INSTRUCTION,
  LABELED_INSTRUCTION,
  NAME_FIELD,
  PAGE_NUMBER,
  QUESTION_TYPE_HEADING,
  TRUE_FALSE_LINE,
} from './phrases';
import type { Token } from './tokens';

/** Groups tokens into a header, sections and questions, in one pass. */
export class OutlineBuilder {
  private readonly outline: Outline = {
    header: createHeadingBlock(''),
    blocks: [],
    unparsedTokens: [],
  };
  /** The question that can still receive lines. */
  private question: QuestionBlock | null = null;
  /** While questions are numbered, plain text needs more evidence to start one. */
  private expectsNumbers: boolean;
  private readonly firstToken: Token | undefined;

  constructor(private readonly tokens: readonly Token[]) {
    this.expectsNumbers = tokens.some(token => token.kind === 'numbered');
    this.firstToken = tokens.find(token => !PAGE_NUMBER.test(token.text));
  }

  buildOutline(): Outline {
    this.tokens.forEach((token, index) =>
      this.addToken([token, this.tokens[index + 1], this.tokens[index + 2]]),
    );
    return {
      ...this.outline,
      blocks: this.outline.blocks.flatMap(splitQuestionParts),
    };
  }

  private addToken(window: TokenWindow): void {
    const [token] = window;
    if (this.isSectionHeading(window)) {
      this.question = null;
      this.outline.blocks.push(createHeadingBlock(token.text));
    } else if (this.question && extendQuestion(this.question, window)) {
      return;
    } else if (this.isStem(window)) {
      this.question = createQuestionBlock(token);
      this.outline.blocks.push(this.question);
      this.expectsNumbers = token.kind === 'numbered';
    } else {
      this.addLooseToken(token);
    }
  }

  private isSectionHeading([token, next]: TokenWindow): boolean {
    const isAnswerPrompt =
      this.question !== null &&
      hasOnlyTitle(this.question) &&
      TRUE_FALSE_LINE.test(token.text);
    return (
      token.kind === 'section' ||
      (QUESTION_TYPE_HEADING.test(token.text) &&
        !isAnswerPrompt &&
        (next?.kind === 'numbered' || next?.kind === 'text'))
    );
  }

  private isStem([token, next, afterNext]: TokenWindow): boolean {
    if (
      token.kind === 'numbered' ||
      (this.question && BONUS_QUESTION.test(token.text))
    ) {
      return true;
    }
    if (token.kind === 'lettered') {
      return isPrompt(token.text) || isFirstOption(next);
    }
    if (!isProse(token) || LABELED_INSTRUCTION.test(token.text)) {
      return false;
    }
    if (
      next?.kind === 'answer' ||
      (token.kind === 'text' && isFirstOption(next))
    ) {
      return true;
    }
    if (INSTRUCTION.test(token.text)) {
      return false;
    }
    const isFirstLine = token === this.firstToken;
    if (!this.expectsNumbers) {
      return !(isFirstLine && next !== undefined && isTitleLike(token));
    }
    const hasOptions =
      next !== undefined &&
      isNextOption(createQuestionBlock(token), [next, afterNext]);
    return hasMatch(token.text, /\?/) && (!isFirstLine || hasOptions);
  }

  /** Text below a heading describes it. Anything else is left for review. */
  private addLooseToken(token: Token): void {
    const { header, blocks, unparsedTokens } = this.outline;
    const lastBlock = blocks.at(-1) ?? header;
    if (lastBlock.kind === 'question' || !isProse(token)) {
      unparsedTokens.push(token);
      // The lines after an option without a question do not belong to the previous one.
      if (isFirstOption(token)) {
        this.question = null;
      }
    } else if (token === this.firstToken && !isInstruction(token)) {
      header.title = token.text;
    } else {
      lastBlock.descriptionLines.push(token.text);
    }
  }
}

/** Adds the first token of `window` to `question`. Returns false when it does not belong there. */
function extendQuestion(question: QuestionBlock, window: TokenWindow): boolean {
  const [token] = window;
  if (token.kind === 'answer') {
    question.answers.push(token);
  } else if (token.kind === 'explanation') {
    question.explanationLines.push(token.content);
  } else if (token.kind === 'points' && question.points === null) {
    question.points = extractPoints(token.text).points;
  } else if (isNextOption(question, window)) {
    question.options.push(token);
  } else if (followsStatements(question, token)) {
    question.statements = question.options;
    question.options = [token];
  } else if (continuesTitle(question, token)) {
    question.titleLines.push(token.text);
  } else {
    return false;
  }
  return true;
}

/** Whether `token` is an "a)" below a list that uses other markers. */
function followsStatements(question: QuestionBlock, token: Token): boolean {
  const [first] = question.options;
  return (
    token.kind === 'lettered' &&
    token.ordinal === 1 &&
    question.statements.length === 0 &&
    first !== undefined &&
    (first.kind !== 'lettered' || /^\(?i\W/i.test(first.text))
  );
}

function continuesTitle(question: QuestionBlock, token: Token): boolean {
  if (!hasOnlyTitle(question) || PAGE_NUMBER.test(token.text)) {
    return false;
  }
  if (question.stem.kind !== 'numbered') {
    return TRUE_FALSE_LINE.test(token.text) || /^\(.*\)$/.test(token.text);
  }
  return (
    (token.kind === 'text' || token.kind === 'lettered') &&
    !BONUS_QUESTION.test(token.text)
  );
}

function hasOnlyTitle(question: QuestionBlock): boolean {
  const { options, answers, explanationLines } = question;
  return options.length + answers.length + explanationLines.length === 0;
}

function isProse({ kind, text }: Token): boolean {
  return (kind === 'text' || kind === 'bulleted') && !PAGE_NUMBER.test(text);
}

function isInstruction({ text }: Token): boolean {
  return LABELED_INSTRUCTION.test(text) || INSTRUCTION.test(text);
}

function isTitleLike({ kind, text }: Token): boolean {
  return (
    kind === 'text' &&
    !isCompleteSentence(extractPoints(text).text.replace(/!$/, '')) &&
    !NAME_FIELD.test(text) &&
    findTrueFalseOptions(text) === null
  );
}
