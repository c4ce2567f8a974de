import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '../../api/generated';
import {
  Badge,
  Icon,
  JobHeading,
  ProgressBar,
  Row,
  Spinner,
  Text,
} from '../../components';
import { i18n } from '../../i18n';
import { formatDateTime } from '../../utils/dates';
import { ActionButtons } from './ActionButtons';
import { isUnsent } from './applicationRules';
import { RemovableCard } from './RemovableCard';
import type { ActionHandler } from './useApplicationActions';

function describeProgress(application: Application): string | undefined {
  const { state, filledFields, totalFields } = application;
  if (state === 'queued') {
    return i18n.t('queue.card.queued');
  }
  if (state !== 'filling') {
    return undefined;
  }
  return totalFields > 0
    ? i18n.t('queue.card.fields', { filledFields, totalFields })
    : i18n.t('queue.card.reading');
}

function FieldBadges({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { state, filledFields, totalFields, draftCount, missingCount } =
    application;
  const isReady = state === 'ready';
  return (
    <Row wrap>
      <Badge
        tone={isReady ? 'success' : 'neutral'}
        icon={isReady ? 'check' : undefined}
        label={t('queue.card.fields', { filledFields, totalFields })}
      />
      {missingCount > 0 && (
        <Badge
          tone="warning"
          label={t('queue.card.questions', { count: missingCount })}
        />
      )}
      {draftCount > 0 && (
        <Badge
          tone="ai"
          icon="creation"
          label={t('queue.card.drafts', { count: draftCount })}
        />
      )}
      {isReady && application.autoSubmit && (
        <Badge
          tone="primary"
          icon="rocket-launch-outline"
          label={t('queue.card.autoSubmit')}
        />
      )}
    </Row>
  );
}

function StateDetails({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { state, group, error, errorCode, submittedAt } = application;
  if (group === 'filling') {
    return (
      <ProgressBar
        accessibilityLabel={t('queue.card.progress')}
        progress={application.filledFields / application.totalFields}
      />
    );
  }
  if (state === 'submitting') {
    return (
      <Row>
        <Spinner />
        <Text variant="control" weight="medium" color="link" flex>
          {t('queue.card.sending')}
        </Text>
      </Row>
    );
  }
  if (submittedAt) {
    const time = formatDateTime(submittedAt);
    return (
      <Row>
        <Badge
          tone="success"
          icon="check"
          label={t('queue.card.submittedAt', { time })}
        />
      </Row>
    );
  }
  if (!error || errorCode === 'missing_values') {
    return <FieldBadges application={application} />;
  }
  const color =
    state === 'failed' && !application.possiblySent ? 'error' : 'warning';
  return (
    <Row align="flex-start">
      <Icon name="alert-circle-outline" size={18} color={color} />
      <Text variant="control" weight="regular" color={color} flex>
        {error}
      </Text>
    </Row>
  );
}

interface Props {
  application: Application;
  onAction: ActionHandler;
}

function ApplicationCardContent({ application, onAction }: Props) {
  const navigation = useNavigation();
  const removeApplication = () => onAction('remove', application);
  return (
    <RemovableCard
      onPress={() =>
        navigation.navigate('Application', { applicationId: application.id })
      }
      onRemove={isUnsent(application) ? removeApplication : undefined}
      renderButtons={disabled => (
        <ActionButtons
          size="medium"
          disabled={disabled}
          application={application}
          onAction={onAction}
        />
      )}
    >
      <JobHeading
        showsChevron
        job={application.job}
        detail={describeProgress(application)}
      />
      <StateDetails application={application} />
    </RemovableCard>
  );
}

export const ApplicationCard = memo(ApplicationCardContent);
