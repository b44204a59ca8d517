import { act, renderHook } from '@testing-library/react-native';
import { useMountedCount } from '../../src/hooks/useMountedCount';

beforeEach(() => jest.useFakeTimers());

function renderMountedCount(totalCount, isPaused = false) {
  return renderHook(count => useMountedCount(count, isPaused), {
    initialProps: totalCount,
  });
}

test('mounts one batch first, then the rest', () => {
  const { result } = renderMountedCount(15);
  expect(result.current).toBe(10);

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe(15);
});

test('mounts nothing more while paused', () => {
  const { result } = renderMountedCount(15, true);

  act(() => jest.runOnlyPendingTimers());

  expect(result.current).toBe(10);
});

test('mounts a row at once when it is added to a fully mounted list', () => {
  const { result, rerender } = renderMountedCount(10);

  rerender(11);

  expect(result.current).toBe(11);
});
