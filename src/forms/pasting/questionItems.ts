import { dequal } from 'dequal';
import {
  createOption,
  createQuestion,
  createQuestionItem,
} from '../itemDefaults';
import { DEFAULT_POINTS } from '../points';
import type { Item, Question } from '../types';
import { extractPoints } from './annotations';
import { AnswerResolver } from './answers';
import {
  inferTrueFalseChoices,
  listAmbiguousOptions,
  readChoices,
  type Choice,
} from './choices';
import type { QuestionBlock } from './outline';
import { fitTitle } from './titles';
import type { Token } from './tokens';
import { joinTexts } from './wrapping';

const MULTIPLE_ANSWER_HINT =
  /all that apply|\((?:choose|select|tick|pick) (?:two|three|[2-9])\b/i;
const LONG_ANSWER_HINT = /^(?:explain|describe|discuss|compare|evaluate)\b/i;
const REQUIRED_MARK = /(?<=[?:.]) ?\*$/;
const EMPTY_ANSWER = /^[_. ]*$/;

/** What a heading says about the questions below it. */
export interface QuestionDefaults {
  points: number | null;
  trueFalseOptions: readonly string[] | null;
}

type ReportUnparsed = (token: Token) => void;

/** Receives what the user reviews before the form is created. */
export interface ReviewReporter {
  reportUnparsed: ReportUnparsed;
  reportAmbiguousOption: (text: string) => void;
}

export function buildQuestionItem(
  block: QuestionBlock,
  defaults: QuestionDefaults,
  { reportUnparsed, reportAmbiguousOption }: ReviewReporter,
): Item {
  const { title, options, answers, points } = separatePoints(block);
  listAmbiguousOptions({ options, answers }).forEach(reportAmbiguousOption);
  const choices =
    options.length > 0
      ? readChoices({ options, answers }, reportUnparsed)
      : inferTrueFalseChoices(title, answers, defaults.trueFalseOptions);
  const { correctAnswers, comments } = readCorrectAnswers(
    { options, answers },
    choices,
    reportUnparsed,
  );
  const question = buildQuestion({
    title,
    values: [...new Set(choices.map(choice => choice.value))],
    correctAnswers,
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

/** An answer line that names no option, or contradicts an earlier mark or answer, is reported. */
function readCorrectAnswers(
  { options, answers }: Pick<QuestionBlock, 'options' | 'answers'>,
  choices: readonly Choice[],
  reportUnparsed: ReportUnparsed,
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
      reportUnparsed(answer);
    }
  }
  return { correctAnswers: [...correctValues], comments };
}

function buildQuestion(content: {
  title: string;
  values: string[];
  correctAnswers: string[];
  points: number;
  feedback: string;
}): Question {
  const { title, values, correctAnswers, points, feedback } = content;
  const isGradedManually = points > 0 && correctAnswers.length === 0;
  if (values.length === 0 && isGradedManually && LONG_ANSWER_HINT.test(title)) {
    return createQuestion('paragraph', { points, feedbackGeneral: feedback });
  }
  if (values.length === 0) {
    return createQuestion('short', {
      correctAnswers,
      points,
      feedbackGeneral: feedback,
    });
  }
  const type =
    MULTIPLE_ANSWER_HINT.test(title) || correctAnswers.length > 1
      ? 'checkbox'
      : 'radio';
  return createQuestion(type, {
    options: values.map(createOption),
    correctAnswers,
    points,
    ...(correctAnswers.length > 0
      ? { feedbackRight: feedback, feedbackWrong: feedback }
      : { feedbackGeneral: feedback }),
  });
}
