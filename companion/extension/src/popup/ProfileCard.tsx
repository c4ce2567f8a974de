import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../../src/api/errors';
import type {
  CurrentResume,
  PlanStatus,
  Profile,
} from '../../../../src/api/generated';
import { getInitials, joinDetails } from '../../../../src/utils/text';
import { sendRequest } from '../api';
import { Button, Icon, Message, type IconName } from './components';
import { strings } from './strings';

type Account = CurrentResume & { profile: Profile; plan: PlanStatus };

async function fetchAccount(): Promise<Account> {
  const [profile, { resume }, plan] = await Promise.all([
    sendRequest<Profile>({ url: '/profile' }),
    sendRequest<CurrentResume>({ url: '/resume' }),
    sendRequest<PlanStatus>({ url: '/plan' }),
  ]);
  return { profile, resume, plan };
}

function Detail({ icon, text }: { icon: IconName; text?: string }) {
  return text ? (
    <li className="row">
      <Icon name={icon} />
      <span className="grow truncated">{text}</span>
    </li>
  ) : null;
}

function ProfileDetails({
  profile,
  resume,
  plan,
  isExpanded,
}: Account & { isExpanded: boolean }) {
  const { t } = useTranslation();
  const name = `${profile.firstName} ${profile.lastName}`.trim();
  const workItem = profile.workItems.at(0);
  return (
    <>
      {!plan.hasAiAccess && (
        <p className="alert tone-ai">{t('apply.cappedHint')}</p>
      )}
      <details
        className="card"
        open={isExpanded}
        aria-label={strings.profile.title}
      >
        <summary className="row">
          <span aria-hidden className="tile tone-primary">
            {name ? getInitials(name) : <Icon name="account-outline" />}
          </span>
          <div className="grow">
            <h3 className="truncated">{name || strings.profile.unnamed}</h3>
            <p className="caption">{strings.profile.synced}</p>
          </div>
          <Icon name="chevron-down" />
        </summary>
        <ul className="details">
          <Detail icon="email-outline" text={profile.email} />
          <Detail icon="phone-outline" text={profile.phone} />
          <Detail
            icon="briefcase-outline"
            text={workItem && joinDetails(workItem.title, workItem.company)}
          />
          <Detail
            icon="school-outline"
            text={profile.education.at(0)?.school}
          />
          <Detail
            icon="file-document-outline"
            text={resume?.fileName ?? strings.profile.noResume}
          />
          <Detail
            icon="creation-outline"
            text={
              plan.plan === 'premium'
                ? strings.profile.premium
                : strings.profile.usage(plan.aiAppsUsed, plan.aiAppsLimit)
            }
          />
        </ul>
      </details>
    </>
  );
}

export function ProfileCard({ isExpanded }: { isExpanded: boolean }) {
  const { t } = useTranslation();
  const [account, setAccount] = useState<Account>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function loadAccount() {
    setErrorMessage(undefined);
    fetchAccount().then(setAccount, error =>
      setErrorMessage(getErrorMessage(error)),
    );
  }
  useEffect(loadAccount, []);

  if (account) {
    return <ProfileDetails {...account} isExpanded={isExpanded} />;
  }
  if (errorMessage) {
    return (
      <section className="card stack">
        <Message
          icon="cloud-off-outline"
          tone="error"
          title={strings.profile.loadFailed}
          message={errorMessage}
        />
        <Button variant="tinted" icon="refresh" onClick={loadAccount}>
          {t('common.retry')}
        </Button>
      </section>
    );
  }
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="card row"
    >
      <span className="tile skeleton" />
      <span className="grow skeleton skeleton-line" />
    </div>
  );
}
