import SystemClipboard from '@react-native-clipboard/clipboard';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import { clipboard } from '../../../src/platform/native/clipboard';
import { playHaptic } from '../../../src/platform/native/haptics';
import { setKeepAwake } from '../../../src/platform/native/keepAwake';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['copied text', 'https://forms.gle/abc'],
  ['an empty string when pasting is denied', ''],
])('readText returns %s', async (_description, text) => {
  SystemClipboard.getString.mockResolvedValue(text);

  expect(await clipboard.readText()).toBe(text);
});

test('writeText copies the text', async () => {
  await clipboard.writeText('https://forms.gle/abc');

  expect(SystemClipboard.setString).toHaveBeenCalledWith(
    'https://forms.gle/abc',
  );
});

test('setKeepAwake(true) keeps the screen on', () => {
  setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('setKeepAwake(false) lets the screen turn off', () => {
  setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('playHaptic triggers a light impact', () => {
  playHaptic();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
