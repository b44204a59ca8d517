export const RESPONSES_ROUTE = 'GET /forms/{formId}/responses';

const START_TIME_MS = Date.parse('2026-03-01T12:00:00Z');

/** A time in the server's format, `minuteCount` minutes after noon UTC on 1 March 2026. */
export function buildSubmissionTime(minuteCount) {
  const time = new Date(START_TIME_MS + minuteCount * 60_000);
  return time.toISOString().replace('Z', '000Z');
}

/** The response `r<index>`, submitted at minute `index`. */
export function buildResponse(index, fields = {}) {
  return {
    responseId: `r${index}`,
    submittedAt: buildSubmissionTime(index),
    answers: {},
    ...fields,
  };
}

/** One response for each element of `answers`: a value, a list of values, or null to skip. */
export function buildAnswerResponses(questionId, answers) {
  return answers.map((answer, index) =>
    buildResponse(index, {
      answers: answer === null ? {} : { [questionId]: [answer].flat() },
    }),
  );
}

/** A reply that holds a whole load, unless `fields` say otherwise. */
export function buildResponseBatch(responses, fields = {}) {
  return {
    responses,
    cursor: 'cursor-1',
    cutoff: buildSubmissionTime(100),
    hasMore: false,
    isReset: true,
    ...fields,
  };
}
