import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { EXPIRED_ENTITLEMENT } from '../support/entitlement';
import {
  buildChoiceQuestion,
  buildForm,
  buildQuestion,
} from '../support/formBuilders';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  createRunnerPlatform,
  FORM_ROUTE,
  listStorageKeysContaining,
  listSubmittedBodies,
  renderKiosk,
} from '../support/renderRunner';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function startKiosk(options = {}) {
  const result = await renderKiosk(await createRunnerPlatform(options));
  await screen.findByPlaceholderText('Your answer');
  await advanceTime(1);
  return result;
}

const getNameInput = () => screen.getByPlaceholderText('Your answer');
const typeName = name => fireEvent.changeText(getNameInput(), name);

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

async function startKioskWithOpenDropdown() {
  const dropdown = buildChoiceQuestion({
    title: 'Table',
    type: 'dropdown',
    options: [...'ABCDEFGHIJK'],
  });
  await startKiosk({ items: [buildQuestion(), dropdown] });
  typeName('Ada');
  await pressButton('Table: Choose');
  await screen.findByLabelText('Search options');
}

/** A reconnect makes the app read the form and the entitlement again. */
async function reconnectDevice({ network }) {
  await act(async () => network.isOnline.setState(false));
  await act(async () => network.isOnline.setState(true));
  await advanceTime(1);
}

describe('submitting', () => {
  test('sends the answers', async () => {
    const { platform } = await startKiosk();
    typeName('Ada');

    await pressButton('Submit');
    await advanceTime(1);

    expect(listSubmittedBodies(platform)).toMatchObject([
      { answers: { name: ['Ada'] }, pageHistory: [0] },
    ]);
  });

  test('shows "Thank you" for 3 seconds, then a blank form', async () => {
    await startKiosk();
    typeName('Ada');
    await pressButton('Submit');

    await advanceTime(2_999);
    expect(screen.getByText('Thank you')).toBeOnTheScreen();

    await advanceTime(1);
    expect(getNameInput()).toHaveDisplayValue('');
  });

  test('queues one submission for a double tap', async () => {
    const { platform } = await startKiosk({ isOnline: false });
    typeName('Ada');
    const submitButton = screen.getByRole('button', { name: 'Submit' });

    await act(async () => {
      fireEvent.press(submitButton);
      fireEvent.press(submitButton);
    });

    expect(listStorageKeysContaining(platform, 'Ada')).toHaveLength(1);
  });

  test('keeps the answers on screen with an error when the storage write fails', async () => {
    const { platform } = await startKiosk();
    typeName('Ada');
    platform.keyValueStorage.isFull = true;

    await pressButton('Submit');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(getNameInput()).toHaveDisplayValue('Ada');
    expect(screen.queryByText('Thank you')).not.toBeOnTheScreen();
  });

  test('succeeds on a second try once storage has space', async () => {
    const { platform } = await startKiosk();
    typeName('Ada');
    platform.keyValueStorage.isFull = true;
    await pressButton('Submit');
    platform.keyValueStorage.isFull = false;

    await pressButton('Submit');

    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  });

  test('restarts locked and blank, with one submission queued, when killed during "Thank you"', async () => {
    const { platform, unmount } = await startKiosk({ isOnline: false });
    typeName('Ada');
    await pressButton('Submit');

    unmount();
    await renderApp({ platform });

    expect(
      await screen.findByPlaceholderText('Your answer'),
    ).toHaveDisplayValue('');
    expect(
      screen.getByRole('button', { name: 'Exit kiosk' }),
    ).toBeOnTheScreen();
    expect(listStorageKeysContaining(platform, 'Ada')).toHaveLength(1);
  });
});

describe('the idle timeout', () => {
  test('warns before it clears anything', async () => {
    await startKiosk();
    typeName('Ada');

    await advanceTime(100_000);

    expect(screen.getByText(/starts over in 20 seconds/)).toBeOnTheScreen();
    expect(getNameInput()).toHaveDisplayValue('Ada');
  });

  test('clears the answers after 2 minutes', async () => {
    await startKiosk();
    typeName('Ada');

    await advanceTime(120_000);

    expect(getNameInput()).toHaveDisplayValue('');
  });

  test('starts again when the respondent answers the warning', async () => {
    await startKiosk();
    typeName('Ada');
    await advanceTime(119_000);

    await pressButton('I’m still here');
    await advanceTime(119_000);

    expect(getNameInput()).toHaveDisplayValue('Ada');
  });

  test('closes a sheet that would cover its warning', async () => {
    await startKioskWithOpenDropdown();

    await advanceTime(100_000);

    await waitFor(() =>
      expect(screen.queryByLabelText('Search options')).not.toBeOnTheScreen(),
    );
    expect(screen.getByText('Still there?')).toBeOnTheScreen();
  });

  test('does not run on an untouched form', async () => {
    await startKiosk();

    await advanceTime(110_000);

    expect(screen.queryByText('Still there?')).not.toBeOnTheScreen();
  });
});

describe('privacy', () => {
  test('stores no answer before it is submitted', async () => {
    const { platform } = await startKiosk();

    typeName('Ada');
    await advanceTime(5_000);

    expect(listStorageKeysContaining(platform, 'Ada')).toEqual([]);
  });

  test('turns off autofill and keyboard suggestions', async () => {
    await startKiosk();

    expect(getNameInput().props).toMatchObject({
      autoComplete: 'off',
      importantForAutofill: 'no',
      autoCorrect: false,
    });
  });

  test('asks Android for a password keyboard in an email field', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await startKiosk({ items: [], formFields: { emailCollection: 'typed' } });

    expect(screen.getByLabelText('Email')).toHaveProp(
      'keyboardType',
      'visible-password',
    );
  });

  test("keeps Android's standard keyboard for a name, which can be in any script", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await startKiosk();

    expect(getNameInput()).not.toHaveProp('keyboardType');
  });

  test("hides the paste menu of a dropdown's search field", async () => {
    await startKioskWithOpenDropdown();

    expect(screen.getByLabelText('Search options')).toHaveProp(
      'contextMenuHidden',
      true,
    );
  });
});

describe('when Pro expires under a respondent', () => {
  async function expireProWhileAnswering() {
    const { platform } = await startKiosk();
    typeName('Ada');
    platform.api.setHandler('GET /entitlement', () => EXPIRED_ENTITLEMENT);
    await reconnectDevice(platform);
    return platform;
  }

  test('their response is still sent', async () => {
    const platform = await expireProWhileAnswering();

    await pressButton('Submit');
    await advanceTime(1);

    expect(listSubmittedBodies(platform)).toHaveLength(1);
  });

  test('the kiosk stops before the next respondent', async () => {
    await expireProWhileAnswering();

    await pressButton('Submit');
    await advanceTime(3_000);

    expect(screen.getByText(/Formfern Pro has ended/)).toBeOnTheScreen();
  });
});

test('applies an edit made elsewhere only between respondents', async () => {
  const { platform } = await startKiosk();
  typeName('Ada');
  platform.api.setHandler(FORM_ROUTE, () =>
    buildForm({ items: [buildQuestion({ title: 'Full name' })] }),
  );

  await reconnectDevice(platform);
  expect(screen.queryByText('Full name')).not.toBeOnTheScreen();

  await pressButton('Submit');
  await advanceTime(3_000);
  expect(screen.getByText('Full name')).toBeOnTheScreen();
});
