import { act, render, screen } from '@testing-library/react-native';
import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { AppText, Sheet, SheetLayer } from '../../src/components/ui';
import { DISMISS_TIMEOUT_MS } from '../../src/components/ui/useSheetPresentation';
import { MOTION_DURATION_MS } from '../../src/theme';

// This mock never sends onDismiss, so each test decides when iOS has dismissed the modal.
jest.mock('react-native/Libraries/Modal/Modal', () =>
  jest.requireActual('@react-native/jest-preset/jest/mocks/Modal'),
);

function TwoSheets({ openTitle }) {
  return (
    <SheetLayer>
      {['First', 'Second'].map(title => (
        <Sheet
          key={title}
          title={title}
          isOpen={title === openTitle}
          onClose={jest.fn()}
        >
          <AppText>Content</AppText>
        </Sheet>
      ))}
    </SheetLayer>
  );
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Requests the second sheet, and plays the first sheet's closing animation to its end. */
async function switchSheets() {
  render(<TwoSheets openTitle="First" />);
  await advanceTime(MOTION_DURATION_MS);
  screen.rerender(<TwoSheets openTitle="Second" />);
  await advanceTime(MOTION_DURATION_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

test('keeps the next sheet closed during the closing animation', async () => {
  render(<TwoSheets openTitle="First" />);
  await advanceTime(MOTION_DURATION_MS);

  screen.rerender(<TwoSheets openTitle="Second" />);

  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
});

test('opens the next sheet after the closing animation on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await switchSheets();

  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

test('keeps the next sheet closed until iOS has dismissed the modal', async () => {
  await switchSheets();
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();

  act(() => screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss());

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('opens the next sheet after a timeout when iOS reports no dismissal', async () => {
  await switchSheets();

  await advanceTime(DISMISS_TIMEOUT_MS);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('releases the lock of a sheet that closes before it is shown', () => {
  function ImmediateSwitch() {
    const [openTitle, setOpenTitle] = useState('First');
    useEffect(() => setOpenTitle('Second'), []);
    return <TwoSheets openTitle={openTitle} />;
  }

  render(<ImmediateSwitch />);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});
