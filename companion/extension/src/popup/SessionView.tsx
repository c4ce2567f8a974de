import { useTranslation } from 'react-i18next';
import {
  NOTICE_STYLES,
  selectPageView,
  type NoticeName,
} from '../../../../src/fillSession/notices';
import { parseHost } from '../../../../src/fillSession/origins';
import type { FillSessionState } from '../../../../src/fillSession/types';
import { isPaused } from '../storage';
import { CommandButton } from './commands';
import { Message } from './components';
import { FormSummary } from './FormSummary';
import { strings } from './strings';

interface Props {
  state: FillSessionState;
  /** False after the tab moved to another origin, until the user presses the toolbar button again. */
  hasAccess: boolean;
}

function Activity({ name }: { name: 'loading' | 'filling' }) {
  const { t } = useTranslation();
  return (
    <p role="status" className="activity">
      <span className="spinner" />
      {t(`apply.activities.${name}`)}
    </p>
  );
}

function Notice({ name, host }: { name: NoticeName; host: string }) {
  const { t } = useTranslation();
  return (
    <Message
      {...NOTICE_STYLES[name]}
      title={t(`apply.notices.${name}.title`)}
      message={t(`apply.notices.${name}.message`, { host })}
    />
  );
}

function Failure({
  message,
  retryType,
}: {
  message: string | null;
  retryType: 'startAutofill' | 'connectTab';
}) {
  const { t } = useTranslation();
  return (
    <>
      <Message
        {...NOTICE_STYLES.siteError}
        title={t('apply.fillFailed')}
        message={message ?? ''}
      />
      <CommandButton
        variant="tinted"
        icon="refresh"
        command={{ type: retryType }}
      >
        {t('common.retry')}
      </CommandButton>
    </>
  );
}

function SentChoice({ notSentLabel }: { notSentLabel?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <CommandButton command={{ type: 'markSent' }}>
        {t('apply.markSent')}
      </CommandButton>
      {notSentLabel && (
        <CommandButton variant="tinted" command={{ type: 'markNotSent' }}>
          {notSentLabel}
        </CommandButton>
      )}
    </>
  );
}

function PausedView({ hasAccess }: Pick<Props, 'hasAccess'>) {
  const { paused } = strings;
  return (
    <>
      <Message
        {...NOTICE_STYLES.needsApproval}
        title={paused.title}
        message={hasAccess ? paused.message : paused.accessMessage}
      />
      {hasAccess && (
        <>
          <CommandButton command={{ type: 'continueAutofill' }}>
            {paused.continue}
          </CommandButton>
          <CommandButton variant="tinted" command={{ type: 'startAutofill' }}>
            {paused.restart}
          </CommandButton>
        </>
      )}
    </>
  );
}

function PageView({ state, hasAccess }: Props) {
  const { t } = useTranslation();
  const view = selectPageView(state);
  if (isPaused(state) && view !== 'unconfirmed') {
    return <PausedView hasAccess={hasAccess} />;
  }
  switch (view) {
    case 'loading':
    case 'filling':
      return <Activity name={view} />;
    case 'form':
      return <FormSummary state={state} />;
    case 'error':
      return <Failure message={state.errorMessage} retryType="connectTab" />;
    default:
      return (
        <>
          <Notice name={view} host={parseHost(state.pageOrigin ?? '')} />
          {view === 'unconfirmed' && (
            <SentChoice notSentLabel={t('apply.markNotSent')} />
          )}
          {view === 'unverifiedConfirmation' && <SentChoice />}
        </>
      );
  }
}

export function SessionView({ state, hasAccess }: Props) {
  const { t } = useTranslation();
  const { status, session, errorMessage, confirmationMessage } = state;
  switch (status) {
    case 'active':
      return <PageView state={state} hasAccess={hasAccess} />;
    case 'failed':
      return <Failure message={errorMessage} retryType="startAutofill" />;
    case 'submitted':
      return (
        <Message
          icon="check-bold"
          tone="success"
          title={t('apply.submitted.title')}
          message={t(
            confirmationMessage
              ? 'apply.submitted.confirmed'
              : 'apply.submitted.marked',
          )}
        />
      );
    case 'jobClosed':
      return <Notice name="closed" host="" />;
    case 'alreadySent':
    case 'beingSent':
      return (
        <Message
          icon="send-check-outline"
          tone="primary"
          title={t(`apply.covers.${status}.title`)}
          message={strings.duplicateWarning}
        />
      );
    case 'possiblySent':
      return (
        <>
          <Message
            {...NOTICE_STYLES.unconfirmed}
            title={t('apply.possiblySent.title')}
            message={t('apply.possiblySent.message', {
              company: session?.application.job.company ?? '',
            })}
          />
          <SentChoice notSentLabel={strings.fillAnyway} />
        </>
      );
    default:
      return <Activity name="loading" />;
  }
}
