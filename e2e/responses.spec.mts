import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from './support/fixtures.mts';
import { openResponses, selectTab } from './support/responses.mts';

const QUESTION_ID = '0000000a';

function buildForm({ isQuiz = false, correctAnswer = 'Tea' } = {}) {
  const question = {
    questionId: QUESTION_ID,
    choiceQuestion: {
      type: 'RADIO',
      options: [{ value: 'Tea' }, { value: 'Coffee' }],
    },
    grading: isQuiz && {
      pointValue: 5,
      correctAnswers: { answers: [{ value: correctAnswer }] },
    },
  };
  return {
    info: { title: 'Drinks' },
    settings: { quizSettings: { isQuiz } },
    items: [{ title: 'Which is made of leaves?', questionItem: { question } }],
  };
}

/** The respondent of `values[0]` is student1@example.com, and so on. */
async function openFormWithAnswers(
  { app, google },
  values,
  form = buildForm(),
) {
  const links = await google.addForm(app.email, form);
  for (const [index, value] of values.entries()) {
    const email = `student${index + 1}@example.com`;
    await google.addResponse(links.formId, { [QUESTION_ID]: [value] }, email);
  }
  await app.launchSignedIn();
  await openResponses(app, links.formId);
  await expect(
    app.page.getByLabel(`Responses: ${values.length}`),
  ).toBeVisible();
  await expect(app.page.getByText(/^Updated today/)).toBeVisible();
  return links;
}

test('acceptance check 6: pull to refresh shows a response submitted on the web', async ({
  app,
  page,
  google,
  context,
}) => {
  const { responderUri } = await openFormWithAnswers({ app, google }, [
    'Tea',
    'Tea',
    'Tea',
    'Coffee',
  ]);
  await expect(page.getByLabel('Coffee: 1 response, 25%')).toBeVisible();
  const responderPage = await context.newPage();
  await responderPage.goto(responderUri);
  await responderPage.getByLabel('Coffee').check();
  await responderPage.getByRole('button', { name: 'Submit' }).click();
  await responderPage.getByText('Your response has been recorded.').waitFor();
  await responderPage.close();

  await app.pullToRefresh();

  await expect(page.getByLabel('Responses: 5')).toBeVisible();
  await expect(page.getByLabel('Coffee: 2 responses, 40%')).toBeVisible();
});

test('the respondent search keeps working when keystrokes arrive during a render', async ({
  app,
  page,
  google,
}) => {
  await openFormWithAnswers({ app, google }, Array(20).fill('Tea'));
  await selectTab(page, 'Individual');
  await page.getByRole('searchbox').fill('student1');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: 4 });

  // The query alternates between 1 match and 11. Awaiting a keystroke would let its render finish.
  const keystrokes: Promise<void>[] = [];
  for (let intervalMs = 10; intervalMs <= 150; intervalMs += 5) {
    for (const key of ['@', 'Backspace']) {
      keystrokes.push(page.keyboard.press(key));
      await setTimeout(intervalMs);
    }
  }
  await Promise.all(keystrokes);

  await expect(page.getByText('11 responses')).toBeVisible();
});

test.describe('with Pro', () => {
  test.use({ plan: 'pro' });

  test('acceptance check 7: a quiz with 2 responses exports 3 rows and a Score column', async ({
    app,
    page,
    google,
  }) => {
    await openFormWithAnswers(
      { app, google },
      ['Tea', 'Coffee'],
      buildForm({ isQuiz: true }),
    );
    const downloadEvent = page.waitForEvent('download');

    await app.pressButton('Export CSV');

    const download = await downloadEvent;
    const rows = parse(await readFile(await download.path()), { bom: true });
    expect(rows).toEqual([
      ['Timestamp', 'Email', 'Which is made of leaves?', 'Score'],
      [expect.any(String), 'student1@example.com', 'Tea', '5'],
      [expect.any(String), 'student2@example.com', 'Coffee', '0'],
    ]);
    expect(download.suggestedFilename()).toMatch(/^drinks-[\d-]{10}\.csv$/);
  });
});

test('a deletion and a regrade on the web show after a refresh', async ({
  app,
  page,
  google,
}) => {
  const { formId } = await openFormWithAnswers(
    { app, google },
    ['Tea', 'Coffee'],
    buildForm({ isQuiz: true }),
  );
  const { responses } = await google.getForm(formId);
  await google.replaceResponses(formId, [{ ...responses[1], totalScore: 3 }]);

  await app.pullToRefresh();

  await expect(page.getByLabel('Responses: 1')).toBeVisible();
  await expect(page.getByLabel('Average: 3')).toBeVisible();
  await expect(page.getByLabel('Coffee: 1 response, 100%')).toBeVisible();
});

test('cached responses open offline after a restart', async ({
  app,
  page,
  google,
}) => {
  await openFormWithAnswers({ app, google }, ['Tea', 'Coffee']);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await page.getByText(/Showing saved responses/).waitFor();

  await app.launchApp();
  await app.pressButton('More actions for Drinks');
  await app.pressButton(/^Responses/);

  await expect(page.getByLabel('Responses: 2')).toBeVisible();
  await expect(page.getByText(/^Updated today at/)).toBeVisible();
});

test('a swipe shows the next respondent', async ({ app, page, google }) => {
  await openFormWithAnswers({ app, google }, ['Tea', 'Coffee']);
  await selectTab(page, 'Individual');
  await expect(page.getByText('student2@example.com')).toBeVisible();

  await page.mouse.move(330, 560);
  await page.mouse.down();
  await page.mouse.move(60, 560, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText('student1@example.com')).toBeVisible();
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('the list opens at the respondent of the pager', async ({
  app,
  page,
  google,
}) => {
  await openFormWithAnswers({ app, google }, Array(30).fill('Tea'));
  await selectTab(page, 'Individual');
  await page.getByRole('searchbox').fill('student12@');
  await app.pressButton(/^student12@/);
  await app.pressButton('Clear search');
  await app.pressButton('Show one at a time');

  await app.pressButton('Show as a list');

  await expect(
    page.getByRole('button', { name: /^student12@/ }),
  ).toBeInViewport();
});
