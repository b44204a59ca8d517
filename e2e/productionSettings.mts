// Runs on production settings with Redis, a Celery worker and two server processes:
//   tsx --experimental-websocket e2e/productionSettings.mts
import { chromium, expect } from '@playwright/test';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { getChromiumLaunchOptions } from '../dev/scripts/chromium.mts';
import { FakeGoogleControl } from '../dev/scripts/FakeGoogleControl.mts';
import { PreviewApp } from '../dev/scripts/PreviewApp.mts';
import { startProductionStack } from '../dev/scripts/productionStack.mts';
import { runManagementCommand } from '../dev/scripts/processes.mts';
import { receiveMessage, TestDevice } from '../dev/scripts/TestDevice.mts';
import { generateTestEmail } from '../dev/scripts/testSession.mts';
import {
  getTextbox,
  listRecordedValues,
  openOfflineFill,
} from './support/runnerActions.mts';

const QUESTION_ID = '0000000a';
const FORM = {
  info: { title: 'Club signup' },
  items: [
    {
      title: 'Name',
      questionItem: { question: { questionId: QUESTION_ID, textQuestion: {} } },
    },
  ],
};

const stack = await startProductionStack({ serverProcessCount: 1 });
const secondStack = { ...stack, serverUrl: await stack.addServer() };
const google = new FakeGoogleControl(stack.fakesUrl);
after(stack.stopStack);

async function createWatchingOwner() {
  const email = generateTestEmail('pro');
  const device = await TestDevice.signIn(stack, email);
  runManagementCommand(['grant_pro', email], stack.environment);
  const form = await google.addForm(email, FORM);
  await device.watchForm(form.formId);
  return { email, device, ...form };
}

async function submitResponderPage(responderUri: string) {
  const response = await fetch(
    responderUri.replace('viewform', 'formResponse'),
    {
      method: 'POST',
      body: new URLSearchParams({ 'entry.10': 'Amara', pageHistory: '0' }),
    },
  );
  assert.match(await response.text(), /Your response has been recorded/);
}

function waitForRefusedPush(formId: string) {
  return expect
    .poll(() => google.sendRequest('GET', '/pushes'), { timeout: 30_000 })
    .toContainEqual({ formId, statusCode: 503 });
}

async function runWithoutRedis(runWork: () => Promise<unknown>) {
  await stack.stopRedis();
  try {
    await runWork();
  } finally {
    await stack.startRedis();
  }
}

test('a web response reaches a device on each server process', async () => {
  const { email, device, formId, responderUri } = await createWatchingOwner();
  const secondDevice = await TestDevice.signIn(secondStack, email);
  await secondDevice.watchForm(formId);
  const sockets = [await device.openSocket(), await secondDevice.openSocket()];
  const messages = Promise.all(sockets.map(receiveMessage));

  await submitResponderPage(responderUri);

  const expected = { type: 'newResponse', formId };
  assert.deepEqual(await messages, [expected, expected]);
});

test('signing out through one process closes the socket on the other', async () => {
  const device = await TestDevice.signIn(stack, generateTestEmail('free'));
  const closeEvent = once(await device.openSocket(), 'close');

  await new TestDevice(secondStack.serverUrl, device.accessToken).sendRequest(
    'POST',
    '/auth/signout',
  );

  assert.equal((await closeEvent)[0].code, 4401);
});

test('editing, submitting and signing out work without Redis', async () => {
  const { device, formId } = await createWatchingOwner();

  await runWithoutRedis(async () => {
    const { revisionId } = await device.sendRequest('GET', `/forms/${formId}`);
    await device.sendRequest('POST', `/forms/${formId}/batchUpdate`, {
      revisionId,
      edits: [{ type: 'updateInfo', title: 'Chess club' }],
    });
    await device.sendRequest('POST', `/forms/${formId}/submissions`, {
      localId: randomUUID(),
      answers: { [QUESTION_ID]: ['Amara'] },
      pageHistory: [0],
    });
    await device.sendRequest('POST', '/auth/signout');
  });

  const { form, responses } = await google.getForm(formId);
  assert.deepEqual([form.info.title, responses.length], ['Chess club', 1]);
  await assert.rejects(device.sendRequest('GET', '/account'), /status=401/);
});

test('the app delivers a response without Redis', async context => {
  const { email, formId } = await createWatchingOwner();
  await stack.startPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  context.after(() => browser.close());
  const app = new PreviewApp(await browser.newPage(), stack, email);

  await runWithoutRedis(async () => {
    await app.launchSignedIn();
    await app.importForm(formId);
    await openOfflineFill(app);
    await getTextbox(app, 'Name').fill('Amara');
    await app.pressButton('Submit');
    await app.pressButton('Done');
    await app.pressButton('Back');
    await app.pressButton(/^Outbox/);
    await app.page.getByLabel('Sent: 1').waitFor();
  });

  assert.deepEqual(await listRecordedValues(google, formId), [['Amara']]);
});

test('a response during a Redis outage is announced afterwards', async () => {
  const { device, formId, responderUri } = await createWatchingOwner();
  await runWithoutRedis(async () => {
    await submitResponderPage(responderUri);
    await waitForRefusedPush(formId);
  });

  const message = await receiveMessage(await device.openSocket());

  assert.deepEqual(message, { type: 'newResponse', formId });
});
