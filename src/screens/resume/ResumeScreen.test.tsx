import { screen } from '@testing-library/react-native';
import {
  buildPickedDocument,
  buildProfile,
  buildResume,
} from '../../testing/factories';
import { pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ResumeScreen } from './ResumeScreen';

async function replaceResume() {
  const resume = buildResume();
  const { server, services } = await renderScreen(ResumeScreen, {
    routes: {
      'GET /resume': { resume },
      'POST /resume': {
        resume,
        proposal: { city: 'Austin', skills: ['Triage'] },
        parseError: null,
      },
      'PUT /profile': buildProfile(),
    },
  });
  services.documents.documentToPick = buildPickedDocument();
  await pressButton('Replace resume');
  return server;
}

test('replacing the resume leaves the profile alone if the user declines', async () => {
  const server = await replaceResume();

  await pressButton('Keep my profile as it is');

  expect(server.getRequests('PUT /profile')).toEqual([]);
});

test('only sections that overwrite nothing are selected by default', async () => {
  const server = await replaceResume();

  await pressButton('Update profile');

  await screen.findByText('Profile saved');
  expect(server.getRequests('PUT /profile')[0].body).toEqual({
    version: 1,
    skills: ['Triage'],
  });
});
