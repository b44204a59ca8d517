import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { AlertText } from '../../src/components/ui';

const announceText = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announceText.mockClear());

test('announces its text on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<AlertText>Enter a title.</AlertText>);

  expect(announceText).toHaveBeenCalledWith('Enter a title.', { queue: true });
});

test('leaves the announcement to the live region on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  render(<AlertText>Enter a title.</AlertText>);

  expect(announceText).not.toHaveBeenCalled();
});
