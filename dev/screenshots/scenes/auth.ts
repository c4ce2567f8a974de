import { buildUser } from '../../../src/testing/factories';
import { ErrorResponse, PENDING, SERVER_ERROR } from '../apiStubs';
import {
  captureScene,
  defineFlows,
  fillField,
  goBack,
  goOffline,
  launchSignedIn,
  launchSignedOut,
  pressControl,
  pressEnter,
  stubApi,
  type Step,
} from '../steps';

const acceptAnyCode: Step = ({ api, user }) =>
  api.addStubs({
    'POST /auth/code/verify': { token: user.token, user: buildUser() },
  });

defineFlows('auth', {
  password: [
    launchSignedOut,
    captureScene('welcome', 'Get started'),
    pressControl('Get started'),
    captureScene('sign-up', 'Create your account'),
    pressControl('Create account'),
    captureScene('sign-up-invalid', /^Enter /),
    goBack,
    pressControl('Sign in'),
    captureScene('sign-in', 'Forgot it?'),
    fillField('E-mail', 'maya.okafor@example.com'),
    fillField('Password', 'wrong-password'),
    pressEnter,
    captureScene('sign-in-refused', /match|wrong|incorrect/i),
    goOffline,
    captureScene('sign-in-offline', 'Offline'),
  ],
  'one-time code': [
    stubApi({ 'POST /auth/code/request': {} }),
    acceptAnyCode,
    launchSignedOut,
    pressControl('Sign in'),
    pressControl('Forgot it?'),
    captureScene('code-request', 'Send code'),
    fillField('E-mail', 'maya.okafor@example.com'),
    pressEnter,
    fillField('Six-digit code', '482'),
    captureScene('code', 'Check your e-mail'),
    fillField('Six-digit code', '482913'),
    captureScene('new-password', 'Save password'),
  ],
  launch: [
    stubApi({ 'GET /profile': PENDING }),
    launchSignedIn,
    captureScene('launch-loading', 'Loading'),
    stubApi({ 'GET /profile': SERVER_ERROR }),
    captureScene('launch-error', "That didn't load"),
    stubApi({
      'GET /profile': new ErrorResponse(401, 'unauthorized', 'Sign in again.'),
    }),
    captureScene('session-expired', 'Your session ended'),
  ],
});
