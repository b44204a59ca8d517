import { parsePastedQuestions } from '../../src/forms/pasting/parsePastedQuestions';

export function parseLines(...lines) {
  return parsePastedQuestions(lines.join('\n'));
}

/** The parsed questions as flat objects, with options as strings and without generated ids. */
export function parseQuestions(...lines) {
  return parseLines(...lines)
    .draft.items.filter(item => item.kind === 'question')
    .map(({ title, description, required, question }) => ({
      ...question,
      title,
      description,
      required,
      options: question.options?.map(option => option.value),
    }));
}

export function parseCorrectAnswers(...lines) {
  return parseQuestions(...lines).map(question => question.correctAnswers);
}

export function parseTitles(...lines) {
  return parseQuestions(...lines).map(question => question.title);
}
