import {
  sessionEnded,
  sessionStarted,
  type NewSession,
} from './slices/sessionSlice';
import type { AppThunk } from './store';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, encryptedStorage }) => {
    // An unreadable keychain entry leads to Sign in, which replaces it.
    const token = await keychain.getSecret('sessionToken').catch(() => null);
    if (token) {
      await encryptedStorage.ensureKey();
      dispatch(sessionStarted({ token }));
    } else {
      // Removes whatever an interrupted sign-out left behind.
      dispatch(sessionEnded({ wasRevoked: false }));
    }
  };
}

export function startSession(session: NewSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, encryptedStorage }) => {
    await encryptedStorage.ensureKey();
    await keychain.setSecret('sessionToken', session.token);
    dispatch(sessionStarted(session));
  };
}
