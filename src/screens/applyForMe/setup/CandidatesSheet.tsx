import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BatchCandidate } from '../../../api/generated';
import {
  Button,
  Column,
  CompanyAvatar,
  Icon,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { Candidates } from './useCandidates';

interface RowProps {
  candidate: BatchCandidate;
  isSelected: boolean;
  onChange: Candidates['setSelected'];
}

function CandidateRowContent({ candidate, isSelected, onChange }: RowProps) {
  const { t } = useTranslation();
  const { job, note } = candidate;
  const remoteLabel = t('applyForMe.candidates.remote');
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onChange(job.id, !isSelected)}
      style={styles.row}
    >
      <CompanyAvatar name={job.company} size={40} />
      <Column flex>
        <Text variant="label" color={isSelected ? 'text' : 'secondaryText'}>
          {job.title}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {joinDetails(
            job.company,
            job.location,
            job.remote && !job.location.includes(remoteLabel) && remoteLabel,
          )}
        </Text>
        {!!note && (
          <Text variant="caption" color="warning">
            {note}
          </Text>
        )}
      </Column>
      <Icon
        name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        color={isSelected ? 'link' : 'controlOutline'}
      />
    </Touchable>
  );
}

const CandidateRow = memo(CandidateRowContent);

interface Props {
  visible: boolean;
  candidates: Candidates;
  onClose: () => void;
}

export function CandidatesSheet({ visible, candidates, onClose }: Props) {
  const { t } = useTranslation();
  const count = candidates.selectedCount;
  return (
    <Sheet
      fullHeight
      visible={visible}
      title={t('applyForMe.candidates.title')}
      onClose={onClose}
      header={
        <Text variant="caption" color="secondaryText">
          {t('applyForMe.candidates.hint')}
        </Text>
      }
      footer={
        <Button
          label={t('applyForMe.candidates.confirm', { count })}
          onPress={onClose}
        />
      }
    >
      {candidates.items?.map(candidate => (
        <CandidateRow
          key={candidate.job.id}
          candidate={candidate}
          isSelected={candidates.isSelected(candidate)}
          onChange={candidates.setSelected}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
