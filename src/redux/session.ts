import type { EncryptedStorage } from './encryptedStorage';
import {
  sessionEnded,
  sessionStarted,
  userDataDeleted,
  type NewSession,
} from './slices/sessionSlice';
import type { AppThunk } from './store';

const OWNER_ID_KEY = 'ownerId';

/** Returns the ID of the user whose data is stored. It outlives an expired session, but not a sign-out. */
function readOwnerId(storage: EncryptedStorage): Promise<string | null> {
  return storage.getItem(OWNER_ID_KEY).catch(() => null);
}

/** Deletes all stored user data, including requests that were never sent. */
export function deleteUserData(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { encryptedStorage }) => {
    dispatch(userDataDeleted());
    return encryptedStorage.deleteKeyAndItems();
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, encryptedStorage }) => {
    // An unreadable keychain entry leads to Sign in, which replaces it.
    const token = await keychain.getSecret('sessionToken').catch(() => null);
    if (token) {
      await encryptedStorage.ensureKey();
      dispatch(sessionStarted({ token }));
    } else {
      // Repeats the cleanup of the last session, which may have been interrupted.
      const wasRevoked = (await readOwnerId(encryptedStorage)) !== null;
      dispatch(sessionEnded({ wasRevoked }));
    }
  };
}

export function startSession({
  userId,
  ...session
}: NewSession & { userId: string }): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain, encryptedStorage }) => {
    if (userId !== (await readOwnerId(encryptedStorage))) {
      await dispatch(deleteUserData());
    }
    await encryptedStorage.ensureKey();
    await encryptedStorage.setItem(OWNER_ID_KEY, userId);
    await keychain.setSecret('sessionToken', session.token);
    dispatch(sessionStarted(session));
  };
}
