import { FormList } from '../../src/forms/FormList';
import { countNewResponses } from '../../src/forms/formRef';
import { startFormServices } from '../../src/forms/startFormServices';
import { createDeferred } from '../support/deferred';
import { buildForm } from '../support/formBuilders';
import { createTestContext } from '../support/startServices';
import { buildOverview } from '../support/storedForms';

const OVERVIEW_ROUTE = 'GET /forms/{formId}/overview';
const form = buildForm();

async function startFormList() {
  const context = await createTestContext();
  const { api } = context.platform;
  const { formList, formCache } = await startFormServices(context);
  formList.addForm(form);
  return {
    context,
    api,
    formList,
    formCache,
    getFormRef: () => formList.getFormRef(form.formId),
    receiveOverview(fields) {
      api.setHandler(OVERVIEW_ROUTE, async () =>
        buildOverview(form, await fields),
      );
      return formList.refreshOverview(form.formId);
    },
  };
}

async function reloadFormRefs(context) {
  // Writes are serialized, so this one finishes after the list's own.
  await context.storage.deleteRecords([]);
  const formList = new FormList(context);
  await formList.loadFromStorage();
  return formList.getState();
}

test('restores its rows after a restart', async () => {
  const { context, formList } = await startFormList();

  expect(await reloadFormRefs(context)).toEqual(formList.getState());
});

test('skips a corrupt record and keeps the others', async () => {
  const { context } = await startFormList();
  await context.storage.writeEncodedRecords({ 'formRef/broken': '{"vers' });

  expect(await reloadFormRefs(context)).toMatchObject([
    { formId: form.formId },
  ]);
});

test('keeps one row, with its count, for a form that is added twice', async () => {
  const { formList, receiveOverview } = await startFormList();
  await receiveOverview({ responseCount: 7 });

  formList.addForm(form);

  expect(formList.getState()).toMatchObject([{ responseCount: 7 }]);
});

test('moves an edited form to the top with its new title', async () => {
  jest.useFakeTimers();
  const { formList, formCache } = await startFormList();
  jest.advanceTimersByTime(1_000);
  formList.addForm(buildForm({ formId: 'form-2' }));
  jest.advanceTimersByTime(1_000);

  formCache.storeForm({ ...form, title: 'Chess club' }, 'write');

  expect(formList.getState()[0].title).toBe('Chess club');
});

test('counts as new only the responses that arrive after the first count', async () => {
  const { getFormRef, receiveOverview } = await startFormList();

  await receiveOverview({ responseCount: 87 });
  await receiveOverview({ responseCount: 90 });

  expect(countNewResponses(getFormRef())).toBe(3);
});

test('counts a response as new after others were deleted', async () => {
  const { getFormRef, receiveOverview } = await startFormList();

  await receiveOverview({ responseCount: 10 });
  await receiveOverview({ responseCount: 0 });
  await receiveOverview({ responseCount: 1 });

  expect(countNewResponses(getFormRef())).toBe(1);
});

test('ignores a cached count that is lower than the one just seen', async () => {
  const { formList, getFormRef, receiveOverview } = await startFormList();
  formList.markResponsesSeen(form.formId, 5);

  await receiveOverview({ responseCount: 4 });

  expect(getFormRef().responseCount).toBe(5);
});

test('keeps an edit that was saved while an overview was in flight', async () => {
  const { formCache, getFormRef, receiveOverview } = await startFormList();
  const reply = createDeferred();
  const refresh = receiveOverview(reply.promise);

  formCache.storeForm({ ...form, acceptingResponses: false }, 'write');
  reply.resolve({ acceptingResponses: true });
  await refresh;

  expect(getFormRef().acceptingResponses).toBe(false);
});

test('does not restore a removed row from a late overview', async () => {
  const { context, formList, receiveOverview } = await startFormList();
  const refresh = receiveOverview({ responseCount: 3 });

  formList.removeForm(form.formId);
  await refresh;

  expect(await reloadFormRefs(context)).toEqual([]);
});

test('does not mark a form as unavailable when Google fails', async () => {
  const { api, formList, getFormRef } = await startFormList();
  api.rejectNextRequest(OVERVIEW_ROUTE, 'provider_unavailable');

  await expect(formList.refreshOverview(form.formId)).rejects.toThrow(
    'provider_unavailable',
  );

  expect(getFormRef().isUnavailable).toBe(false);
});

test('makes a form available again once it is shared again', async () => {
  const { api, formList, getFormRef, receiveOverview } = await startFormList();
  api.rejectNextRequest(OVERVIEW_ROUTE, 'form_not_found');
  await formList.refreshOverview(form.formId);

  await receiveOverview({});

  expect(getFormRef().isUnavailable).toBe(false);
});

test('reports a removal to its listeners', async () => {
  const { formList } = await startFormList();
  const listener = jest.fn();
  formList.onFormRemoved(listener);

  formList.removeForm(form.formId);

  expect(listener).toHaveBeenCalledWith(form.formId);
});
