import { act, renderHook } from '@testing-library/react-native';
import { useRowDrag } from '../../src/components/editor/useRowDrag';

jest.mock('../../src/hooks/useServices', () => ({
  usePlatform: () => ({ playHaptic: jest.fn() }),
}));

async function renderRowDrag() {
  const onDrop = jest.fn();
  const { result } = await renderHook(() => useRowDrag(onDrop));
  return { drag: result.current, onDrop };
}

test('drops a row at the last index that it was moved to', async () => {
  const { drag, onDrop } = await renderRowDrag();

  await act(() => {
    drag.onDragStart();
    drag.onOrderChange({ toIndex: 1 });
    drag.onOrderChange({ toIndex: 0 });
    drag.onDragEnd({ key: 'c' });
  });

  expect(onDrop.mock.calls).toEqual([['c', 0]]);
});

test('keeps a move that is reported before the start of its drag', async () => {
  const { drag, onDrop } = await renderRowDrag();

  await act(() => {
    drag.onOrderChange({ toIndex: 1 });
    drag.onDragStart();
    drag.onDragEnd({ key: 'a' });
  });

  expect(onDrop.mock.calls).toEqual([['a', 1]]);
});

test('does not repeat the previous move when a handle is only tapped', async () => {
  const { drag, onDrop } = await renderRowDrag();
  await act(() => {
    drag.onDragStart();
    drag.onOrderChange({ toIndex: 2 });
    drag.onDragEnd({ key: 'a' });
  });

  await act(() => {
    drag.onDragEnd({ key: 'b' });
    drag.onDragStart();
  });

  expect(onDrop).toHaveBeenCalledTimes(1);
});
