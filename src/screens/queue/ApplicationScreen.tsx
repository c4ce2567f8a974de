import { useTranslation } from 'react-i18next';
import { useGetApplicationQuery } from '../../api/applications';
import {
  ErrorState,
  FooterBar,
  IconButton,
  Screen,
  ScrollContent,
  SkeletonRows,
  StackHeader,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import { usePollingInterval } from '../../hooks/usePollingInterval';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { selectApplication } from '../../redux/slices/applicationsSlice';
import { ActionButtons } from './ActionButtons';
import { ApplicationFields } from './ApplicationFields';
import { isUnsent, listActions } from './applicationRules';
import { ApplicationSummary } from './ApplicationSummary';
import { useApplicationActions } from './useApplicationActions';

/** `application` is the newer of the detail and the queue's copy, which is there before the detail loads. */
function useApplication(applicationId: string) {
  const query = useGetApplicationQuery(applicationId, {
    pollingInterval: usePollingInterval(),
  });
  const { currentData: detail, error, refetch } = query;
  useRefetchOnFocus(refetch);
  const summary = useAppSelector(state =>
    selectApplication(state, applicationId),
  );
  const isSummaryNewer = (summary?.version ?? -1) > (detail?.version ?? -1);
  const application = isSummaryNewer ? summary : detail;
  return { application, detail, error, refetch };
}

export function ApplicationScreen({
  navigation,
  route,
}: ScreenProps<'Application'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { application, detail, error, refetch } = useApplication(
    route.params.applicationId,
  );
  const { runAction, editFields, sheets } = useApplicationActions({
    onRemoved: navigation.goBack,
  });

  const removeButton = application &&
    isUnsent(application) &&
    !application.removed && (
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        accessibilityLabel={t('queue.receipt.removeAction')}
        disabled={isOffline}
        onPress={() => runAction('remove', application)}
      />
    );
  const footer = application && listActions(application).length > 0 && (
    <FooterBar>
      <ActionButtons
        size="large"
        application={application}
        onAction={runAction}
      />
    </FooterBar>
  );

  return (
    <Screen
      header={
        <StackHeader title={t('queue.receipt.title')} trailing={removeButton} />
      }
      footer={footer}
    >
      <ScrollContent onRefresh={refetch}>
        {application && (
          <ApplicationSummary application={application} detail={detail} />
        )}
        {application && detail && (
          <ApplicationFields
            application={application}
            fields={detail.fields}
            onEdit={(fields, initialFieldId) =>
              editFields({ application, fields, initialFieldId })
            }
          />
        )}
        {!detail && !error && <SkeletonRows count={5} />}
        {!detail && error && <ErrorState error={error} onRetry={refetch} />}
      </ScrollContent>
      {sheets}
    </Screen>
  );
}
