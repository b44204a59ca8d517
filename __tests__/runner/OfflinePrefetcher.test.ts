import { EDIT_DEBOUNCE_MS } from '../../src/runner/OfflinePrefetcher';
import { createFakePlatform } from '../support/fakePlatform';
import { buildForm, buildQuestion } from '../support/formBuilders';
import { buildRules } from '../support/runnerBuilders';
import { startServices } from '../support/startServices';

const RULES_ROUTE = 'GET /forms/{formId}/responderRules';
const RULES = buildRules({ blockers: ['oneResponseOnly'] });
const FORM = buildForm({ items: [buildQuestion()] });

function buildFormWithImage(uri, revisionId = `revision-of-${uri}`) {
  const image = { uri, altText: '' };
  return buildForm({ revisionId, items: [{ ...buildQuestion(), image }] });
}

async function startPrefetcher() {
  jest.useFakeTimers();
  const platform = createFakePlatform();
  platform.api.setHandler(RULES_ROUTE, () => RULES);
  // Each file's content is the URL that it was downloaded from.
  const files = new Map();
  const { downloadImage, findImageUri, deleteDirectory } = platform.imageFiles;
  downloadImage.mockImplementation(async (url, path) => files.set(path, url));
  findImageUri.mockImplementation(async path => files.get(path) ?? null);
  deleteDirectory.mockImplementation(async directory =>
    files.delete(`${directory}/image.png`),
  );
  const services = await startServices(platform);
  async function storeForm(form, source) {
    services.formCache.storeForm(form, source);
    await jest.advanceTimersByTimeAsync(1);
  }
  return { ...services, platform, files, storeForm };
}

test('keeps the rules of a newly created form across a restart', async () => {
  const { platform, storeForm } = await startPrefetcher();
  await storeForm(FORM, 'write');

  const { responderRules } = await startServices(platform);
  await responderRules.loadRules(FORM.formId);

  expect(responderRules.getState().get(FORM.formId)).toEqual(RULES);
});

test('requests the rules once after a run of edits', async () => {
  const { platform, storeForm } = await startPrefetcher();
  await storeForm(FORM, 'fetch');

  for (const title of ['One', 'Two', 'Three']) {
    await storeForm({ ...FORM, title }, 'write');
  }
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);

  expect(platform.api.listRequests(RULES_ROUTE)).toHaveLength(2);
});

test('requests the rules at once when the form is reopened', async () => {
  const { platform, storeForm } = await startPrefetcher();
  await storeForm({ ...FORM, acceptingResponses: false }, 'fetch');

  await storeForm(FORM, 'write');

  expect(platform.api.listRequests(RULES_ROUTE)).toHaveLength(2);
});

test('repeats a failed request on reconnect', async () => {
  const { platform, responderRules, storeForm } = await startPrefetcher();
  platform.network.isOnline.setState(false);
  await storeForm(FORM, 'fetch');

  platform.network.isOnline.setState(true);
  await jest.advanceTimersByTimeAsync(1);

  expect(responderRules.getState().get(FORM.formId)).toEqual(RULES);
});

test("downloads an image into the account's directory", async () => {
  const { files, storeForm } = await startPrefetcher();

  await storeForm(buildFormWithImage('https://images.test/a'), 'fetch');

  expect([...files.keys()]).toEqual([expect.stringMatching(/^1001\/form-1\//)]);
});

test('keeps only the new file of a replaced image', async () => {
  const { files, storeForm } = await startPrefetcher();
  await storeForm(buildFormWithImage('https://images.test/a'), 'fetch');

  await storeForm(buildFormWithImage('https://images.test/b'), 'fetch');

  expect([...files.values()]).toEqual(['https://images.test/b']);
});

test('does not download an image again within one revision', async () => {
  const { platform, storeForm } = await startPrefetcher();
  await storeForm(buildFormWithImage('https://images.test/a', '1'), 'fetch');

  await storeForm(buildFormWithImage('https://images.test/b', '1'), 'fetch');

  expect(platform.imageFiles.downloadImage).toHaveBeenCalledTimes(1);
});

test('keeps the earlier file when a download fails', async () => {
  const { platform, formImages, storeForm } = await startPrefetcher();
  await storeForm(buildFormWithImage('https://images.test/a'), 'fetch');
  platform.imageFiles.downloadImage.mockRejectedValue(new Error('status=403'));

  await storeForm(buildFormWithImage('https://images.test/b'), 'fetch');

  expect(await formImages.findImageUri('form-1', 'item-name')).toBe(
    'https://images.test/a',
  );
});
