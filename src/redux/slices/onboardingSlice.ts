import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Proposal } from '../../api/generated';
import type { StepName } from '../../screens/onboarding/steps';
import type { ProfileValues } from '../../validation/profile';

interface OnboardingState {
  stepName: StepName;
  /** The unsaved profile, or null before the first edit. */
  draft: ProfileValues | null;
  /** What was read from the latest resume. */
  proposal: Proposal | null;
}

const initialState: OnboardingState = {
  stepName: 'ResumeStep',
  draft: null,
  proposal: null,
};

export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepOpened(state, { payload }: PayloadAction<StepName>) {
      state.stepName = payload;
    },
    draftChanged(state, { payload }: PayloadAction<ProfileValues>) {
      // Copied, because the store freezes its state and the form mutates its values.
      state.draft = JSON.parse(JSON.stringify(payload));
    },
    proposalReceived(state, { payload }: PayloadAction<Proposal | null>) {
      state.proposal = payload;
    },
    onboardingFinished: () => initialState,
  },
});

export const {
  stepOpened,
  draftChanged,
  proposalReceived,
  onboardingFinished,
} = onboardingSlice.actions;
