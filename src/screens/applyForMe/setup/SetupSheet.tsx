import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getErrorMessage } from '../../../api/errors';
import {
  Button,
  ErrorState,
  Notice,
  Row,
  Sheet,
  Spinner,
  SwitchRow,
  Text,
} from '../../../components';
import { useIsOffline } from '../../../hooks/connection';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme';
import {
  AuthorizationSummary,
  MissingAuthorizationNotice,
} from './AuthorizationSummary';
import { CandidatesSheet } from './CandidatesSheet';
import { PreferenceFields } from './PreferenceFields';
import { PreferencesSkeleton } from './PreferencesSkeleton';
import { ScreeningQuestions } from './ScreeningQuestions';
import { useBatchSetup } from './useBatchSetup';
import type { Candidates } from './useCandidates';

function JobCount({ candidates }: { candidates: Candidates }) {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { hasRoles, items, error, selectedCount: count } = candidates;

  if (!hasRoles || items?.length === 0) {
    return (
      <Text color="warning" flex>
        {t(hasRoles ? 'applyForMe.setup.noJobs' : 'applyForMe.setup.noRoles')}
      </Text>
    );
  }
  if (!items && error) {
    return (
      <>
        <Text variant="caption" color="error" flex>
          {getErrorMessage(error)}
        </Text>
        <Button
          variant="text"
          label={t('common.retry')}
          onPress={candidates.reloadPreview}
        />
      </>
    );
  }
  if (!items) {
    return (
      <>
        <Text color="secondaryText" flex>
          {t('applyForMe.setup.counting')}
        </Text>
        <Spinner />
      </>
    );
  }
  return (
    <>
      <Text flex aria-live="polite">
        <Text weight="bold">{t('applyForMe.setup.jobCount', { count })}</Text>{' '}
        {t('applyForMe.setup.jobsFit', { count })}
      </Text>
      <Button
        variant="text"
        label={t('applyForMe.setup.seeJobs')}
        onPress={() => setIsListOpen(true)}
      />
      <CandidatesSheet
        visible={isListOpen}
        candidates={candidates}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}

interface Props {
  visible: boolean;
  remainingQuota: number;
  onClose: () => void;
}

export function SetupSheet({ visible, remainingQuota, onClose }: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const setup = useBatchSetup(visible, onClose);
  const { prefsQuery, prefs, changePrefs, candidates, errorMessage } = setup;

  const footer = prefs && (
    <>
      <Row style={styles.countRow}>
        <JobCount candidates={candidates} />
      </Row>

      {candidates.selectedCount > remainingQuota && (
        <Text variant="caption" color="warning">
          {t('applyForMe.setup.nearLimit', { remaining: remainingQuota })}
        </Text>
      )}
      {!!errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button
        icon={isOffline ? 'cloud-off-outline' : 'rocket-launch'}
        label={t(
          isOffline ? 'applyForMe.setup.offline' : 'applyForMe.setup.start',
        )}
        loading={setup.isStarting}
        disabled={isOffline || candidates.selectedCount === 0}
        onPress={setup.submitSetup}
      />
    </>
  );

  return (
    <Sheet
      fullHeight
      visible={visible}
      title={t('applyForMe.setup.title')}
      footer={footer}
      onClose={onClose}
    >
      {prefs && (
        <>
          <MissingAuthorizationNotice />
          <PreferenceFields
            prefs={prefs}
            suggestedRoles={prefsQuery.data?.suggestedRoles ?? []}
            onChange={changePrefs}
          />
          <AuthorizationSummary />
          <SwitchRow
            label={t('applyForMe.setup.privacyNotices')}
            description={t('applyForMe.setup.privacyNoticesHint')}
            value={prefs.acceptPrivacyNotices}
            onChange={acceptPrivacyNotices =>
              changePrefs({ acceptPrivacyNotices })
            }
          />
          <ScreeningQuestions
            items={setup.screeningItems}
            showErrors={setup.showsValidation}
          />
        </>
      )}
      {!prefs && prefsQuery.error && (
        <ErrorState error={prefsQuery.error} onRetry={prefsQuery.refetch} />
      )}
      {!prefs && !prefsQuery.error && <PreferencesSkeleton />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countRow: { minHeight: MIN_TOUCH_TARGET, marginVertical: -spacing.xs },
});
