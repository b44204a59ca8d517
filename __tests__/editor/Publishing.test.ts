import { openSession } from '../support/editorSession';
import { PUBLISH_ROUTE } from '../support/FakeFormServer';

test('stores the publish state that the server returns', async () => {
  const { services } = await openSession({
    publishState: 'unpublished',
    acceptingResponses: false,
  });

  await services.publishing.setAcceptingResponses('form-1', true);

  expect(services.formCache.getState().get('form-1')).toMatchObject({
    publishState: 'published',
    acceptingResponses: true,
  });
});

test('succeeds when Google closed the form but its reply was lost', async () => {
  const { api, server, services } = await openSession();
  server.editForm({ acceptingResponses: false });
  api.rejectNextRequest(PUBLISH_ROUTE, 'provider_unavailable');

  await services.publishing.setAcceptingResponses('form-1', false);

  const cachedForm = services.formCache.getState().get('form-1');
  expect(cachedForm.acceptingResponses).toBe(false);
});
