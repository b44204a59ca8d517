import { captureScreen } from '../support/captureScreen.mts';
import { expect, test } from '../support/fixtures.mts';
import {
  EVERY_TYPE_PAGE_FILLERS,
  getTextbox,
  importNewForm,
  openKioskSheet,
  openOfflineFill,
  selectOption,
  startKiosk,
} from '../support/runnerActions.mts';
import {
  buildChoices,
  buildQuestionItem,
  EVERY_TYPE_FORM,
  FLOOR_PLAN_ITEM,
  SIGNUP_FORM,
  WIDEST_INPUTS_FORM,
} from '../support/runnerForms.mts';

const CLOSED_SETTINGS = {
  publishSettings: { publishState: { isPublished: true } },
};
const CAFE_FORM = {
  info: { title: 'How was your visit?' },
  items: [
    buildQuestionItem('What did you order?', {
      choiceQuestion: buildChoices('RADIO', [
        'Coffee',
        'Tea',
        'Something to eat',
      ]),
      required: true,
    }),
    buildQuestionItem('How was the service?', {
      ratingQuestion: { ratingScaleLevel: 5, iconType: 'STAR' },
    }),
    buildQuestionItem('Anything we could do better?', {
      textQuestion: { paragraph: true },
    }),
    { title: 'Come again', pageBreakItem: {} },
    {
      title: 'We’re opening a garden',
      description: 'From April, you can sit outside behind the bakery.',
      textItem: {},
    },
    FLOOR_PLAN_ITEM,
  ],
};

/** Makes every later write to the preview's storage fail. */
function failStorageWrites(page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new Error('scripted storage error');
    };
  });
}

/** Opens the Outbox with a response that no longer fits its form. Returns the form id. */
async function openOutboxWithRejection({ app, google }) {
  const formId = await importNewForm({ app, google }, SIGNUP_FORM);
  await app.updateDeviceSettings({ isAirplaneMode: true });
  await openOfflineFill(app);
  await getTextbox(app, 'Name').fill('Amara Okafor');
  await app.pressButton('Submit');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await google.editForm(formId, {
    items: ['First name', 'Surname'].map(title =>
      buildQuestionItem(title, { textQuestion: {}, required: true }),
    ),
  });
  await app.updateDeviceSettings({ isAirplaneMode: false });
  await app.pressButton(/^Outbox/);
  return formId;
}

test('collect sheet without Pro', async ({ app, google, page }) => {
  await importNewForm({ app, google }, CAFE_FORM);
  await app.pressButton('Collect');
  await captureScreen(page, 'collect-free');
});

test.describe(() => {
  test.use({ plan: 'pro' });

  test('kiosk', async ({ app, google, page }) => {
    await page.clock.install();
    const formId = await importNewForm({ app, google }, CAFE_FORM);
    await app.updateDeviceSettings({ unlockResult: 'unavailable' });
    await app.pressButton('Collect');
    await captureScreen(page, 'collect');
    await app.pressButton(/^Kiosk/);
    await expect(page.getByText('Set up a screen lock first')).toBeVisible();
    await captureScreen(page, 'kiosk-no-screen-lock');
    await app.updateDeviceSettings({ unlockResult: 'succeeds' });
    await app.pressButton('Check again');
    await captureScreen(page, 'kiosk-start');

    await app.pressButton('Start kiosk');
    await selectOption(app, 'Coffee');
    await selectOption(app, '4 of 5');
    await captureScreen(page, 'kiosk');
    await app.pressButton('Start over');
    await captureScreen(page, 'kiosk-start-over');
    await app.pressButton('Keep going');
    await app.pressButton('Next');
    await captureScreen(page, 'kiosk-content');
    await page.clock.fastForward(100_000);
    await captureScreen(page, 'kiosk-idle');
    await app.pressButton('I’m still here');

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
    await app.pressButton('Submit');
    await captureScreen(page, 'kiosk-thank-you');
    await page.clock.resume();

    await google.editForm(formId, CLOSED_SETTINGS);
    await app.launchApp();
    await expect(page.getByText('Not taking answers')).toBeVisible();
    await captureScreen(page, 'kiosk-paused');
  });

  test('kiosk with the widest inputs', async ({ app, google, page }) => {
    await importNewForm({ app, google }, WIDEST_INPUTS_FORM);
    await startKiosk(app);
    await selectOption(app, '8');
    await selectOption(app, '7 of 10');
    await captureScreen(page, 'kiosk-scale');
    await app.pressButton('Where did you sit?: Choose');
    await selectOption(app, 'B');
    await captureScreen(page, 'kiosk-grid-picker');
  });

  test('kiosk with full storage', async ({ app, google, page }) => {
    await importNewForm({ app, google }, SIGNUP_FORM);
    await startKiosk(app);
    await getTextbox(app, 'Name').fill('Amara Okafor');
    await failStorageWrites(page);
    await app.pressButton('Submit');
    await page.getByText(/Couldn’t save this response/).waitFor();
    await captureScreen(page, 'kiosk-storage-full');
  });

  test('content that cannot be shown', async ({ app, google, page }) => {
    const items = [
      {
        title: 'Floor plan',
        imageItem: { image: { contentUri: 'data:image/png;base64,AAAA' } },
      },
      {
        title: 'Welcome video',
        videoItem: {
          video: { youtubeUri: 'https://www.youtube.com/watch?v=example' },
        },
      },
      ...SIGNUP_FORM.items,
    ];
    await importNewForm({ app, google }, { ...SIGNUP_FORM, items });
    await openOfflineFill(app);
    await page
      .getByText('This image couldn’t be loaded.')
      .filter({ visible: true })
      .waitFor();
    await captureScreen(page, 'fill-missing-content');
  });

  test('kiosk with long text', async ({ app, google, page }) => {
    const longText =
      'Year 9 residential trip to the Lake District: consent, medical details and everything else that the teachers need to know before the coach leaves 🚌';
    await importNewForm(
      { app, google },
      {
        info: { title: longText, description: longText },
        items: [
          buildQuestionItem(longText, {
            choiceQuestion: buildChoices('CHECKBOX', [
              longText,
              'أوافق على مشاركة ابني في الرحلة',
            ]),
          }),
        ],
      },
    );
    await startKiosk(app);
    await captureScreen(page, 'kiosk-long-text');
    await app.pressButton('Submit');
    await captureScreen(page, 'kiosk-blank-response');
  });

  test('offline fill', async ({ app, google, page }) => {
    await importNewForm({ app, google }, EVERY_TYPE_FORM);
    await openOfflineFill(app);
    for (const [index, fillPage] of EVERY_TYPE_PAGE_FILLERS.entries()) {
      await captureScreen(page, `fill-page-${index + 1}-blank`);
      await fillPage(app);
      await captureScreen(page, `fill-page-${index + 1}`);
      await app.pressButton(/^(Next|Submit)$/);
    }
    await captureScreen(page, 'fill-saved');

    await app.pressButton('Fill another');
    await getTextbox(app, 'Email').fill('zoe@example');
    await app.pressButton('Next');
    await captureScreen(page, 'fill-errors');
    await EVERY_TYPE_PAGE_FILLERS[0](app);
    await app.pressButton('Next');
    await app.pressButton('Table: Choose');
    await captureScreen(page, 'fill-dropdown');
    await page.getByLabel('Search options').fill('Terrace');
    await captureScreen(page, 'fill-dropdown-no-match');
    await app.updateDeviceSettings({ isAirplaneMode: true });
    await app.launchApp();
    await app.pressButton(/^More actions for/);
    await openOfflineFill(app);
    await expect(page.getByText(/^Restored the response/)).toBeVisible();
    await captureScreen(page, 'fill-restored-offline');
  });

  test('readiness', async ({ app, google, page }) => {
    await importNewForm(
      { app, google },
      { ...SIGNUP_FORM, ...CLOSED_SETTINGS },
      { isLimitedToOneResponse: true, alwaysSendsCopy: true },
    );
    await openOfflineFill(app);
    await expect(page.getByText('This form is closed')).toBeVisible();
    await captureScreen(page, 'fill-closed');
    await app.pressButton('Back');
    await openKioskSheet(app);
    await expect(page.getByText('This form is closed')).toBeVisible();
    await captureScreen(page, 'kiosk-closed');
    await app.pressButton('Reopen form');
    await expect(page.getByText('Not ready to collect')).toBeVisible();
    await captureScreen(page, 'kiosk-blocked');
    await page.keyboard.press('Escape');
    await openOfflineFill(app);
    await expect(page.getByText('Not ready to collect')).toBeVisible();
    await captureScreen(page, 'fill-blocked');
  });

  test('loading and error', async ({ app, google, page }) => {
    const { formId } = await google.addForm(app.email, SIGNUP_FORM);
    await page.route(/responderRules$/, route => route.abort());
    await app.launchSignedIn();
    await app.importForm(formId);
    await openOfflineFill(app);
    await expect(page.getByText('Couldn’t check this form')).toBeVisible();
    await captureScreen(page, 'fill-error');
    await page.route(/responderRules$/, () => {});
    await app.pressButton('Try again');
    await captureScreen(page, 'fill-loading');
    await app.pressButton('Back');
    await openKioskSheet(app);
    await captureScreen(page, 'kiosk-checking');
    await app.updateDeviceSettings({ isAirplaneMode: true });
    await app.launchApp();
    await app.pressButton(/^More actions for/);
    await openKioskSheet(app);
    await page.getByText('Reconnect to load this.').waitFor();
    await captureScreen(page, 'kiosk-offline-uncached');
  });

  test('correction', async ({ app, google, page }) => {
    await openOutboxWithRejection({ app, google });
    await app.pressButton('Edit answers');
    await getTextbox(app, 'First name').fill('Amara');
    await captureScreen(page, 'fill-correction');
    await app.pressButton('Back');
    await page.getByText('Discard your changes?').waitFor();
    await captureScreen(page, 'fill-correction-discard');
    await page.keyboard.press('Escape');
    await page.getByText('Discard your changes?').waitFor({ state: 'hidden' });
    await getTextbox(app, 'Surname').fill('Okafor');
    await app.pressButton('Submit');
    await captureScreen(page, 'fill-correction-confirm');
    await app.pressButton('Submit anyway');
    await page.getByText('Answers updated').waitFor();
    await captureScreen(page, 'fill-correction-saved');
  });

  test('correction of a deleted response', async ({ app, google, page }) => {
    const formId = await openOutboxWithRejection({ app, google });
    const emptyOutbox = page.getByText('Nothing to send');
    await page.route(`**/forms/${formId}`, async route => {
      await emptyOutbox.waitFor({ state: 'attached' });
      await route.continue();
    });
    await app.pressButton('Edit answers');
    await app.pressButton('Delete');
    await app.pressButton('Delete response');
    await page.getByText('Nothing to correct').waitFor();
    await captureScreen(page, 'fill-correction-deleted');
  });

  test('offline fill after Pro ends', async ({ app, google, page }) => {
    await importNewForm({ app, google }, SIGNUP_FORM);
    await app.updateDeviceSettings({ isAirplaneMode: true });
    await openOfflineFill(app);
    await page.route('**/entitlement', route =>
      route.fulfill({
        json: {
          isPro: false,
          status: 'expired',
          grantedBy: null,
          expiresAt: null,
        },
      }),
    );
    await app.updateDeviceSettings({ isAirplaneMode: false });
    await page.getByText('Offline fill needs Pro').waitFor();
    await captureScreen(page, 'fill-needs-pro');
  });
});
