import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { pressCreate } from './support/creation.mts';
import { expect, test } from './support/fixtures.mts';

const QUIZ_TEXT = [
  'Capitals – Year 7',
  'Name: ____________',
  '',
  '1.\tWhat’s the capital of France?\u00a0(2 pts)',
  'a) Lyon   b) Paris   c) Nice',
  '2) Canberra is the capital of Australia.',
  'A. True',
  'B. False',
  '',
  'ANSWER KEY',
  '1. b',
  '2. A',
].join('\r\n');

const STUDENT_ANSWERS = [
  ['Student 1', 'Paris', 'True'],
  ['Student 2', 'Lyon', 'True'],
  ['Student 3', 'Nice', 'False'],
];

test.use({ plan: 'pro' });

test('a pasted quiz ends as exported grades', async ({
  app,
  context,
  page,
}) => {
  await app.launchSignedIn();
  await app.pressButton('New form');
  await app.pressButton(/^Paste questions/);
  await page.getByRole('textbox', { name: 'Your questions' }).fill(QUIZ_TEXT);
  await app.pressButton('Continue');
  const { responderUri } = await pressCreate(app);

  const responderPage = await context.newPage();
  for (const [name, ...choices] of STUDENT_ANSWERS) {
    await responderPage.goto(responderUri);
    await responderPage.getByRole('textbox', { name: 'Name' }).fill(name);
    for (const choice of choices) {
      await responderPage.getByRole('radio', { name: choice }).check();
    }
    await responderPage.getByRole('button', { name: 'Submit' }).click();
    await responderPage.getByText('has been recorded').waitFor();
  }
  await app.pressButton(/^Responses/);
  await page.getByLabel('Responses: 3').waitFor();
  const downloadEvent = page.waitForEvent('download');
  await app.pressButton('Export CSV');

  const file = await readFile(await (await downloadEvent).path());
  expect(parse(file, { bom: true, columns: true })).toMatchObject([
    { Name: 'Student 1', Score: '3' },
    { Name: 'Student 2', Score: '1' },
    { Name: 'Student 3', Score: '0' },
  ]);
});
