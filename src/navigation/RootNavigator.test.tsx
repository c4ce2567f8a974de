import { act, screen } from '@testing-library/react-native';
import { generatedApi } from '../api/generated';
import { buildProfile, buildUser } from '../testing/factories';
import { ErrorResponse } from '../testing/fakeServer';
import { enterText, pressButton } from '../testing/interactions';
import { renderWithProviders } from '../testing/renderScreen';
import { createTestStore } from '../testing/testStore';
import { RootNavigator } from './RootNavigator';

const SESSION = { token: 'new-token', user: buildUser() };

async function renderApp(options) {
  const context = await createTestStore(options);
  await renderWithProviders(<RootNavigator />, context);
  return context;
}

async function openSignIn(routes) {
  await renderApp({ isSignedIn: false, routes });
  await pressButton('Sign in');
}

async function submitCredentials(buttonName) {
  await enterText('E-mail', 'maya@example.com');
  await enterText('Password', 'correct horse');
  await pressButton(buttonName);
}

async function signInWithCode(buttonName, response) {
  await openSignIn({
    'POST /auth/code/request': null,
    'POST /auth/code/verify': response,
  });
  await enterText('E-mail', 'maya@example.com');
  await pressButton(buttonName);
  await pressButton('Send code');
  await enterText('Six-digit code', '123 456');
}

test('a returning user goes to Jobs', async () => {
  await openSignIn({ 'POST /auth/login': SESSION });

  await submitCredentials('Sign in');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeSelected();
});

test('a new user goes to Onboarding', async () => {
  await renderApp({
    isSignedIn: false,
    routes: {
      'POST /auth/signup': SESSION,
      'GET /profile': buildProfile({ version: 0 }),
    },
  });
  await pressButton('Get started');

  await submitCredentials('Create account');

  expect(await screen.findByText('Start with your resume')).toBeOnTheScreen();
});

test("a refused sign-in shows the server's message", async () => {
  await openSignIn({
    'POST /auth/login': new ErrorResponse(401, {
      code: 'invalid_credentials',
      message: 'No match.',
    }),
  });

  await submitCredentials('Sign in');

  expect(await screen.findByText('No match.')).toBeOnTheScreen();
});

test('a forgotten password is replaced after a code sign-in', async () => {
  await signInWithCode('Forgot it?', SESSION);

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('a code sign-in asks for a password when the account has none', async () => {
  await signInWithCode('E-mail me a code instead', {
    ...SESSION,
    user: buildUser({ hasPassword: false }),
  });

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test("a wrong code shows the server's message", async () => {
  await signInWithCode(
    'E-mail me a code instead',
    new ErrorResponse(422, { code: 'code_incorrect', message: 'Wrong code.' }),
  );

  expect(await screen.findByText('Wrong code.')).toBeOnTheScreen();
});

test('a 401 returns to Sign in', async () => {
  await renderApp({
    routes: {
      'GET /account': new ErrorResponse(401, {
        code: 'unauthorized',
        message: 'Sign in.',
      }),
    },
  });

  expect(await screen.findByText(/Your session ended/)).toBeOnTheScreen();
});

test('a 402 opens the Paywall', async () => {
  const { store } = await renderApp({
    routes: {
      'POST /ai/draft': new ErrorResponse(402, {
        code: 'ai_limit_reached',
        message: 'Limit reached.',
      }),
    },
  });
  await screen.findByRole('tab', { name: 'Jobs' });

  await act(() =>
    store.dispatch(
      generatedApi.endpoints.createDraft.initiate({ questionText: 'Why us?' }),
    ),
  );

  expect(
    await screen.findByRole('button', { name: 'Restore purchase' }),
  ).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { server } = await renderApp({
    routes: {
      'GET /profile': new ErrorResponse(500, {
        code: 'server_error',
        message: 'Failed.',
      }),
    },
  });
  await screen.findByText('Failed.');
  server.routes['GET /profile'] = buildProfile();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeSelected();
});
