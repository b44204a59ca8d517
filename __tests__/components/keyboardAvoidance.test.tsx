import { act, render, screen } from '@testing-library/react-native';
import {
  KeyboardEvents,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { ScrollColumn } from '../../src/components/ui/ScrollColumn';
import { SheetScrollColumn } from '../../src/components/ui/SheetScrollColumn';

function emitKeyboardEvent(eventName) {
  const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
    ([name]) => name === eventName,
  );
  act(() => listener());
}

test('a column does not add the keyboard height a second time', () => {
  const height = 336;
  useKeyboardState.mockImplementationOnce(select => select({ height }));

  render(<ScrollColumn testID="column" />);

  const { extraKeyboardSpace } = screen.getByTestId('column').props;
  expect(height + extraKeyboardSpace).toBe(48);
});

test('a sheet scrolls to the focused field only after the keyboard has opened', () => {
  render(<SheetScrollColumn testID="column" />);
  expect(screen.getByTestId('column')).toHaveProp('enabled', false);

  emitKeyboardEvent('keyboardDidShow');

  expect(screen.getByTestId('column')).toHaveProp('enabled', true);
});
