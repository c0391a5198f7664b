import { render, screen } from '@testing-library/react-native';
import { RecycledList } from './RecycledList';

it('ignores a late layout event from a removed row', () => {
  jest.useFakeTimers();
  render(<RecycledList data={['a', 'b', 'c']} renderItem={() => null} />);
  const [lastCell] = screen.UNSAFE_root.findAll(({ props }) => props.index === 2 && props.onLayout);
  const { onLayout } = lastCell.children[0].props;

  screen.rerender(<RecycledList data={['a']} renderItem={() => null} />);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow();
});
