import { NavigationContainer } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import {
  buildPickedDocument,
  buildProfile,
  buildResume,
  buildWorkItem,
} from '../../testing/factories';
import { enterText, pressButton } from '../../testing/interactions';
import { renderScreen, renderWithProviders } from '../../testing/renderScreen';
import { launchStore } from '../../testing/testStore';
import { OnboardingScreen } from './OnboardingScreen';

async function uploadResume({ proposal = null, parseError = null }) {
  const context = await renderScreen(OnboardingScreen);
  const { server, services } = context;
  server.routes['POST /resume'] = () => {
    server.routes['GET /resume'] = { resume: buildResume() };
    return { resume: buildResume(), proposal, parseError };
  };
  services.documents.documentToPick = buildPickedDocument();
  await pressButton('Choose a file');
  return context;
}

async function advanceSteps(stepCount) {
  for (let step = 0; step < stepCount; step++) {
    await pressButton('Continue');
  }
}

test('a 6 MB resume is refused before any upload', async () => {
  const { server, services } = await renderScreen(OnboardingScreen);
  services.documents.documentToPick = buildPickedDocument({
    sizeBytes: 6_000_000,
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('PDF or DOCX up to 5 MB')).toBeOnTheScreen();
  expect(server.getRequests('POST /resume')).toEqual([]);
});

test('denied file access points to manual entry', async () => {
  const { services } = await renderScreen(OnboardingScreen);
  services.documents.pickDocument = () =>
    Promise.reject(new Error('Permission denied'));

  await pressButton('Choose a file');

  expect(
    await screen.findByText(/enter your details by hand/),
  ).toBeOnTheScreen();
});

test('a parse failure names its cause', async () => {
  await uploadResume({
    parseError: { code: 'scanned', message: 'This resume is a scan.' },
  });

  expect(await screen.findByText('This resume is a scan.')).toBeOnTheScreen();
});

test('a gap in a parsed role is pointed out', async () => {
  await uploadResume({
    proposal: {
      firstName: 'Maya',
      workItems: [buildWorkItem({ start: null })],
    },
  });

  await advanceSteps(2);

  expect(await screen.findByText('Add a start date')).toBeOnTheScreen();
});

test('the contact step requires a first name', async () => {
  await renderScreen(OnboardingScreen);
  await pressButton('Skip and type it in');

  await pressButton('Continue');

  expect(await screen.findByText('Enter your first name.')).toBeOnTheScreen();
});

test("the last step saves the proposal with the user's corrections", async () => {
  const { server } = await uploadResume({
    proposal: { firstName: 'Maya', city: 'Oakland' },
  });
  server.routes['PUT /profile'] = buildProfile();
  await advanceSteps(1);
  await enterText('City', 'Berkeley');
  await advanceSteps(4);

  await pressButton('Save and find jobs');

  await screen.findByText('Your profile is ready');
  expect(server.getRequests('PUT /profile')[0].body).toMatchObject({
    version: 0,
    firstName: 'Maya',
    city: 'Berkeley',
  });
});

test('unsaved progress survives a restart', async () => {
  const { services, persistor } = await renderScreen(OnboardingScreen);
  await pressButton('Skip and type it in');
  await enterText('First name', 'Maya');
  await persistor.flush();
  await screen.unmountAsync();

  const { store } = await launchStore(services);
  await renderWithProviders(
    <NavigationContainer>
      <OnboardingScreen />
    </NavigationContainer>,
    { services, store },
  );

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Maya');
});
