import { screen } from '@testing-library/react-native';
import { buildResume } from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ProfileScreen } from './ProfileScreen';

const routes = { 'GET /resume': { resume: buildResume() } };

test('contact details and a resume make the profile 55% complete', async () => {
  await renderScreen(ProfileScreen, { routes });

  expect(await screen.findByText('55%')).toBeOnTheScreen();
});

test('the completeness card opens the most needed missing section', async () => {
  const { navigationActions } = await renderScreen(ProfileScreen, { routes });

  await pressButton(/Add your work authorization/);

  expect(navigationActions).toMatchObject([{ name: 'WorkAuthorization' }]);
});

test('the time of the last sync is shown', async () => {
  await renderScreen(ProfileScreen);

  expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
});
