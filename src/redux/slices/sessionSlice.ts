import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

export interface SessionState {
  /** A copy in memory of the keychain's token. This slice is never persisted. */
  token: string | null;
  needsNewPassword: boolean;
  /** True when the server, not the user, ended the last session. */
  wasRevoked: boolean;
}

export interface NewSession {
  token: string;
  needsNewPassword?: boolean;
}

const initialState: SessionState = {
  token: null,
  needsNewPassword: false,
  wasRevoked: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<NewSession>) => ({
      ...initialState,
      ...payload,
    }),
    sessionEnded: (
      _state,
      { payload }: PayloadAction<{ wasRevoked: boolean }>,
    ) => ({ ...initialState, ...payload }),
    passwordPromptClosed(state) {
      state.needsNewPassword = false;
    },
  },
});

export const { sessionStarted, sessionEnded, passwordPromptClosed } =
  sessionSlice.actions;

export const userDataDeleted = createAction('session/userDataDeleted');
