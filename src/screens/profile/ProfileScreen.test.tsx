import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { ProfileScreen } from './ProfileScreen';

test('confirming shows a toast', async () => {
  await renderScreen(ProfileScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await userEvent.press(screen.getByRole('button', { name: 'Confirm' }));
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});
