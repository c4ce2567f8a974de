import type { Proposal } from '../../api/generated';
import type { ProfileValues } from '../../validation/profile';
import { getChangedValues } from '../profile/profileValues';

interface MergeInput {
  initialValues: ProfileValues;
  currentValues: ProfileValues;
  previousProposal: Proposal | null;
  proposal: Proposal | null;
}

/** Replaces what `previousProposal` filled in with `proposal`, and keeps the user's own edits. */
export function mergeProposal({
  initialValues,
  currentValues,
  previousProposal,
  proposal,
}: MergeInput): ProfileValues {
  const userEdits = getChangedValues(
    { ...initialValues, ...previousProposal },
    currentValues,
  );
  return { ...initialValues, ...proposal, ...userEdits };
}
