import '@shopify/flash-list/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// React Native's own mock omits onDismiss, which iOS sends once a modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { default: MockModal } = jest.requireActual(
    '@react-native/jest-preset/jest/mocks/Modal',
  );
  class Modal extends MockModal {
    componentDidUpdate(previousProps) {
      if (previousProps.visible && !this.props.visible) {
        this.props.onDismiss?.();
      }
    }
  }
  return { __esModule: true, default: Modal };
});

// React Native's own mock has no native tag, which Reanimated's useScrollOffset subscribes to.
ScrollView.prototype.getScrollableNode = () => 1;

// On each render, Reanimated warns about the dependency arrays that react-native-sortables passes.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// react-native-modal reads the deprecated InteractionManager, which would warn in each test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

configure({ asyncUtilTimeout: 15_000 });

// Tests provoke failures on purpose, and assert on the mock where the log matters.
jest.mock('./src/utils/logging', () => {
  const logError = jest.fn();
  return {
    logError,
    runInBackground: (operation, promise) => {
      promise.catch(error => logError(operation, error));
    },
  };
});

// Garbage collection timers of unmounted queries must not keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

// The automatic cleanup yields to the event loop first, so timers update the tree outside act().
afterEach(() => cleanupAsync());
afterEach(() => jest.useRealTimers());
