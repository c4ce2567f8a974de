import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../api/errors';
import { useUpdateProfileMutation } from '../../api/profile';
import {
  Button,
  Notice,
  Sheet,
  SwitchRow,
  Text,
  showToast,
} from '../../components';
import type { ProposalSection } from './proposalSections';

interface Props {
  /** The sheet is hidden while this is empty. */
  sections: ProposalSection[];
  profileVersion: number;
  onClose: () => void;
}

export function ProposalSheet({ sections, profileVersion, onClose }: Props) {
  const { t } = useTranslation();
  const [updateProfile, { error, isLoading, reset }] =
    useUpdateProfileMutation();
  const [choices, setChoices] = useState<
    Partial<Record<ProposalSection['name'], boolean>>
  >({});
  const selectedSections = sections.filter(
    section => choices[section.name] ?? !section.overwritesProfile,
  );

  function closeSheet() {
    setChoices({});
    reset();
    onClose();
  }

  async function applySelectedSections() {
    const changes = selectedSections.reduce(
      (merged, section) => ({ ...merged, ...section.changes }),
      {},
    );
    const result = await updateProfile({ ...changes, version: profileVersion });
    if (!result.error) {
      closeSheet();
      showToast(t('profile.saved'));
    }
  }

  return (
    <Sheet
      visible={sections.length > 0}
      title={t('resume.review.title')}
      onClose={closeSheet}
      footer={
        <>
          {error && <Notice tone="error" message={getErrorMessage(error)} />}
          <Button
            label={t('resume.review.apply')}
            disabled={selectedSections.length === 0}
            loading={isLoading}
            onPress={applySelectedSections}
          />
          <Button
            variant="text"
            label={t('resume.review.keep')}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Text color="secondaryText">{t('resume.review.message')}</Text>
      {sections.map(section => (
        <SwitchRow
          key={section.name}
          label={t(`profile.sections.${section.name}`)}
          description={section.preview}
          value={selectedSections.includes(section)}
          onChange={isSelected =>
            setChoices({ ...choices, [section.name]: isSelected })
          }
        />
      ))}
    </Sheet>
  );
}
