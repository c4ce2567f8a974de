import { useTranslation } from 'react-i18next';
import type { Proposal } from '../../api/generated';
import { Icon, ListRow, RowGroup, SectionHeader } from '../../components';
import { EMPTY_PROFILE_VALUES } from '../profile/profileValues';
import { listProposalSections } from '../resume/proposalSections';

export function ProposalSummary({ proposal }: { proposal: Proposal }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('onboarding.resume.found')} />
      <RowGroup>
        {listProposalSections(EMPTY_PROFILE_VALUES, proposal).map(
          ({ name, preview }) => (
            <ListRow
              key={name}
              leading={<Icon name="check-circle" color="success" />}
              title={t(`profile.sections.${name}`)}
              subtitle={preview}
              subtitleLines={1}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
