import { describeKioskDelivery } from '../../src/runner/kioskSummary';
import { buildSubmission } from '../support/submissions';

const NOW_MS = new Date(2027, 0, 9, 18).getTime();
const YESTERDAY_MS = new Date(2027, 0, 8, 18).getTime();

function describeSubmissions(...overrides) {
  const submissions = overrides.map(fields =>
    buildSubmission({ state: 'sent', createdAtMs: NOW_MS, ...fields }),
  );
  return describeKioskDelivery(submissions, 'form-1', NOW_MS);
}

test("counts today's responses when all are sent", () => {
  expect(describeSubmissions({}, {}, { createdAtMs: YESTERDAY_MS })).toBe(
    '2 responses collected and sent today.',
  );
});

test.each(['queued', 'sending', 'failed'])(
  'reports a response of any day that is %s',
  state => {
    expect(describeSubmissions({}, { state, createdAtMs: YESTERDAY_MS })).toBe(
      '1 response is waiting in the Outbox.',
    );
  },
);

test('ignores other forms and other sources', () => {
  expect(
    describeSubmissions({ formId: 'form-2' }, { source: 'offlineFill' }),
  ).toBeNull();
});
