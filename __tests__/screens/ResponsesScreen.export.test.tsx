import { act, screen, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';
import { createDeferred } from '../support/deferred';
import { grantPro } from '../support/entitlement';
import { buildErrorResponse } from '../support/FakeApi';
import {
  createResponsesPlatform,
  renderLoadedResponses,
  renderResponses,
  serveResponses,
  SURVEY_RESPONSES,
} from '../support/renderResponses';
import {
  buildResponse,
  buildResponseBatch,
  RESPONSES_ROUTE,
} from '../support/responseBuilders';

let platform;

async function waitForExportedNames() {
  await waitFor(() => expect(platform.exportedFiles).toHaveLength(1));
  return parse(platform.exportedFiles[0].text, {
    bom: true,
    columns: true,
  }).map(row => row.Name);
}

beforeEach(async () => {
  jest.useFakeTimers();
  platform = await createResponsesPlatform();
});

test('a free account sees the upgrade sheet and gets no file', async () => {
  const { pressControl } = await renderLoadedResponses(platform);

  await pressControl('button', 'Export CSV');

  expect(await screen.findByText(/with Formfern Pro/)).toBeOnTheScreen();
  expect(platform.exportedFiles).toEqual([]);
});

describe('with Pro', () => {
  beforeEach(() => grantPro(platform));

  test('refreshes before it exports', async () => {
    const { pressControl } = await renderLoadedResponses(platform);
    serveResponses(platform, [
      buildResponse(3, { answers: { name: ['Dev'] } }),
      ...SURVEY_RESPONSES,
    ]);

    await pressControl('button', 'Export CSV');

    expect(await waitForExportedNames()).toEqual([
      'Ada',
      'Bob',
      'Chloé',
      'Dev',
    ]);
  });

  test('exports every response while a filter is applied', async () => {
    const { pressControl } = await renderLoadedResponses(platform);
    await pressControl('button', /^Coffee:/);

    await pressControl('button', 'Export CSV');

    expect(await waitForExportedNames()).toHaveLength(3);
  });

  test('says how old the responses are before an offline export', async () => {
    const { pressControl } = await renderLoadedResponses(platform);
    await act(async () => platform.network.isOnline.setState(false));

    await pressControl('button', 'Export CSV');
    expect(
      await screen.findByText(/3 responses, last updated today at/),
    ).toBeOnTheScreen();
    await pressControl('button', 'Export');

    expect(await waitForExportedNames()).toHaveLength(3);
  });

  test('refuses to export an incomplete load', async () => {
    platform.api.setHandler(RESPONSES_ROUTE, ({ query }) =>
      query.cursor
        ? buildErrorResponse('provider_unavailable')
        : buildResponseBatch(SURVEY_RESPONSES, { hasMore: true }),
    );
    const { pressControl } = await renderResponses(platform);
    await screen.findByText('Only some responses have loaded.');

    await pressControl('button', 'Export CSV');

    expect(
      await screen.findByText(/Google isn’t responding/),
    ).toBeOnTheScreen();
    expect(platform.exportedFiles).toEqual([]);
  });

  test('shares nothing after Cancel', async () => {
    const { pressControl } = await renderLoadedResponses(platform);
    const reply = createDeferred();
    platform.api.setHandler(RESPONSES_ROUTE, () => reply.promise);
    await pressControl('button', 'Export CSV');

    await pressControl('button', 'Cancel export');
    reply.resolve(buildResponseBatch(SURVEY_RESPONSES));

    await screen.findByText(/^Updated today/);
    expect(platform.exportedFiles).toEqual([]);
  });

  test('reports a file that cannot be written', async () => {
    jest
      .spyOn(platform.sharing, 'createCsvFile')
      .mockRejectedValue(new Error('ENOSPC'));
    const { pressControl } = await renderLoadedResponses(platform);

    await pressControl('button', 'Export CSV');

    expect(
      await screen.findByText(/Couldn’t create the file/),
    ).toBeOnTheScreen();
  });
});
