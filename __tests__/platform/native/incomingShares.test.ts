// These tests run the library's own JavaScript against a mock of its native module.
const EXTENSION_URL = 'app.formfern://dataUrl=sharedText#text';
const LINK =
  'https://docs.google.com/forms/d/abc/edit?usp=sharing&x=a%20b#responses';
const SHARED_TEXTS = [LINK, `Café quiz, text: ${LINK} 🌿\nThanks!`];

const getFileNames = jest.fn();
const handler = jest.fn();

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** Reloads the modules, because the library reads Platform.OS and its native module at import. */
async function launchApp(os, initialUrl = null) {
  jest.resetModules();
  const {
    AppState,
    Linking,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;
  NativeModules.ReceiveSharingIntent = { getFileNames };
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const {
    createIncomingShares,
  } = require('../../../src/platform/native/incomingShares');
  const shares = createIncomingShares();
  await flushPromises();

  async function emitEvent(emitter, event) {
    emitter.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(event),
    );
    await flushPromises();
  }
  return {
    shares,
    resumeApp: () => emitEvent(AppState, 'active'),
    openUrl: url => emitEvent(Linking, { url }),
  };
}

beforeEach(() => {
  handler.mockReset();
  getFileNames.mockReset();
});

describe('on Android', () => {
  function queueIntent(text) {
    const item = text.startsWith('http')
      ? { weblink: text, text: null }
      : { weblink: null, text };
    getFileNames.mockResolvedValueOnce({ 0: item });
  }

  beforeEach(() => {
    getFileNames.mockResolvedValue({});
  });

  test.each(SHARED_TEXTS)('delivers %j on a cold start', async text => {
    queueIntent(text);
    const { shares } = await launchApp('android');

    shares.onSharedText(handler);

    expect(handler.mock.calls).toEqual([[text]]);
  });

  test('delivers a share on a warm start', async () => {
    const { shares, resumeApp } = await launchApp('android');
    shares.onSharedText(handler);

    queueIntent(LINK);
    await resumeApp();

    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('does not repeat a share on the next resume', async () => {
    queueIntent(LINK);
    const { shares, resumeApp } = await launchApp('android');
    shares.onSharedText(handler);

    await resumeApp();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('keeps the launch share through a resume that precedes the subscription', async () => {
    queueIntent(LINK);
    const { shares, resumeApp } = await launchApp('android');

    await resumeApp();
    shares.onSharedText(handler);

    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('gives a share that arrives between two mounts to the second', async () => {
    const { shares, resumeApp } = await launchApp('android');
    const unsubscribe = shares.onSharedText(jest.fn());
    unsubscribe();

    queueIntent(LINK);
    await resumeApp();
    shares.onSharedText(handler);

    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('does not repeat a share to the next mount', async () => {
    queueIntent(LINK);
    const { shares } = await launchApp('android');
    const unsubscribe = shares.onSharedText(jest.fn());
    unsubscribe();

    shares.onSharedText(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test.each(SHARED_TEXTS)('delivers %j on a cold start', async text => {
    getFileNames.mockResolvedValue(`text:${text}`);
    const { shares } = await launchApp('ios', EXTENSION_URL);

    shares.onSharedText(handler);

    expect(handler.mock.calls).toEqual([[text]]);
  });

  test('delivers a share on a warm start', async () => {
    getFileNames.mockResolvedValue(`text:${LINK}`);
    const { shares, openUrl } = await launchApp('ios');
    shares.onSharedText(handler);

    await openUrl(EXTENSION_URL);

    expect(handler.mock.calls).toEqual([[LINK]]);
  });

  test('ignores the sign-in redirect, which has the same scheme', async () => {
    const { openUrl } = await launchApp('ios');

    await openUrl('app.formfern://oauth?code=abc&state=def');

    expect(getFileNames).not.toHaveBeenCalled();
  });

  test('delivers nothing when the App Group holds no text', async () => {
    getFileNames.mockRejectedValue(new Error('file type is Invalid'));
    const { shares } = await launchApp('ios', EXTENSION_URL);

    shares.onSharedText(handler);

    expect(handler).not.toHaveBeenCalled();
  });
});
