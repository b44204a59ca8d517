import { act, renderHook } from '@testing-library/react-native';
import { useMountedCount } from '../../src/hooks/useMountedCount';

beforeEach(() => jest.useFakeTimers());

function renderMountedCount(totalCount, listState = {}) {
  return renderHook(count => useMountedCount(count, listState), {
    initialProps: totalCount,
  });
}

function runAllBatches() {
  for (let index = 0; index < 100; index += 1) {
    act(() => jest.runOnlyPendingTimers());
  }
}

test('mounts one batch in the first render', () => {
  expect(renderMountedCount(300).result.current).toBe(6);
});

test.each([
  [54, { isNearEnd: false }],
  [300, { isNearEnd: true }],
  [6, { isNearEnd: false, isDragging: true }],
  [300, { isNearEnd: true, isDragging: true }],
])('stops at %i of 300 rows with %j', (expectedCount, listState) => {
  const { result } = renderMountedCount(300, listState);

  runAllBatches();

  expect(result.current).toBe(expectedCount);
});

test('mounts a row at once when it is added to a fully mounted list', () => {
  const { result, rerender } = renderMountedCount(6);

  rerender(7);

  expect(result.current).toBe(7);
});
