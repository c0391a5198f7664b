import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

it('renders its children again after a reset', () => {
  // React reports each caught error to the console.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Fares</Text>;
  }
  render(
    <ErrorBoundary onReset={() => (isBroken = false)}>
      <Content />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Fares')).toBeVisible();
});
