import { dequal } from 'dequal';
import {
  createOption,
  createQuestion,
  createQuestionItem,
} from '../itemDefaults';
import { MAX_OPTION_COUNT } from '../limits';
import type { Item, Question } from '../types';
import {
  extractCorrectMark,
  extractPoints,
  findTrueFalseOptions,
} from './annotations';
import { AnswerResolver, type Choice } from './answers';
import type { QuestionBlock } from './outline';
import { fitTitle } from './titles';
import type { Token } from './tokens';
import { TRUE_FALSE_PAIRS } from './vocabulary';
import { joinTexts } from './wrapping';

const DEFAULT_POINTS = 1;
const MULTIPLE_ANSWER_HINT =
  /all that apply|\((?:choose|select|tick|pick) (?:two|three|[2-9])\b/i;
const REQUIRED_MARK = /(?<=[?:.]) ?\*$/;
const EMPTY_ANSWER = /^[_. ]*$/;

/** What a heading says about the questions below it. */
export interface QuestionDefaults {
  points: number | null;
  trueFalseOptions: readonly string[] | null;
}

type ReportUnplaced = (token: Token) => void;

interface MarkedChoice extends Choice {
  isMarked: boolean;
}

export function buildQuestionItem(
  block: QuestionBlock,
  defaults: QuestionDefaults,
  reportUnplaced: ReportUnplaced,
): Item {
  const { title, options, answers, points } = separatePoints(block);
  const choices =
    options.length > 0
      ? readChoices(options, reportUnplaced)
      : inferTrueFalseChoices(title, answers, defaults);
  const { correctAnswers, comments } = readCorrectAnswers(
    { options, answers },
    choices,
    reportUnplaced,
  );
  const question = buildQuestion({
    values: [...new Set(choices.map(choice => choice.value))],
    correctAnswers,
    allowsMultiple: MULTIPLE_ANSWER_HINT.test(title),
    points:
      points ??
      defaults.points ??
      (correctAnswers.length > 0 ? DEFAULT_POINTS : 0),
    feedback: [...comments, ...block.explanationLines].join(' ').trim(),
  });
  return createQuestionItem(question, {
    ...fitTitle(
      title.replace(REQUIRED_MARK, '') || block.stem.text,
      block.statements.map(statement => statement.text),
    ),
    required: REQUIRED_MARK.test(title),
  });
}

/** Points can follow the title, the answer, or options that share the title's line. */
function separatePoints(
  block: QuestionBlock,
): Pick<QuestionBlock, 'options' | 'answers' | 'points'> & { title: string } {
  let { points } = block;
  function removePoints(text: string): string {
    const extraction = extractPoints(text);
    points ??= extraction.points;
    return extraction.text;
  }
  // An option or an answer can be "3 points" itself.
  const removeTokenPoints = (token: Token): Token =>
    extractPoints(token.content).text === ''
      ? token
      : { ...token, content: removePoints(token.content) };

  const title = removePoints(joinTexts(block.titleLines)).replace(/^: ?/, '');
  const options = block.options.map((option, index) =>
    index === block.options.length - 1 &&
    option.sourceIndex === block.stem.sourceIndex
      ? removeTokenPoints(option)
      : option,
  );
  const answers = block.answers
    .map(removeTokenPoints)
    .filter(answer => !EMPTY_ANSWER.test(answer.content));
  return { title, options, answers, points };
}

/** A repeated option is reported, and stays in the result so that its label still resolves. */
function readChoices(
  options: readonly Token[],
  reportUnplaced: ReportUnplaced,
): MarkedChoice[] {
  const hasAsteriskBullets = options.every(({ text }) => text.startsWith('*'));
  const choices: MarkedChoice[] = [];
  const values = new Set<string>();
  options.forEach((option, index) => {
    const { value, isMarked } = extractCorrectMark(option.content);
    if (value === '' || values.size === MAX_OPTION_COUNT) {
      reportUnplaced(option);
      return;
    }
    if (values.has(value)) {
      reportUnplaced(option);
    }
    values.add(value);
    choices.push({
      value,
      ordinal: option.ordinal ?? index + 1,
      isMarked: isMarked || (option.hasLeadingMark && !hasAsteriskBullets),
    });
  });
  return choices.sort((left, right) => left.ordinal - right.ordinal);
}

function inferTrueFalseChoices(
  title: string,
  answers: readonly Token[],
  defaults: QuestionDefaults,
): MarkedChoice[] {
  const answer = answers[0]?.content.toLowerCase().replace(/\.$/, '');
  const values =
    findTrueFalseOptions(title) ??
    defaults.trueFalseOptions ??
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

/** An answer line that names no option, or contradicts an earlier mark or answer, is reported. */
function readCorrectAnswers(
  { options, answers }: Pick<QuestionBlock, 'options' | 'answers'>,
  choices: readonly MarkedChoice[],
  reportUnplaced: ReportUnplaced,
): { correctAnswers: string[]; comments: string[] } {
  if (choices.length === 0) {
    const texts = new Set(answers.map(answer => answer.content));
    return { correctAnswers: [...texts], comments: [] };
  }
  let correctValues = new Set(
    choices.filter(choice => choice.isMarked).map(choice => choice.value),
  );
  const comments: string[] = [];
  const resolver = new AnswerResolver(choices, options[0]?.kind);
  for (const answer of answers) {
    const resolved = resolver.resolveAnswer(answer.content);
    const values = new Set(resolved?.values);
    if (
      resolved &&
      (correctValues.size === 0 || dequal(values, correctValues))
    ) {
      correctValues = values;
      comments.push(resolved.comment);
    } else {
      reportUnplaced(answer);
    }
  }
  return { correctAnswers: [...correctValues], comments };
}

function buildQuestion(content: {
  values: string[];
  correctAnswers: string[];
  allowsMultiple: boolean;
  points: number;
  feedback: string;
}): Question {
  const { values, correctAnswers, allowsMultiple, points, feedback } = content;
  if (values.length === 0) {
    return createQuestion('short', {
      correctAnswers,
      points,
      feedbackGeneral: feedback,
    });
  }
  const type =
    allowsMultiple || correctAnswers.length > 1 ? 'checkbox' : 'radio';
  return createQuestion(type, {
    options: values.map(createOption),
    correctAnswers,
    points,
    ...(correctAnswers.length > 0
      ? { feedbackRight: feedback, feedbackWrong: feedback }
      : { feedbackGeneral: feedback }),
  });
}
