import { screen } from '@testing-library/react-native';
import { Text } from '../components';
import { pressButton } from '../testing/interactions';
import { renderWithProviders } from '../testing/renderScreen';
import { createTestStore } from '../testing/testStore';
import { ErrorBoundary } from './ErrorBoundary';

test('a screen that failed to render can be tried again', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldFail = true;
  function Content() {
    if (shouldFail) {
      throw new Error('Render failed.');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
    await createTestStore(),
  );
  shouldFail = false;

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
