import { act, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../support/FakeApi';
import { createFakePlatform } from '../support/fakePlatform';
import { buildChoiceQuestion, buildForm } from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import { storeForms } from '../support/storedForms';
import {
  buildFailure,
  buildReceipt,
  getStorageKey,
  listPostedLocalIds,
  readStoredText,
  storeSubmission,
  SUBMIT_ROUTE,
} from '../support/submissions';

const PUBLISH_ROUTE = 'PUT /forms/{formId}/publishState';
const CLOSED = buildFailure('form_closed');

beforeEach(() => jest.useFakeTimers());

async function renderOutbox(
  submissions,
  {
    platform = createFakePlatform(),
    form = buildForm(),
    handleSubmit = buildReceipt,
  } = {},
) {
  platform.api.setHandler(SUBMIT_ROUTE, handleSubmit);
  await storeForms(platform, [form]);
  submissions.forEach(fields => storeSubmission(platform, fields));
  const app = await renderApp({ platform, route: { name: 'Outbox' } });
  const pressButton = async name =>
    app.user.press(await screen.findByRole('button', { name }));
  return { ...app, pressButton };
}

test('says what the Outbox is for when it is empty', async () => {
  await renderOutbox([]);

  expect(screen.getByText('Nothing to send')).toBeOnTheScreen();
});

test('shows queued submissions offline, and as sent after reconnecting', async () => {
  const platform = createFakePlatform({ isOnline: false });
  await renderOutbox([{}, { localId: 'local-2' }], { platform });
  expect(await screen.findAllByText('Queued')).toHaveLength(2);

  await act(async () => platform.network.isOnline.setState(true));

  expect(await screen.findByLabelText('Sent: 2')).toBeOnTheScreen();
});

test('confirms that Google has every response once all are sent', async () => {
  await renderOutbox([{ state: 'sent' }]);

  expect(await screen.findByText(/^All sent/)).toBeOnTheScreen();
});

test('does not say "All sent" while a submission has failed', async () => {
  await renderOutbox([{ state: 'sent' }, { ...CLOSED, localId: 'local-2' }]);

  await screen.findByLabelText('Sent: 1');
  expect(screen.queryByText(/^All sent/)).not.toBeOnTheScreen();
});

test('shows the cause and the time of the next retry', async () => {
  const { pressButton } = await renderOutbox([{}], {
    handleSubmit: () => buildErrorResponse('provider_unavailable'),
  });

  await pressButton(/Next try at/);

  expect(
    await screen.findByText(/Google isn’t responding. Next try at \d\d:\d\d/),
  ).toBeOnTheScreen();
});

test('Retry in the sheet of a waiting submission sends it now', async () => {
  const { api, pressButton } = await renderOutbox([{}], {
    handleSubmit: () => buildErrorResponse('provider_unavailable'),
  });
  await pressButton(/Next try at/);
  api.setHandler(SUBMIT_ROUTE, buildReceipt);

  await pressButton('Retry');

  await waitFor(() => expect(api.listRequests(SUBMIT_ROUTE)).toHaveLength(2));
});

test('Retry all sends every failed submission', async () => {
  const { pressButton } = await renderOutbox([
    CLOSED,
    { ...buildFailure('network_error'), localId: 'local-2' },
  ]);

  await pressButton('Retry all');

  expect(await screen.findByLabelText('Sent: 2')).toBeOnTheScreen();
});

test('Reopen and send sends every closed submission of that form only', async () => {
  const { api, platform, user } = await renderOutbox([
    CLOSED,
    { ...CLOSED, localId: 'local-2' },
    { ...CLOSED, localId: 'local-3', formId: 'form-2' },
  ]);
  api.setHandler(PUBLISH_ROUTE, ({ body }) => ({
    ...body,
    publishState: 'published',
  }));

  const [button] = await screen.findAllByRole('button', {
    name: 'Reopen and send',
  });
  await user.press(button);

  await screen.findByLabelText('Sent: 2');
  expect(listPostedLocalIds(platform)).toEqual(['local-1', 'local-2']);
});

test('a form that cannot be reopened shows the error and sends nothing', async () => {
  const { api, platform, pressButton } = await renderOutbox([CLOSED]);
  api.rejectNextRequest(PUBLISH_ROUTE, 'rate_limited');

  await pressButton('Reopen and send');

  expect(await screen.findByText(/Couldn’t reopen the form/)).toBeOnTheScreen();
  expect(listPostedLocalIds(platform)).toEqual([]);
});

test('a legacy form is referred to the web editor for reopening', async () => {
  const form = buildForm({ publishState: 'legacy' });
  const { pressButton } = await renderOutbox([CLOSED], { form });

  await pressButton('Reopen and send');

  expect(
    await screen.findByText(/only be reopened in Google Forms/),
  ).toBeOnTheScreen();
});

test('a rejection names a removed question by the title that it had', async () => {
  const problem = {
    reason: 'questionRemoved',
    questionId: 'name',
    questionTitle: '',
    ruleMessage: '',
  };
  const body = { code: 'submission_rejected', message: '', problem };

  await renderOutbox([{}], {
    handleSubmit: () => new Response(JSON.stringify(body), { status: 422 }),
  });

  expect(
    await screen.findByText('“Name” was removed from the form.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit answers' })).toBeEnabled();
});

test('a submission of unknown outcome offers no correction', async () => {
  await renderOutbox([buildFailure('provider_unavailable')]);

  await screen.findByRole('button', { name: 'Retry' });
  expect(
    screen.queryByRole('button', { name: 'Edit answers' }),
  ).not.toBeOnTheScreen();
});

test('Send again delivers a submission that may already be recorded', async () => {
  const { pressButton } = await renderOutbox([
    buildFailure('delivery_ambiguous'),
  ]);
  await screen.findByText(/May already be recorded/);

  await pressButton('Send again');

  expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
});

test('the sheet of a failed submission shows its answers', async () => {
  const { pressButton } = await renderOutbox([CLOSED]);

  await pressButton(/Form closed/);

  expect(await screen.findByText('Amara')).toBeOnTheScreen();
});

test('Delete erases the answers only after confirmation', async () => {
  const { platform, pressButton } = await renderOutbox([CLOSED]);

  await pressButton('Delete');
  expect(readStoredText(platform)).toContain('Amara');
  await pressButton('Delete response');

  await waitFor(() => expect(readStoredText(platform)).not.toContain('Amara'));
});

test('reports a corrupt record', async () => {
  const platform = createFakePlatform();
  platform.keyValueStorage.entries.set(getStorageKey('corrupt'), '{"vers');

  await renderOutbox([], { platform });

  expect(
    await screen.findByText('1 saved response can’t be read'),
  ).toBeOnTheScreen();
});

test('exports the unsent answers of every form, without Pro', async () => {
  const { platform, pressButton } = await renderOutbox(
    [
      { ...CLOSED, answers: { drink: ['Tea'], name: ['=1+1'] } },
      { ...CLOSED, localId: 'local-2', formId: 'copy', formTitle: 'Copy' },
      { localId: 'local-3', state: 'sent' },
    ],
    { form: buildForm({ items: [buildChoiceQuestion()] }) },
  );

  await pressButton('Export unsent answers');

  await waitFor(() => expect(platform.exportedFiles).toHaveLength(1));
  const lines = platform.exportedFiles[0].text.trim().split('\r\n');
  expect(lines.map(line => line.replace(/^.*?,/, ''))).toEqual([
    'Form,Status,Drink,Name,Name (2)',
    'Club signup,Form closed,Tea,"\'=1+1",',
    'Copy,Form closed,,,Amara',
  ]);
});
