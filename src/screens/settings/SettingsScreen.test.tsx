import { screen, waitFor } from '@testing-library/react-native';
import { sessionEnded } from '../../redux/slices/sessionSlice';
import { ErrorResponse } from '../../testing/fakeServer';
import { enterText, pressButton } from '../../testing/interactions';
import { renderScreen } from '../../testing/renderScreen';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignOutSheet } from './SignOutSheet';

async function deleteAccount(response) {
  const { store } = await renderScreen(SettingsScreen, {
    routes: { 'DELETE /account': response },
  });
  await pressButton('Delete account');
  await pressButton('Delete everything');
  return store;
}

test('the export is saved through the file dialog', async () => {
  const accountExport = {
    formatVersion: 1,
    records: { users: [{ id: 'user-1' }] },
  };
  const { services } = await renderScreen(SettingsScreen, {
    routes: { 'GET /export': accountExport },
  });

  await pressButton('Export my data');

  await screen.findByText('Export saved');
  expect(JSON.parse(services.documents.saved[0].content)).toEqual(
    accountExport,
  );
});

test('deleting the account ends the session', async () => {
  const store = await deleteAccount(null);

  await waitFor(() => expect(store.getState().session.token).toBeNull());
});

test('a deletion leaves no data when a 401 arrives before its response', async () => {
  const { server, services, store } = await renderScreen(SettingsScreen);
  server.routes['DELETE /account'] = () => {
    store.dispatch(sessionEnded({ wasRevoked: true }));
    return null;
  };

  await pressButton('Delete account');
  await pressButton('Delete everything');

  await waitFor(() =>
    expect([...services.storage.items.keys()]).toEqual(['persist:preferences']),
  );
});

test('a failed deletion is shown and keeps the session', async () => {
  const store = await deleteAccount(
    new ErrorResponse(500, { code: 'server_error', message: 'Failed.' }),
  );

  expect(await screen.findByText('Failed.')).toBeOnTheScreen();
  expect(store.getState().session.token).toBe('test-token');
});

test('signing out works offline', async () => {
  const { store } = await renderScreen(
    () => <SignOutSheet visible onCancel={() => {}} />,
    { isOnline: false },
  );

  await pressButton('Sign out');

  await waitFor(() => expect(store.getState().session.token).toBeNull());
});

test("a wrong current password shows the server's field error", async () => {
  const refusal = new ErrorResponse(422, {
    code: 'password_incorrect',
    message: 'Refused.',
    fields: { currentPassword: 'Wrong password.' },
  });
  await renderScreen(ChangePasswordScreen, {
    routes: { 'PUT /auth/password': refusal },
  });
  await enterText('Current password', 'old password');
  await enterText('New password', 'new password');

  await pressButton('Save password');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});
