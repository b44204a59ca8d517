import { FakeGoogleControl } from '../../dev/scripts/FakeGoogleControl.mts';
import { PreviewApp } from '../../dev/scripts/PreviewApp.mts';
import { captureScreen } from '../support/captureScreen.mts';
import { expect, getStackUrls, test } from '../support/fixtures.mts';
import { openResponses, selectTab } from '../support/responses.mts';

const RESPONSES_URL = /\/responses\?/;
const LONG_TITLE =
  'Thinking about your most recent visit to any of our branches, including the market stall and the pop-up by the station, which of these best describes what you came in for, and would you say that you found it without having to ask anyone for help? 🎉';
const LONG_FORM = {
  info: { title: LONG_TITLE },
  items: [
    buildItem(LONG_TITLE, {
      questionId: '0000000a',
      choiceQuestion: {
        type: 'CHECKBOX',
        options: Array.from({ length: 200 }, (_, index) => ({
          value: index === 0 ? LONG_TITLE : `Branch ${index}`,
        })),
      },
    }),
    buildItem('ما رأيك في الخدمة؟', {
      questionId: '0000000b',
      textQuestion: { paragraph: true },
    }),
  ],
};

function buildItem(title, question) {
  return { title, questionItem: { question } };
}

/** Opens a form of the seeded Pro account, whose responses are spread over ten days. */
async function openSeededForm(page, title) {
  const stack = getStackUrls();
  const app = new PreviewApp(page, stack, 'pro@example.com');
  await app.launchSignedIn();
  const { tokens } = await new FakeGoogleControl(stack.fakesUrl).sendRequest(
    'POST',
    '/accounts',
    {
      email: app.email,
      scopes: ['https://www.googleapis.com/auth/drive.metadata.readonly'],
    },
  );
  const listing = await page.request.get(`${stack.fakesUrl}/drive/v3/files`, {
    params: {
      q: "mimeType='application/vnd.google-apps.form' and trashed=false",
    },
    headers: { Authorization: `Bearer ${tokens.access_token}` },
  });
  const { files } = await listing.json();
  await openResponses(app, files.find(file => file.name === title).id);
  await expect(page.getByText(/^Updated today/)).toBeVisible();
  return app;
}

async function scrollAndCapture(page, distance, name) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
  await captureScreen(page, name);
}

test('responses of a survey', async ({ page }) => {
  const app = await openSeededForm(page, 'How was your visit?');
  await captureScreen(page, 'responses-summary');
  await scrollAndCapture(page, 240, 'responses-other-answers');
  await page.getByRole('button', { name: /^Tea:/ }).click();
  await scrollAndCapture(page, -240, 'responses-filtered');

  await selectTab(page, 'Question');
  await app.pressButton(/^Choose a question/);
  await captureScreen(page, 'responses-question-picker');
  await page.getByRole('radio', { name: /^Anything/ }).click();
  await captureScreen(page, 'responses-question');

  await app.pressButton('Filter');
  await captureScreen(page, 'responses-filter-sheet');
  await app.pressButton(/^To\b/);
  await page.getByLabel('Picker value').fill('2020-01-01');
  await app.pressButton('Confirm');
  await app.pressButton('Show these dates');
  await captureScreen(page, 'responses-no-matches');
  await app.pressButton('Clear filters');

  await selectTab(page, 'Summary');
  await page.route(RESPONSES_URL, route => route.fulfill({ status: 503 }));
  await app.pullToRefresh();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'responses-refresh-error');

  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'responses-offline');
  await app.pressButton('Export CSV');
  await captureScreen(page, 'responses-export-offline');
});

test('responses of a quiz', async ({ page }) => {
  const app = await openSeededForm(page, 'Cell biology quiz');
  await captureScreen(page, 'responses-class-report');
  await scrollAndCapture(page, 880, 'responses-quiz-questions');

  await selectTab(page, 'Question');
  await app.pressButton('Next question');
  await captureScreen(page, 'responses-graded-question');

  await selectTab(page, 'Individual');
  await captureScreen(page, 'responses-individual');
  await app.pressButton('Show as a list');
  await app.pressButton(/^Sort by/);
  await captureScreen(page, 'responses-sort-sheet');
  await page.getByRole('radio', { name: 'Lowest score' }).click();
  await captureScreen(page, 'responses-respondent-list');
  await page.getByRole('searchbox').fill('Zebedee');
  await captureScreen(page, 'responses-search-empty');
});

test('responses to every question type', async ({ page }) => {
  await openSeededForm(page, 'Workshop registration');
  await scrollAndCapture(page, 600, 'responses-dates');
  await scrollAndCapture(page, 700, 'responses-checkbox-grid');
  await scrollAndCapture(page, 500, 'responses-scale-and-grid');
});

test.describe('with Pro', () => {
  test.use({ plan: 'pro' });

  test('responses while loading, failed, empty and very long', async ({
    app,
    page,
    google,
  }) => {
    const { formId } = await google.addForm(app.email, LONG_FORM);
    await app.launchSignedIn();
    const heldRoute = new Promise(resolve =>
      page.route(RESPONSES_URL, resolve, { times: 1 }),
    );
    await openResponses(app, formId);
    await captureScreen(page, 'responses-loading');

    await (await heldRoute).fulfill({ status: 503 });
    await expect(page.getByText('Couldn’t load responses')).toBeVisible();
    await captureScreen(page, 'responses-error');

    await app.pressButton('Try again');
    await expect(page.getByText('No responses yet.')).toBeVisible();
    await captureScreen(page, 'responses-empty');

    await google.addResponse(
      formId,
      {
        '0000000a': [LONG_TITLE, 'Branch 2', 'The old kiosk'],
        '0000000b': ['كانت الخدمة ممتازة والقهوة رائعة، شكراً لكم. '.repeat(6)],
        '0000000c': ['Yes, please'],
      },
      'wolfeschlegelsteinhausenbergerdorff@students.example.com',
    );
    await app.pullToRefresh();
    await expect(page.getByLabel('Responses: 1')).toBeVisible();
    await captureScreen(page, 'responses-long-summary');
    await selectTab(page, 'Question');
    await captureScreen(page, 'responses-long-question');
    await selectTab(page, 'Individual');
    await captureScreen(page, 'responses-long-individual');

    await page.route(RESPONSES_URL, () => {});
    await app.pressButton('Export CSV');
    await captureScreen(page, 'responses-exporting');
  });
});

test('responses during a long first load', async ({ app, page, google }) => {
  const time = new Date().toISOString();
  const responses = Array.from({ length: 900 }, (_, index) => ({
    responseId: `response-${index}`,
    createTime: time,
    lastSubmittedTime: time,
    answers: {
      '0000000a': {
        textAnswers: {
          answers: [{ value: String(10 - (((index % 7) * (index % 4)) % 11)) }],
        },
      },
    },
  }));
  const form = {
    info: { title: 'Customer survey' },
    items: [
      buildItem('Would you recommend us?', {
        questionId: '0000000a',
        scaleQuestion: {
          high: 10,
          lowLabel: 'Not at all',
          highLabel: 'Certainly',
        },
      }),
    ],
  };
  const { formId } = await google.addForm(app.email, form, { responses });
  await app.launchSignedIn();
  await page.route(/\/responses\?cursor=./, () => {});
  await openResponses(app, formId);
  await expect(page.getByText(/^Loading… 250/)).toBeVisible();
  await captureScreen(page, 'responses-partial');
  await app.pressButton('Show breakdown');
  await captureScreen(page, 'responses-scale-breakdown');
});
