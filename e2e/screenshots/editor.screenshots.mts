import { captureScreen } from '../support/captureScreen.mts';
import {
  buildGoogleForm,
  expect,
  readSeedForm,
  test,
} from '../support/editor.mts';

const LONG_TITLE =
  'Thinking about the whole term, including the field trip 🌿, the laboratory sessions and the revision week, which of the following activities helped you most to understand how cells turn food into energy?';

test('editor', async ({ app, editor, google, page }) => {
  await editor.openForm(readSeedForm('quiz'));
  await editor.getCard('Your name').waitFor();
  await captureScreen(page, 'editor');

  await app.pressButton('Edit Which organelle makes ATP?');
  await captureScreen(page, 'editor-question');
  await app.pressButton('Question type: Multiple choice');
  await captureScreen(page, 'editor-question-type');
  await app.pressButton('Multiple choice');
  await app.pressButton('Remove Mitochondrion');
  await captureScreen(page, 'editor-question-no-answer');
  await app.pressButton('Save');
  await captureScreen(page, 'editor-confirm-save');
  await app.pressButton('Keep editing');
  await app.pressButton('Cancel');
  await captureScreen(page, 'editor-confirm-discard');
  await editor.pressSheetButton('Discard');

  await app.pressButton('Form settings');
  await captureScreen(page, 'editor-settings');
  await page.getByRole('switch', { name: 'Quiz' }).click();
  await captureScreen(page, 'editor-confirm-quiz-off');
  await app.pressButton('Keep quiz');
  await editor.pressSheetButton('Done');

  await editor.addWriteFault({ status: 503 });
  await editor.getCard('Where are proteins made?').getByRole('switch').click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await editor.addWriteFault({ latencyMs: 6_000 });
  await editor.getCard('Your name').getByRole('switch').click();
  await captureScreen(page, 'editor-saving-and-failed');

  await editor.waitUntilSaved();
  await google.editForm(editor.formId, {
    info: { title: 'Cell biology test' },
  });
  await app.pressButton('Retry');
  await page.getByText('This form changed elsewhere').waitFor();
  await captureScreen(page, 'editor-conflict');

  await app.pressButton('OK');
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'editor-offline');
});

test('editor: adding', async ({ app, editor, page }) => {
  await editor.openForm(buildGoogleForm());
  await captureScreen(page, 'editor-empty');

  await app.pressButton('Add');
  await app.pressButton('Checkboxes');
  await app.pressButton('Save');
  await captureScreen(page, 'editor-question-invalid');
  await editor.getField('Question').fill('Which days suit you?');
  await editor.getField('Option 1').fill('Monday\nWednesday\nFriday');
  await editor.addWriteFault({ status: 429 });
  await editor.pressSheetButton('Save');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'editor-add-failed');
  await app.pressButton('Retry');

  await app.pressButton('Add');
  await captureScreen(page, 'editor-add');
  await app.pressButton('Position: At the end');
  await captureScreen(page, 'editor-add-position');
  await page.getByRole('radio', { name: 'At the start' }).click();
  await editor.pickImage('Image');
  await editor.getField('Title').fill('Our club badge');
  await captureScreen(page, 'editor-image');
});

test('editor: item types', async ({ app, editor, page }) => {
  const form = readSeedForm('every-item');
  const { options } = form.items[8].questionItem.question.choiceQuestion;
  options[0].image = form.items[1].imageItem.image;
  await editor.openForm(form);
  await editor.getCard('Your name').waitFor();
  await captureScreen(page, 'editor-every-item');

  for (const [name, title] of Object.entries({
    text: 'Before you start',
    jumps: 'How will you join?',
    section: 'Your visit',
    date: 'Arrival date',
    'option-images': 'T-shirt size',
    grid: 'Which meals will you join?',
    scale: 'How experienced are you?',
    rating: 'How was signing up?',
    video: 'Last year’s highlights',
  })) {
    await app.pressButton(`Edit ${title}`);
    await captureScreen(page, `editor-${name}`);
    await editor.pressSheetButton('Cancel');
  }
});

test('editor: branching and deleting', async ({ app, editor, page }) => {
  await editor.openForm(readSeedForm('every-item'));
  await app.pressButton('Edit How will you join?');
  await app.pressButton(/^In person/);
  await captureScreen(page, 'editor-jump-target');
  await page.getByRole('radio', { name: 'Section 2: Your visit' }).click();
  await editor.pressSheetButton('Cancel');

  await app.pressButton('Edit Last year’s highlights');
  await app.pressButton('Delete');
  await captureScreen(page, 'editor-confirm-delete');
  await editor.pressSheetButton('Delete anyway');

  await app.pressButton('Edit How experienced are you?');
  await editor.pressSheetButton('Delete');
  await captureScreen(page, 'editor-undo');
});

test('editor: long text', async ({ app, editor, page }) => {
  const values = [
    'Building the scale model of a mitochondrion from modelling clay and pipe cleaners',
    'مشاهدة الخلايا تحت المجهر',
    ...Array.from({ length: 198 }, (_, index) => `Worksheet ${index + 1}`),
  ];
  const options = values.map(value => ({ value }));
  const question = { choiceQuestion: { type: 'DROP_DOWN', options } };
  await editor.openForm({
    info: { title: LONG_TITLE, description: LONG_TITLE },
    items: [
      { title: LONG_TITLE, questionItem: { question } },
      { title: `Part two: ${LONG_TITLE}`, pageBreakItem: {} },
    ],
  });
  await editor.getCard(LONG_TITLE).waitFor();
  await captureScreen(page, 'editor-long-text');

  await app.pressButton(`Edit ${LONG_TITLE}`);
  await captureScreen(page, 'editor-question-long-text');
});

test('editor: sharing and preview', async ({ app, editor, page }) => {
  await editor.openForm({
    ...readSeedForm('quiz'),
    publishSettings: { publishState: { isPublished: true } },
  });
  await app.pressButton('Share');
  await captureScreen(page, 'share-closed');
  await app.pressButton('Turn on');
  await page.getByText('Can answer, can’t edit').waitFor();
  await captureScreen(page, 'share');
  await page.keyboard.press('Escape');

  await app.pressButton('Preview');
  await expect(
    page.frameLocator('iframe').getByText('Your name'),
  ).toBeVisible();
  await captureScreen(page, 'preview');
  await page.route(editor.responderUri, () => {});
  await app.pressButton('Reload');
  await captureScreen(page, 'preview-loading');
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await captureScreen(page, 'preview-offline');
});

test('editor: preview load error', async ({ app, editor, page }) => {
  await editor.openForm(readSeedForm('cafe'));
  await page.route(editor.responderUri, route => route.abort());
  await app.pressButton('Preview');
  await page.getByText('Couldn’t load the preview').waitFor();
  await captureScreen(page, 'preview-error');
});

test('editor: deleted form', async ({ app, editor, google, page }) => {
  await editor.openForm(readSeedForm('cafe'));
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await google.deleteForm(editor.formId);
  await app.updateDeviceSettings({ isAirplaneMode: false });
  await page.getByText('This form was deleted').waitFor();
  await captureScreen(page, 'editor-deleted');
});

test('editor: nothing cached', async ({ app, editor, google, page }) => {
  // Storage refuses the form's structure, so only its row on Home survives the restart.
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      return put.call(this, /\bform\//.test(String(key)) ? null : value, key);
    };
  });
  await editor.openForm(readSeedForm('cafe'));
  await google.addFault({
    pathPattern: `${editor.formId}$`,
    count: null,
    latencyMs: 6_000,
    status: 503,
  });
  await app.launchApp();
  await app.pressButton(/^More actions/);
  await app.pressButton(/^Share/);
  await page.getByRole('heading', { name: 'Share form' }).waitFor();
  await captureScreen(page, 'share-loading');
  await page.getByText('Couldn’t load the link').waitFor();
  await captureScreen(page, 'share-error');
  await page.keyboard.press('Escape');

  await app.pressButton(/^How was your visit/);
  await captureScreen(page, 'editor-loading');
  await page.getByText('Couldn’t open this form').waitFor();
  await captureScreen(page, 'editor-error');
});
