import { getPromptError, requestDraft } from '../../src/forms/drafting';
import { withholdReply } from '../support/FakeApi';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import { createTestContext } from '../support/startServices';

async function requestDraftWithHandler(handleRequest) {
  const { api, platform } = await createTestContext();
  platform.api.setHandler('POST /ai/draft', handleRequest);
  return requestDraft(api, 'A signup for chess club');
}

function requestDraftWithItems(items) {
  return requestDraftWithHandler(() => ({
    title: 'Chess club',
    description: '',
    isQuiz: false,
    items,
  }));
}

test('gives each of 50 questions its own item id', async () => {
  const { items } = await requestDraftWithItems(
    Array(50).fill(buildQuestion()),
  );

  expect(new Set(items.map(item => item.itemId)).size).toBe(50);
});

test.each([
  ['no questions', []],
  ['51 questions', Array(51).fill(buildQuestion())],
  ['an unknown type', [{ ...buildQuestion(), question: { type: 'slider' } }]],
  ['a repeated option', [buildChoiceQuestion({ options: ['Tea', 'Tea'] })]],
  ['a scale to 11', [buildQuestion({ type: 'scale', scaleHigh: 11 })]],
])('rejects a draft with %s', async (_, items) => {
  await expect(requestDraftWithItems(items)).rejects.toMatchObject({
    code: 'draft_failed',
  });
});

test('times out after 60 s and no sooner', async () => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  requestDraftWithHandler(withholdReply).catch(handleError);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(
    expect.objectContaining({ code: 'timeout' }),
  );
});

test.each([
  [9, false],
  [10, true],
  [1_000, true],
  [1_001, false],
])('a prompt of %i emoji is valid: %s', (length, isValid) => {
  expect(getPromptError(` ${'🎉'.repeat(length)} `) === null).toBe(isValid);
});
