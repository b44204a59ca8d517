import { buildGoogleForm, expect, test } from './support/editor.mts';

function listTitles(count: number) {
  return Array.from({ length: count }, (_, index) => `Q${index + 1}`);
}

test('scrolls while a card is dragged at the bottom edge', async ({
  editor,
  page,
}) => {
  await editor.openForm(buildGoogleForm(...listTitles(16)));
  await editor.getCard('Q16').waitFor();

  await editor.startDrag('Q1', 700);
  await expect(editor.getCard('Q16')).toBeInViewport();
  await page.mouse.up();

  await expect
    .poll(async () => (await editor.readSavedTitles()).indexOf('Q1'))
    .toBeGreaterThan(12);
});

test('drags a card past the ones that were mounted when the drag began', async ({
  editor,
  page,
}) => {
  await editor.openForm(buildGoogleForm(...listTitles(70)));
  await editor.getCard('Q50').waitFor();

  await editor.startDrag('Q1', 760);
  await expect(editor.getCard('Q70')).toBeInViewport({ timeout: 90_000 });
  await page.mouse.up();

  await expect
    .poll(async () => (await editor.readSavedTitles()).indexOf('Q1'))
    .toBeGreaterThan(66);
});

test('mounts the last cards of a long form on scrolling', async ({
  editor,
  page,
}) => {
  await editor.openForm(buildGoogleForm(...listTitles(70)));
  await editor.getCard('Q1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(editor.getCard('Q70')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('scrolls to an item that is added at the end', async ({ app, editor }) => {
  await editor.openForm(buildGoogleForm(...listTitles(12)));

  await app.pressButton('Add');
  await app.pressButton('Text');
  await editor.getField('Title').fill('Thank you');
  await editor.pressSheetButton('Save');

  await expect(editor.getCard('Thank you')).toBeInViewport();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('scrolls while a card is dragged at the bottom edge', async ({
    editor,
  }) => {
    await editor.openForm(buildGoogleForm(...listTitles(16)));
    await editor.getCard('Q16').waitFor();

    const endTouch = await editor.startTouchDrag('Q1', 700);
    await expect(editor.getCard('Q16')).toBeInViewport();
    await endTouch();

    await expect
      .poll(async () => (await editor.readSavedTitles()).indexOf('Q1'))
      .toBeGreaterThan(12);
  });
});
