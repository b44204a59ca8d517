import { FormCache } from '../../src/forms/FormCache';
import { createDeferred } from '../support/deferred';
import { buildForm, buildQuestion } from '../support/formBuilders';
import { createTestContext } from '../support/startServices';
import { storeForms } from '../support/storedForms';

test('loads a stored form without a request', async () => {
  const context = await createTestContext();
  await storeForms(context.platform, [buildForm()]);

  expect(await new FormCache(context).loadForm('form-1')).toEqual(buildForm());
  expect(context.platform.api.listRequests()).toEqual([]);
});

test('keeps a write that finished while a fetch was in flight', async () => {
  const context = await createTestContext();
  const formCache = new FormCache(context);
  const reply = createDeferred();
  context.platform.api.setHandler('GET /forms/{formId}', () => reply.promise);
  const fetchedForm = formCache.fetchForm('form-1');

  formCache.storeForm(buildForm({ revisionId: 'revision-2' }), 'write');
  reply.resolve(buildForm({ revisionId: 'revision-1' }));

  expect(await fetchedForm).toMatchObject({ revisionId: 'revision-2' });
});

test('keeps the identity of unchanged items', async () => {
  const formCache = new FormCache(await createTestContext());
  const item = buildQuestion();
  formCache.storeForm(buildForm({ items: [item] }), 'fetch');

  formCache.storeForm(
    buildForm({ title: 'Chess club', items: [buildQuestion()] }),
    'write',
  );

  expect(formCache.getState().get('form-1').items[0]).toBe(item);
});
