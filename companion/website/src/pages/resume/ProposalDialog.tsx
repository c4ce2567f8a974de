import { useState } from 'react';
import { getErrorMessage } from '../../../../../src/api/errors';
import type { Proposal } from '../../../../../src/api/generated';
import {
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../../../../../src/api/profile';
import { getProfileValues } from '../../../../../src/screens/profile/profileValues';
import { listProposalSections } from '../../../../../src/screens/resume/proposalSections';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/Toast';
import { strings, t } from '../../strings';

/** Offers each section in which `proposal` differs from the profile. A section that would overwrite a value starts unchecked. */
export function ProposalDialog({
  proposal,
  onClose,
}: {
  proposal: Proposal;
  onClose: () => void;
}) {
  const showToast = useToast();
  const { data: profile } = useGetProfileQuery();
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation();
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const sections = profile
    ? listProposalSections(getProfileValues(profile), proposal)
    : [];
  const checkedSections = sections.filter(
    ({ name, overwritesProfile }) => choices[name] ?? !overwritesProfile,
  );

  async function applyCheckedSections(version: number) {
    const request = checkedSections.reduce(
      (merged, { changes }) => ({ ...merged, ...changes }),
      { version },
    );
    const { data } = await updateProfile(request);
    if (data) {
      showToast(t('profile.saved'));
      onClose();
    }
  }

  if (!profile || sections.length === 0) {
    return null;
  }
  return (
    <Dialog title={t('resume.review.title')} onClose={onClose}>
      <p className="secondary">{strings.resume.review}</p>
      {sections.map(section => (
        <label key={section.name} className="choice">
          <input
            type="checkbox"
            checked={checkedSections.includes(section)}
            onChange={({ target }) =>
              setChoices({ ...choices, [section.name]: target.checked })
            }
          />
          <span>
            <strong>{t(`profile.sections.${section.name}`)}</strong>
            <small>{section.preview}</small>
          </span>
        </label>
      ))}
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <footer className="actions">
        <Button variant="text" onClick={onClose}>
          {t('resume.review.keep')}
        </Button>
        <Button
          disabled={checkedSections.length === 0}
          loading={isLoading}
          onClick={() => applyCheckedSections(profile.version)}
        >
          {t('resume.review.apply')}
        </Button>
      </footer>
    </Dialog>
  );
}
