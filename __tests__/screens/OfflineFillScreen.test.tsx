import { screen, waitFor } from '@testing-library/react-native';
import { EXPIRED_ENTITLEMENT, grantPro } from '../support/entitlement';
import { createFakePlatform } from '../support/fakePlatform';
import { buildChoiceQuestion, buildQuestion } from '../support/formBuilders';
import {
  createRunnerPlatform,
  FORM_ROUTE,
  listStorageKeysContaining,
  listSubmittedBodies,
  renderOfflineFill,
  RULES_ROUTE,
} from '../support/renderRunner';
import { buildRules } from '../support/runnerBuilders';
import { disposeServices, startServices } from '../support/startServices';
import { SUBMIT_ROUTE } from '../support/submissions';

const findNameInput = () => screen.findByPlaceholderText('Your answer');
const findButton = name => screen.findByRole('button', { name });

async function startOfflineResponse(name) {
  const platform = await createRunnerPlatform({ isOnline: false });
  const result = await renderOfflineFill(platform);
  await result.user.type(await findNameInput(), name);
  return result;
}

test('counts the responses filled in a row', async () => {
  const { user } = await startOfflineResponse('Ada');
  await user.press(await findButton('Submit'));

  await user.press(await findButton('Fill another'));
  await user.type(await findNameInput(), 'Grace');
  await user.press(await findButton('Submit'));

  expect(
    await screen.findByText('2 responses filled so far.'),
  ).toBeOnTheScreen();
});

describe('an unfinished response', () => {
  test('is restored after the app is killed', async () => {
    const { platform, unmount } = await startOfflineResponse('Ada');

    unmount();
    await renderOfflineFill(platform);

    expect(await findNameInput()).toHaveDisplayValue('Ada');
  });

  test('leaves only the queued submission in storage once submitted', async () => {
    const { platform, user } = await startOfflineResponse('Ada');

    await user.press(await findButton('Submit'));

    expect(listStorageKeysContaining(platform, 'Ada')).toEqual([
      expect.not.stringContaining('fillDraft'),
    ]);
  });

  test('is not restored when the app is killed just after queuing it', async () => {
    const { platform, user, unmount } = await startOfflineResponse('Ada');
    const removeMany = jest
      .spyOn(platform.keyValueStorage, 'removeMany')
      .mockResolvedValue(undefined);
    await user.press(await findButton('Submit'));

    unmount();
    removeMany.mockRestore();
    await renderOfflineFill(platform);

    expect(await findNameInput()).toHaveDisplayValue('');
  });

  test('is not restored when it was queued but cannot be deleted', async () => {
    const { platform, user, unmount } = await startOfflineResponse('Ada');
    jest
      .spyOn(platform.keyValueStorage, 'removeMany')
      .mockRejectedValue(new Error('database or disk is full'));
    await user.press(await findButton('Submit'));

    unmount();
    await renderOfflineFill(platform);

    expect(await findNameInput()).toHaveDisplayValue('');
  });

  test('is erased by a confirmed Start over', async () => {
    const { platform, user } = await startOfflineResponse('Ada');

    await user.press(await findButton('Start over'));
    await user.press(await findButton('Clear answers'));

    expect(await findNameInput()).toHaveDisplayValue('');
    expect(listStorageKeysContaining(platform, 'Ada')).toEqual([]);
  });
});

describe('readiness', () => {
  test.each([
    [{ ruleFields: { blockers: ['signInRequired'] } }, /Anyone with the link/],
    [{ ruleFields: { blockers: ['oneResponseOnly'] } }, /Limit to 1 response/],
    [{ ruleFields: { blockers: ['fileUpload'] } }, /Delete the file upload/],
    [{ formFields: { emailCollection: 'verified' } }, /type their email/],
    [{ items: [] }, /Add a question first/],
  ])('refuses %j and says what to change', async (options, instruction) => {
    await renderOfflineFill(await createRunnerPlatform(options));

    expect(await screen.findByText(instruction)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Submit' }),
    ).not.toBeOnTheScreen();
  });

  test('shows the form once a second check finds no blocker', async () => {
    const { api, user } = await renderOfflineFill(
      await createRunnerPlatform({
        ruleFields: { blockers: ['oneResponseOnly'] },
      }),
    );
    const checkButton = await findButton('Check again');
    await waitFor(() => expect(checkButton).toBeEnabled());
    api.setHandler(RULES_ROUTE, () => buildRules());

    await user.press(checkButton);

    expect(await findNameInput()).toBeOnTheScreen();
  });

  test('reopens a closed form', async () => {
    const { api, user } = await renderOfflineFill(
      await createRunnerPlatform({
        formFields: { acceptingResponses: false },
        ruleFields: { isClosed: true },
      }),
    );
    api.setHandler('PUT /forms/{formId}/publishState', ({ body }) => {
      api.setHandler(RULES_ROUTE, () => buildRules());
      return { ...body, publishState: 'published' };
    });

    await user.press(await findButton('Reopen form'));

    expect(await findNameInput()).toBeOnTheScreen();
  });

  test('refuses a cached form that has been deleted', async () => {
    const platform = await createRunnerPlatform();
    platform.api.rejectNextRequest(FORM_ROUTE, 'form_not_found');

    await renderOfflineFill(platform);

    expect(await screen.findByText(/This form was deleted/)).toBeOnTheScreen();
  });

  test('asks for a connection when the form was never cached', async () => {
    const platform = createFakePlatform({ isOnline: false });
    grantPro(platform);

    await renderOfflineFill(platform);

    expect(
      await screen.findByText('Reconnect to load this.'),
    ).toBeOnTheScreen();
  });

  test('refuses a new response without Pro', async () => {
    const platform = await createRunnerPlatform();
    grantPro(platform, EXPIRED_ENTITLEMENT);

    await renderOfflineFill(platform);

    expect(await screen.findByText('Offline fill needs Pro')).toBeOnTheScreen();
  });
});

describe('correcting a rejected submission', () => {
  const localId = 'rejected-id';

  async function openCorrection() {
    const platform = await createRunnerPlatform({
      items: [buildQuestion(), buildChoiceQuestion({ required: true })],
    });
    platform.api.rejectNextRequest(SUBMIT_ROUTE, 'submission_rejected');
    const { outbox } = await startServices(platform);
    await outbox.enqueueSubmission({
      localId,
      formId: 'form-1',
      formTitle: 'Club signup',
      source: 'kiosk',
      answers: { name: ['Ada'], drink: ['Cocoa'] },
      pageHistory: [0],
    });
    await waitFor(() =>
      expect(outbox.getSubmission(localId).state).toBe('failed'),
    );
    disposeServices();
    grantPro(platform, EXPIRED_ENTITLEMENT);
    return renderOfflineFill(platform, { localId });
  }

  test('fills in the answers that still fit', async () => {
    await openCorrection();

    expect(await findNameInput()).toHaveDisplayValue('Ada');
  });

  test('shows the answer that no longer fits', async () => {
    await openCorrection();

    expect(
      await screen.findByText('These answers no longer fit'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Cocoa')).toBeOnTheScreen();
  });

  test('replaces the submission once the owner agrees to drop that answer', async () => {
    const { platform, user } = await openCorrection();

    await user.press(await screen.findByRole('radio', { name: 'Tea' }));
    await user.press(await findButton('Submit'));
    await user.press(await findButton('Submit anyway'));

    await waitFor(() =>
      expect(listSubmittedBodies(platform)[1]).toMatchObject({
        localId: expect.not.stringMatching(localId),
        answers: { name: ['Ada'], drink: ['Tea'] },
      }),
    );
    expect(listStorageKeysContaining(platform, 'Cocoa')).toEqual([]);
  });

  test('asks before Back discards a change', async () => {
    const { user } = await openCorrection();
    await user.press(await screen.findByRole('radio', { name: 'Tea' }));

    await user.press(await findButton('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
