import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

export type Appearance = 'system' | 'light' | 'dark';

interface PreferencesState {
  appearance: Appearance;
  hasSignedInBefore: boolean;
}

const initialState: PreferencesState = {
  appearance: 'system',
  hasSignedInBefore: false,
};

/** Settings of the device. They identify no user and outlive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionStarted, state => {
      state.hasSignedInBefore = true;
    });
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
