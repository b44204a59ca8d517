import { expect, test } from './support/fixtures.mts';
import {
  EVERY_TYPE_PAGE_FILLERS,
  exitKiosk,
  getTextbox,
  importNewForm,
  listRecordedValues,
  openOfflineFill,
  selectOption,
  startKiosk,
} from './support/runnerActions.mts';
import {
  buildChoices,
  buildQuestionItem,
  EVERY_TYPE_FORM,
  FLOOR_PLAN_ITEM,
  SIGNUP_FORM,
  WIDEST_INPUTS_FORM,
} from './support/runnerForms.mts';

test.use({ plan: 'pro' });

test('acceptance check 8: the kiosk is blank after a submission, which reaches Google', async ({
  app,
  google,
  page,
}) => {
  const formId = await importNewForm({ app, google }, SIGNUP_FORM);
  await startKiosk(app);

  await getTextbox(app, 'Name').fill('Ada');
  await app.pressButton('Submit');

  await expect(page.getByRole('heading', { name: 'Thank you' })).toBeVisible();
  await expect(getTextbox(app, 'Name')).toHaveValue('');
  await expect
    .poll(() => listRecordedValues(google, formId))
    .toEqual([['Ada']]);
});

test('acceptance check 9: two offline fills are queued, then sent on reconnect', async ({
  app,
  google,
  page,
}) => {
  const formId = await importNewForm({ app, google }, SIGNUP_FORM);
  await google.addResponse(formId, { '0000000a': ['From the web'] });
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await openOfflineFill(app);
  await getTextbox(app, 'Name').fill('Ada');
  await app.pressButton('Submit');
  await app.pressButton('Fill another');
  await getTextbox(app, 'Name').fill('Grace');
  await app.pressButton('Submit');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton('Outbox, 2 unsent');
  await expect(page.getByText('Queued', { exact: true })).toHaveCount(2);

  await app.updateDeviceSettings({ isAirplaneMode: false });

  await expect(page.getByLabel('Sent: 2')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('More actions for Club signup');
  await app.pressButton('Responses');
  await expect(page.getByLabel('Responses: 3')).toBeVisible();
});

test('an imported form can be filled, with its image, from a cold start offline', async ({
  app,
  google,
  page,
}) => {
  await importNewForm(
    { app, google },
    { ...SIGNUP_FORM, items: [FLOOR_PLAN_ITEM, ...SIGNUP_FORM.items] },
  );
  await app.pressButton('Back');
  await app.updateDeviceSettings({ isAirplaneMode: true });

  await app.launchApp();
  await app.pressButton('More actions for Club signup');
  await openOfflineFill(app);

  await expect(page.getByAltText('Floor plan')).toHaveAttribute(
    'src',
    /^blob:/,
  );
  await getTextbox(app, 'Name').fill('Ada');
  await app.pressButton('Submit');
  await expect(page.getByText('1 response filled so far.')).toBeVisible();
});

test('the kiosk survives a restart and exits on a long press with an unlock', async ({
  app,
  google,
  page,
}) => {
  await importNewForm({ app, google }, SIGNUP_FORM);
  await startKiosk(app);

  await app.launchApp();
  await expect(getTextbox(app, 'Name')).toBeVisible();

  await exitKiosk(app);
  await expect(
    page.getByRole('heading', { name: 'Forms', exact: true }),
  ).toBeVisible();
});

test('the kiosk delivers each response once after a Wi-Fi outage and a restart', async ({
  app,
  google,
  page,
}) => {
  const formId = await importNewForm({ app, google }, SIGNUP_FORM);
  await startKiosk(app);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  for (const name of ['Ada', 'Ada']) {
    await getTextbox(app, 'Name').fill(name);
    await page.getByRole('button', { name: 'Submit' }).dblclick();
    await expect(
      page.getByRole('heading', { name: 'Thank you' }),
    ).toBeVisible();
    await app.launchApp();
  }

  await app.updateDeviceSettings({ isAirplaneMode: false });

  await expect
    .poll(() => listRecordedValues(google, formId))
    .toEqual([['Ada'], ['Ada']]);
});

test("an error from the form's own rule scrolls to its question", async ({
  app,
  google,
  page,
}) => {
  const fillers = Array.from({ length: 40 }, (_, index) =>
    buildQuestionItem(`Question ${index + 1}`, { textQuestion: {} }),
  );
  await importNewForm(
    { app, google },
    { ...SIGNUP_FORM, items: [...fillers, ...SIGNUP_FORM.items, ...fillers] },
    { validationRules: { '0000000a': [[6, 203, ['3'], 'Full name, please']] } },
  );
  await openOfflineFill(app);

  await app.pressButton('Submit');
  await expect(
    page.getByText('This question needs an answer.'),
  ).toBeInViewport();

  await getTextbox(app, 'Name').fill('A');
  await expect(page.getByText('Full name, please')).toBeInViewport();
});

test('a menu form that loops records the answers of each visited page', async ({
  app,
  google,
}) => {
  const menu = buildQuestionItem('Next step', {
    choiceQuestion: buildChoices('RADIO', [
      { value: 'Add my name', goToAction: 'NEXT_SECTION' },
      { value: 'Finish', goToAction: 'SUBMIT_FORM' },
    ]),
  });
  const formId = await importNewForm(
    { app, google },
    {
      ...SIGNUP_FORM,
      // Google stores a section's jump on the break that follows it.
      items: [
        menu,
        { pageBreakItem: {} },
        ...SIGNUP_FORM.items,
        { pageBreakItem: {} },
      ],
    },
    { afterSectionJumps: { 1: 'restart' } },
  );
  await openOfflineFill(app);

  await selectOption(app, 'Add my name');
  await app.pressButton('Next');
  await getTextbox(app, 'Name').fill('Ada');
  await app.pressButton('Next');
  await selectOption(app, 'Finish');
  await app.pressButton('Submit');

  await expect
    .poll(() => listRecordedValues(google, formId))
    .toEqual([['Ada', 'Finish']]);
});

test('scale steps, ratings and grid cells are 44-point targets on a small phone', async ({
  app,
  google,
  page,
}) => {
  // The list is virtualized, so a tall screen renders every question at once.
  await page.setViewportSize({ width: 320, height: 1800 });
  await importNewForm({ app, google }, WIDEST_INPUTS_FORM);
  await startKiosk(app);
  await page.getByRole('radio', { name: 'Coffee: 5' }).waitFor();

  const sizes = await page
    .getByRole('radio')
    .evaluateAll(targets =>
      targets.flatMap(target => [target.offsetWidth, target.offsetHeight]),
    );

  expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    // The Responses list is virtualized, so a tall screen renders every answer at once.
    test.use({ timezoneId, viewport: { width: 390, height: 1800 } });

    test('every question type reads back the same in Responses', async ({
      app,
      google,
      page,
    }) => {
      const formId = await importNewForm({ app, google }, EVERY_TYPE_FORM);
      await openOfflineFill(app);
      for (const fillPage of EVERY_TYPE_PAGE_FILLERS) {
        await fillPage(app);
        await app.pressButton(/^(Next|Submit)$/);
      }
      await app.pressButton('Done');
      await expect
        .poll(() => listRecordedValues(google, formId))
        .toHaveLength(1);

      await app.pressButton('Responses');
      await page.getByRole('tab', { name: 'Individual' }).click();

      const expectedTexts = [
        /^zoe@example\.org/,
        'Zoë & Co 🎉',
        'Inks\nPaper',
        'Ferry',
        'Binding',
        'Marbling',
        'Table 187',
        '0',
        '6',
        'Somewhat',
        'Very',
        'Lunch',
        'Dinner',
        '1 Mar 2026',
        '29 Feb',
        '8 Mar 2026, 02:30',
        '00:05',
        '26:00:09',
      ];
      for (const text of expectedTexts) {
        await expect(
          page
            .getByText(text, { exact: true })
            .filter({ visible: true })
            .first(),
        ).toBeVisible();
      }
    });
  });
}
