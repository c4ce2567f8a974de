import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import type { FillSessionDriver } from '../../fillSession/driver';
import {
  NOTICE_STYLES,
  selectPageView,
  type NoticeName,
} from '../../fillSession/notices';
import { parseHost } from '../../fillSession/origins';
import type { FillSessionState } from '../../fillSession/types';
import { BarActivity, BarMessage } from './barContent';
import { FormProgress } from './FormProgress';
import { MarkSentButton } from './MarkSentButton';

const CONFIRMATION_WAIT_MS = 8000;

function BarNotice({
  name,
  host = '',
  children,
}: PropsWithChildren<{ name: NoticeName; host?: string }>) {
  const { t } = useTranslation();
  return (
    <BarMessage
      {...NOTICE_STYLES[name]}
      title={t(`apply.notices.${name}.title`)}
      message={t(`apply.notices.${name}.message`, { host })}
    >
      {children}
    </BarMessage>
  );
}

function UnconfirmedPress({ driver }: { driver: FillSessionDriver }) {
  const { t } = useTranslation();
  const [isWaiting, setIsWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsWaiting(false), CONFIRMATION_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isWaiting) {
    return <BarActivity name="sending" />;
  }
  return (
    <BarNotice name="unconfirmed">
      <Row>
        <Button
          flex
          variant="outline"
          size="medium"
          label={t('apply.markNotSent')}
          onPress={() => driver.markNotSent()}
        />
        <MarkSentButton flex size="medium" driver={driver} />
      </Row>
    </BarNotice>
  );
}

interface Props {
  state: FillSessionState;
  driver: FillSessionDriver;
  onEdit: (fieldId?: string) => void;
  onReload: () => void;
}

/** What the bar under the page shows during an active session. */
export function SessionBar({ state, driver, onEdit, onReload }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = selectPageView(state);
  const origin = state.pageOrigin ?? '';

  switch (view) {
    case 'loading':
    case 'filling':
      return <BarActivity name={view} />;
    case 'form':
      return (
        <FormProgress
          fields={state.fields}
          hasCaptcha={state.hasCaptcha}
          onEdit={onEdit}
          onRevealMissing={() => driver.revealNextMissingField()}
        />
      );
    case 'error':
      return (
        <BarMessage
          {...NOTICE_STYLES.siteError}
          title={t('apply.fillFailed')}
          message={state.errorMessage ?? ''}
        >
          <Button
            variant="tinted"
            size="medium"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => driver.refreshPage()}
          />
        </BarMessage>
      );
    case 'unconfirmed':
      return <UnconfirmedPress driver={driver} />;
    default:
      return (
        <BarNotice name={view} host={parseHost(origin)}>
          {view === 'needsApproval' && (
            <Button
              size="medium"
              label={t('apply.approveOrigin')}
              onPress={() => driver.approveOrigin(origin)}
            />
          )}
          {view === 'unverifiedConfirmation' && (
            <MarkSentButton size="medium" driver={driver} />
          )}
          {view === 'siteError' && (
            <Button
              variant="tinted"
              size="medium"
              icon="refresh"
              label={t('common.retry')}
              onPress={onReload}
            />
          )}
          {view === 'closed' && (
            <Button
              variant="tinted"
              size="medium"
              label={t('apply.covers.jobClosed.action')}
              onPress={() =>
                navigation.navigate('Tabs', { screen: 'Jobs' }, { pop: true })
              }
            />
          )}
        </BarNotice>
      );
  }
}
