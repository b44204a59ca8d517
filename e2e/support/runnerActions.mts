import type { PreviewApp } from '../../dev/scripts/PreviewApp.mts';

const EXIT_PRESS_DURATION_MS = 2_500;

/** Signs in and imports the form, which leaves the app in its Editor. Returns its id. */
export async function importNewForm({ app, google }, form, webSettings = {}) {
  const { formId } = await google.addForm(app.email, form, { webSettings });
  await app.launchSignedIn();
  const rulesResponse = app.page.waitForResponse(/responderRules$/);
  await app.importForm(formId);
  await (await rulesResponse).finished();
  return formId;
}

export async function openOfflineFill(app: PreviewApp) {
  await app.pressButton('Collect');
  await app.pressButton(/^Offline fill/);
}

export async function openKioskSheet(app: PreviewApp) {
  await app.pressButton('Collect');
  await app.pressButton(/^Kiosk/);
}

export async function startKiosk(app: PreviewApp) {
  await openKioskSheet(app);
  await app.pressButton('Start kiosk');
  await app.page.getByRole('button', { name: 'Exit kiosk' }).waitFor();
}

export function exitKiosk({ page }: PreviewApp) {
  return page
    .getByRole('button', { name: 'Exit kiosk' })
    .click({ delay: EXIT_PRESS_DURATION_MS });
}

/** The sorted values of each response that Google has recorded. */
export async function listRecordedValues(google, formId: string) {
  const { responses } = await google.getForm(formId);
  return responses.map(({ answers }) =>
    Object.values(answers)
      .flatMap(({ textAnswers }) => textAnswers.answers)
      .map(({ value }) => value)
      .sort(),
  );
}

export function getTextbox({ page }: PreviewApp, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function selectOption({ page }: PreviewApp, name: string) {
  return page
    .getByRole('radio', { name, exact: true })
    .or(page.getByRole('checkbox', { name, exact: true }))
    .click();
}

async function pickValue(app: PreviewApp, buttonName: string, value: string) {
  const input = app.page.getByLabel('Picker value');
  await app.pressButton(buttonName);
  await input.fill(value);
  await app.pressButton('Confirm');
  await input.waitFor({ state: 'detached' });
}

/** One function per page of EVERY_TYPE_FORM, which answers each of its questions. */
export const EVERY_TYPE_PAGE_FILLERS = [
  async (app: PreviewApp) => {
    await getTextbox(app, 'Email').fill('zoe@example.org');
    await getTextbox(app, 'Your name').fill('Zoë & Co 🎉');
    await getTextbox(app, 'What do you hope to learn?').fill('Inks\nPaper');
  },
  async (app: PreviewApp) => {
    await app.pressButton('Table: Choose');
    await app.page.getByLabel('Search options').fill('187');
    await selectOption(app, 'Table 187');
    await app.page.getByRole('radio', { name: 'Other' }).click();
    await getTextbox(app, 'How will you get here?: other answer').fill('Ferry');
    await selectOption(app, 'Binding');
    await app.page.getByRole('checkbox', { name: 'Other' }).click();
    await getTextbox(app, 'Topics: other answer').fill('Marbling');
  },
  async (app: PreviewApp) => {
    const optionNames = [
      '0',
      '6 of 7',
      'Talks: Somewhat',
      'Practice: Very',
      'Monday: Lunch',
      'Monday: Dinner',
    ];
    for (const name of optionNames) {
      await selectOption(app, name);
    }
  },
  async (app: PreviewApp) => {
    await pickValue(app, 'Arrival: Choose a date', '2026-03-01');
    await pickValue(app, 'Birthday: Choose a date', '2024-02-29');
    await pickValue(app, 'Departure: Choose a date', '2026-03-08');
    await pickValue(app, 'Departure: Choose a time', '02:30');
    await pickValue(app, 'Wake-up call: Choose a time', '00:05');
    await getTextbox(app, 'Journey time: Hours').fill('26');
    await getTextbox(app, 'Journey time: Seconds').fill('9');
  },
];
