import { useSignOutMutation } from '../api/account';
import { useAppDispatch } from '../redux/hooks';
import { sessionEnded } from '../redux/slices/sessionSlice';

export function useSignOut() {
  const dispatch = useAppDispatch();
  const [revokeToken, { isLoading }] = useSignOutMutation();

  async function signOut() {
    // The device is cleared even if the server cannot be reached.
    await revokeToken();
    dispatch(sessionEnded({ wasRevoked: false }));
  }

  return { signOut, isSigningOut: isLoading };
}
