import { render, screen } from '@testing-library/react-native';
import { DateTimePicker } from '../../../src/platform/native/DateTimePicker';
import { WebView } from '../../../src/platform/native/WebView';

jest.mock('react-native-modal-datetime-picker', () => 'ModalDateTimePicker');
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

describe('WebView', () => {
  test.each([
    ['onLoad', 'onLoad'],
    ['onError', 'onError'],
    ['onError', 'onRenderProcessGone'],
    ['onError', 'onContentProcessDidTerminate'],
  ])('calls %s on the native event %s', (handlerName, eventName) => {
    const handlers = { onLoad: jest.fn(), onError: jest.fn() };
    render(<WebView uri="https://forms.example.com" {...handlers} />);

    screen.root.props[eventName]();

    expect(handlers[handlerName]).toHaveBeenCalledTimes(1);
  });
});

describe('DateTimePicker', () => {
  const value = new Date(2027, 0, 9);

  function renderPicker() {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(<DateTimePicker isOpen mode="date" value={value} {...handlers} />);
    return handlers;
  }

  test('opens at the given value', () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({
      isVisible: true,
      mode: 'date',
      date: value,
    });
  });

  test('reports the confirmed date', () => {
    const { onConfirm } = renderPicker();

    screen.root.props.onConfirm(new Date(2027, 1, 14));

    expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 1, 14));
  });

  test('reports a cancellation', () => {
    const { onCancel } = renderPicker();

    screen.root.props.onCancel();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
