import { sessionStarted, type NewSession } from './slices/sessionSlice';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    // An unreadable keychain entry leads to Sign in, which replaces it.
    const token = await keychain.getSecret('sessionToken').catch(() => null);
    if (token) {
      dispatch(sessionStarted({ token }));
    }
  };
}

export function startSession(session: NewSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, encryptedStorage }) => {
    await encryptedStorage.createKey();
    await keychain.setSecret('sessionToken', session.token);
    dispatch(sessionStarted(session));
  };
}
