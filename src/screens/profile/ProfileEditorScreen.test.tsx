import {
  act,
  fireEventAsync,
  screen,
  within,
} from '@testing-library/react-native';
import { buildProfile, buildWorkItem } from '../../testing/factories';
import { ErrorResponse } from '../../testing/fakeServer';
import { enterText, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

const VERSION_CONFLICT = new ErrorResponse(409, {
  code: 'version_conflict',
  message: 'Updated on another device',
});

/** `database.profile` is the server's copy, which checks the version on each save. */
async function renderEditor(name, overrides = {}) {
  const database = { profile: buildProfile(overrides) };
  const { services } = await renderScreen(
    () => <ProfileEditorScreen route={{ name }} />,
    {
      routes: {
        'GET /profile': () => database.profile,
        'PUT /profile': ({ body }) => {
          if (body.version !== database.profile.version) {
            return VERSION_CONFLICT;
          }
          database.profile = {
            ...database.profile,
            ...body,
            version: body.version + 1,
          };
          return database.profile;
        },
      },
    },
  );
  await screen.findByRole('button', { name: 'Save' });
  return { database, services };
}

async function saveProfile(buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByText('Profile saved');
}

async function answerQuestion(question, answer) {
  await fireEventAsync.press(
    within(screen.getByLabelText(question)).getByRole('radio', {
      name: answer,
    }),
  );
}

async function causeConflict() {
  const { database } = await renderEditor('Contact');
  await enterText('Phone', '+1 415 555 0199');
  database.profile = buildProfile({ version: 2, city: 'Berkeley' });
  await pressButton('Save');
  await screen.findByText('Updated on another device');
  return database;
}

test('a conflict keeps the unsaved edits in the form', async () => {
  await causeConflict();

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+1 415 555 0199');
});

test("saving after a conflict keeps the other device's changes to other fields", async () => {
  const database = await causeConflict();

  await saveProfile('Save my edits');

  expect(database.profile).toMatchObject({
    phone: '+1 415 555 0199',
    city: 'Berkeley',
  });
});

test('an unedited form follows a change from another device', async () => {
  const { database, services } = await renderEditor('Contact');
  database.profile = buildProfile({ version: 2, city: 'Berkeley' });

  await act(async () => services.realtime.setConnected(true));

  expect(await screen.findByDisplayValue('Berkeley')).toBeOnTheScreen();
});

test('a year without a month is saved as a year', async () => {
  const { database } = await renderEditor('WorkHistory');
  await pressButton('Add a role');
  await enterText('Job title', 'Nurse');
  await enterText('Start year', '2021');
  await pressButton('Done');

  await saveProfile();

  expect(database.profile.workItems).toMatchObject([
    { title: 'Nurse', start: '2021', end: null },
  ]);
});

test('removing a role keeps the others', async () => {
  const { database } = await renderEditor('WorkHistory', {
    workItems: [
      buildWorkItem({ title: 'Nurse' }),
      buildWorkItem({ title: 'Aide' }),
    ],
  });
  await pressButton('Edit Nurse');
  await pressButton('Remove');

  await saveProfile();

  expect(database.profile.workItems).toMatchObject([{ title: 'Aide' }]);
});

test('closing a sheet with typed text asks first', async () => {
  await renderEditor('Education');
  await pressButton('Add education');
  await enterText('School', 'Lakeside');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a skill that is already listed is not added again', async () => {
  const { database } = await renderEditor('Skills', { skills: ['Excel'] });
  await pressButton('Add skills');
  await enterText('New skills', 'excel, Spanish');
  await pressButton('Done');

  await saveProfile();

  expect(database.profile.skills).toEqual(['Excel', 'Spanish']);
});

test('work authorization cannot be saved with one answer missing', async () => {
  await renderEditor('WorkAuthorization');

  await answerQuestion(/legally allowed/, 'Yes');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('two answers add work authorization for the home country', async () => {
  const { database } = await renderEditor('WorkAuthorization');
  await answerQuestion(/legally allowed/, 'Yes');
  await answerQuestion(/visa sponsorship/, 'No');

  await saveProfile();

  expect(database.profile.workAuth).toEqual([
    { country: 'US', authorized: true, needsSponsorship: false },
  ]);
});

test('the country picker finds a country by another name', async () => {
  await renderEditor('Contact');
  await pressButton('Country');

  await enterText('Search', 'holland');

  expect(screen.getByRole('radio', { name: 'Netherlands' })).toBeOnTheScreen();
});
