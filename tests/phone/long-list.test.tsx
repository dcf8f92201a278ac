import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { LongList } from '@/ui/long-list';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
jest.useFakeTimers();

/** Shortens a list, and returns the layout event that its last row still had on the way. */
function lateLayoutIn(List: typeof LongList) {
  const list = (data: string[]) => (
    <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />
  );
  render(list(['W-1', 'W-2', 'W-3']));
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 2,
  ).props;
  screen.rerender(list(['W-2']));
  return () => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } });
}

test('a row that reports its size after the list was shortened does not end the app', () => {
  expect(lateLayoutIn(LongList)).not.toThrow();
  expect(screen.getAllByText(/^W-/)).toHaveLength(1);
});

test('FlashList by itself still throws at that, so LongList is still needed', () => {
  expect(lateLayoutIn(FlashList)).toThrow('index out of bounds');
});
