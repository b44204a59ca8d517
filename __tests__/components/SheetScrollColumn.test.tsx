import { fireEvent, render, screen } from '@testing-library/react-native';
import { SheetScrollColumn } from '../../src/components/ui/SheetScrollColumn';

const VIEWPORT_HEIGHT = 400;

function renderColumn({ contentHeight }) {
  render(<SheetScrollColumn testID="column" hasFooter />);
  const column = screen.getByTestId('column');
  fireEvent(column, 'layout', {
    nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
  });
  fireEvent(column, 'contentSizeChange', 320, contentHeight);
  const [headerSeparator, footerSeparator] = screen.getAllByTestId('separator');
  return { column, headerSeparator, footerSeparator };
}

test('shows no separator around content that fits', () => {
  const { headerSeparator, footerSeparator } = renderColumn({
    contentHeight: VIEWPORT_HEIGHT,
  });

  expect(headerSeparator).not.toBeVisible();
  expect(footerSeparator).not.toBeVisible();
});

test('separates the footer from content that overflows', () => {
  const { footerSeparator } = renderColumn({
    contentHeight: 2 * VIEWPORT_HEIGHT,
  });

  expect(footerSeparator).toBeVisible();
});

test('separates the header once the content has scrolled', () => {
  const { column, headerSeparator } = renderColumn({
    contentHeight: 2 * VIEWPORT_HEIGHT,
  });
  expect(headerSeparator).not.toBeVisible();

  fireEvent.scroll(column, { nativeEvent: { contentOffset: { y: 20 } } });

  expect(headerSeparator).toBeVisible();
});
