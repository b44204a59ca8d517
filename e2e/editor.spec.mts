import { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import {
  buildGoogleForm,
  expect,
  readSeedForm,
  test,
} from './support/editor.mts';
import { getStackUrls } from './support/fixtures.mts';

test('acceptance check 3: a question dragged to the top is first on another device', async ({
  app,
  browser,
  editor,
}) => {
  await editor.openForm(buildGoogleForm('Name', 'Class', 'Phone'));

  await editor.dragAbove('Phone', editor.getCard('Name'));
  await expect
    .poll(() => editor.readSavedTitles())
    .toEqual(['Phone', 'Name', 'Class']);

  const secondPage = await browser.newPage();
  const secondApp = new PreviewApp(secondPage, getStackUrls(), app.email);
  await secondApp.launchSignedIn();
  await secondApp.importForm(editor.formId);
  await expect(secondPage.getByRole('button', { name: /^Edit / })).toHaveText([
    'Phone',
    'Name',
    'Class',
  ]);
  await secondPage.close();
});

test('acceptance check 4: a quiz answer worth 5 points is marked correct in the web editor', async ({
  app,
  editor,
  google,
  page,
}) => {
  await editor.openForm(buildGoogleForm());
  await app.pressButton('Form settings');
  await page.getByRole('switch', { name: 'Quiz' }).click();
  await editor.pressSheetButton('Done');

  await app.pressButton('Add');
  await app.pressButton('Multiple choice');
  await editor.getField('Question').fill('Capital of France?');
  await editor.getField('Option 1').fill('Lyon');
  await page.keyboard.press('Enter');
  await expect(editor.getField('Option 2')).toBeFocused();
  await page.keyboard.type('Paris');
  await page.getByRole('radio', { name: 'Paris is correct' }).click();
  await editor.getField('Points').fill('5');
  await editor.pressSheetButton('Save');
  await editor.waitUntilSaved();

  await page.goto(google.getEditorUrl(editor.formId));
  const question = page.getByRole('region', { name: 'Capital of France?' });
  await expect(question.getByRole('listitem')).toHaveText([
    'Lyon',
    'Paris (correct)',
  ]);
  await expect(question).toContainText('5 points');
});

test('acceptance check 5: the responder link shows a closed form once the toggle is off', async ({
  editor,
  page,
}) => {
  await editor.openForm(buildGoogleForm('Name'));
  const toggle = page.getByRole('switch', { name: 'Accepting responses' });

  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await editor.waitUntilSaved();

  await page.goto(editor.responderUri);
  await expect(page.getByText('no longer accepting responses')).toBeVisible();
});

test('fixes a typo and reorders options without changing anything else', async ({
  app,
  editor,
}) => {
  await editor.openForm(readSeedForm('every-item'));
  const { items: expectedItems } = await editor.readSavedForm();
  const { choiceQuestion } = expectedItems[4].questionItem.question;
  const [inPerson, online, ...otherOptions] = choiceQuestion.options;
  choiceQuestion.options = [
    { ...online, value: 'By video' },
    inPerson,
    ...otherOptions,
  ];

  await app.pressButton('Edit How will you join?');
  await editor.getField('Option 2').fill('By video');
  await editor.dragAbove('Option 2', editor.getField('Option 1'));
  await expect(editor.getField('Option 1')).toHaveValue('By video');
  await editor.pressSheetButton('Save');

  expect((await editor.readSavedForm()).items).toEqual(expectedItems);
});

test('fixes a typo in a grid row without changing anything else', async ({
  app,
  editor,
}) => {
  await editor.openForm(readSeedForm('every-item'));
  const expectedForm = await editor.readSavedForm();
  const [, row] = expectedForm.items[9].questionGroupItem.questions;
  row.rowQuestion.title = 'Thursday';

  await app.pressButton('Edit Which meals will you join?');
  await editor.getField('Row 2').fill(' Thursday ');
  await editor.pressSheetButton('Save');

  expect(await editor.readSavedForm()).toEqual({
    ...expectedForm,
    revisionId: expect.any(String),
  });
});

test('undoes deleting a section, with the jump that led to it', async ({
  app,
  editor,
}) => {
  await editor.openForm(readSeedForm('every-item'));
  await app.pressButton('Edit Your visit');
  await editor.pressSheetButton('Delete');
  expect(await editor.readSavedTitles()).not.toContain('Your visit');

  await app.pressButton('Undo');
  await editor.getCard('Your visit').waitFor();

  const { items } = await editor.readSavedForm();
  expect(items[5].title).toBe('Your visit');
  expect(items[4].questionItem.question.choiceQuestion.options[0]).toEqual({
    value: 'In person',
    goToSectionId: items[5].itemId,
  });
});

test('undoes turning a quiz off, with its grading', async ({
  app,
  editor,
  page,
}) => {
  await editor.openForm(readSeedForm('quiz'));
  const { items: expectedItems } = await editor.readSavedForm();
  await app.pressButton('Form settings');
  await page.getByRole('switch', { name: 'Quiz' }).click();
  await app.pressButton('Turn off');
  await expect(page.getByRole('switch', { name: 'Quiz' })).not.toBeChecked();
  await editor.pressSheetButton('Done');
  expect((await editor.readSavedForm()).items).not.toEqual(expectedItems);

  await app.pressButton('Undo last change');

  expect((await editor.readSavedForm()).items).toEqual(expectedItems);
});

test('opens a closed form from the Share sheet, and shares its link', async ({
  app,
  editor,
  page,
}) => {
  await editor.openForm({
    ...buildGoogleForm('Name'),
    publishSettings: { publishState: { isPublished: true } },
  });
  await app.pressButton('Share');
  const sheet = page.getByRole('dialog', { name: 'Share form' });
  await expect(sheet.getByRole('img', { name: /QR code/ })).toBeVisible();

  await app.pressButton('Turn on');
  await expect(sheet).toContainText('Can answer, can’t edit');
  await sheet.getByRole('button', { name: 'Share' }).click();

  await expect
    .poll(() => page.evaluate(() => window.previewDevice.sharedLinks))
    .toEqual([editor.responderUri]);
  const { publishSettings } = await editor.readSavedForm();
  expect(publishSettings.publishState.isAcceptingResponses).toBe(true);
});

test('adds an image to the form and one to a question', async ({
  app,
  editor,
}) => {
  await editor.openForm(buildGoogleForm('Name'));

  await app.pressButton('Add');
  await editor.pickImage('Image');
  await editor.pressSheetButton('Save');
  await app.pressButton('Edit Name');
  await editor.pickImage('Add image');
  await editor.getField('Image description').fill('Club logo');
  await editor.pressSheetButton('Save');

  const contentUri = expect.stringMatching(/^(http|data)/);
  expect((await editor.readSavedForm()).items).toMatchObject([
    { questionItem: { image: { contentUri, altText: 'Club logo' } } },
    { imageItem: { image: { contentUri } } },
  ]);
});

test('duplicates an item with its image', async ({ app, editor }) => {
  await editor.openForm(readSeedForm('every-item'));

  await app.pressButton('Edit Where to find us');
  await editor.pressSheetButton('Duplicate');

  const { items } = await editor.readSavedForm();
  expect(items[2]).toEqual({ ...items[1], itemId: expect.any(String) });
});

test('reloads and reapplies nothing when the form changed elsewhere', async ({
  editor,
  google,
  page,
}) => {
  await editor.openForm(buildGoogleForm('Name'));
  const toggle = editor.getCard('Name').getByRole('switch');
  await toggle.click();
  await editor.waitUntilSaved();
  await google.editForm(editor.formId, { info: { title: 'Chess club' } });

  await toggle.click();

  await expect(
    page.getByText('This form changed elsewhere; reloaded'),
  ).toBeVisible();
  await expect(editor.getField('Form title')).toHaveValue('Chess club');
  await expect(toggle).toBeChecked();
});

test('reverts a failed edit, and saves its text on Retry', async ({
  app,
  editor,
}) => {
  await editor.openForm(buildGoogleForm('Name'));
  await editor.addWriteFault({ status: 503 });
  await app.pressButton('Edit Name');
  await editor.getField('Question').fill('Full name');
  await editor.pressSheetButton('Save');
  await expect(editor.getCard('Name')).toContainText('Couldn’t save.');

  await app.pressButton('Retry');

  await editor.getCard('Full name').waitFor();
  expect(await editor.readSavedTitles()).toEqual(['Full name']);
});

test('adds a question once when Google applies it and then answers 500', async ({
  app,
  editor,
  page,
}) => {
  await editor.openForm(buildGoogleForm('Name'));
  await editor.addWriteFault({ status: 500, isAfterHandling: true });

  await app.pressButton('Add');
  await app.pressButton('Grid');
  await editor.getField('Question').fill('Availability');
  await editor.getField('Row 1').fill('Monday\nTuesday');
  await editor.getField('Column 1').fill('Morning\nEvening');
  await editor.pressSheetButton('Save');

  expect(await editor.readSavedTitles()).toEqual(['Name', 'Availability']);
  await expect(page.getByRole('alert')).toHaveCount(0);
});
