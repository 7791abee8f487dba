import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { Text } from 'react-native';
import { List } from '../../app/src/ui/list';

// The real FlashList, with fixed sizes in place of native measurements.
jest.mock('@shopify/flash-list', () => jest.requireActual('@shopify/flash-list'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

jest.useFakeTimers();

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => undefined };

function createList(items) {
  const renderItem = (item) => createElement(Text, null, item);
  const list = createElement(List, { items, getKey: (item) => item, renderItem, emptyState: null });
  return createElement(NavigationContext, { value: FOCUSED_NAVIGATION }, list);
}

test('a layout event that arrives after its row has left the list is ignored', async () => {
  render(createList(['Passport', 'Policy']));
  let cell = await screen.findByText('Policy');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(createList(['Passport']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
