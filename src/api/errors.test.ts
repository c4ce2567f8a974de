import { AxiosError } from 'axios';
import { convertToApiError, getErrorMessage } from './errors';

function buildResponseError(status, data) {
  return new AxiosError(
    'Request failed',
    AxiosError.ERR_BAD_RESPONSE,
    undefined,
    null,
    { status, data },
  );
}

test.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ETIMEDOUT), 'timeout'],
  [
    'a network failure',
    new AxiosError('Network Error', AxiosError.ERR_NETWORK),
    'offline',
  ],
  ["a proxy's error page", buildResponseError(502, '<html>'), 'offline'],
  [
    "the API's own 503",
    buildResponseError(503, { code: 'mail_unavailable', message: 'No mail.' }),
    'mail_unavailable',
  ],
])('%s gets its error code', (_description, error, expectedCode) => {
  expect(convertToApiError(error).code).toBe(expectedCode);
});

test("an exception's message is not shown to the user", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
