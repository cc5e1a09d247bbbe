import { act, renderHook } from '@testing-library/react-native';

import { useStripScroll } from '../useStripScroll';

/** Six items of 50 points fit the strip. */
function renderStrip(initialProps) {
  const scrollToOffset = jest.fn();
  const { result, rerender } = renderHook(
    ({ itemCount, selectedIndex }) => useStripScroll(50, itemCount, selectedIndex),
    { initialProps },
  );
  act(() => result.current.onLayout({ nativeEvent: { layout: { width: 300 } } }));
  act(() => result.current.listProps.onContentSizeChange());
  result.current.listProps.ref.current = { scrollToOffset };
  return { result, rerender, scrollToOffset };
}

test('selecting an item away from the edges does not scroll', () => {
  const { rerender, scrollToOffset } = renderStrip({ itemCount: 40, selectedIndex: 1 });

  rerender({ itemCount: 40, selectedIndex: 4 });

  expect(scrollToOffset).not.toHaveBeenCalled();
});

test('selecting an item at an edge centres it', () => {
  const { rerender, scrollToOffset } = renderStrip({ itemCount: 40, selectedIndex: 1 });

  rerender({ itemCount: 40, selectedIndex: 5 });

  expect(scrollToOffset.mock.calls).toEqual([[{ offset: 125, animated: true }]]);
});

test('a scroll to a distant item is not animated', () => {
  const { rerender, scrollToOffset } = renderStrip({ itemCount: 40, selectedIndex: 1 });

  rerender({ itemCount: 40, selectedIndex: 20 });

  expect(scrollToOffset.mock.calls).toEqual([[{ offset: 875, animated: false }]]);
});

test('a new last item is scrolled to once it is laid out', () => {
  const { result, rerender, scrollToOffset } = renderStrip({ itemCount: 6, selectedIndex: 5 });

  rerender({ itemCount: 7, selectedIndex: 6 });
  act(() => result.current.listProps.onContentSizeChange());

  expect(scrollToOffset.mock.calls).toEqual([[{ offset: 50, animated: false }]]);
});
