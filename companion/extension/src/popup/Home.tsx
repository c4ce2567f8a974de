import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { parseHost } from '../../../../src/fillSession/origins';
import type { FillSessionState } from '../../../../src/fillSession/types';
import { CommandButton, sendCommand, TabIdContext } from './commands';
import { Message } from './components';
import { useTabRecord } from './hooks';
import { ProfileCard } from './ProfileCard';
import { SessionView } from './SessionView';
import { strings } from './strings';

function TabContent({
  tab,
  state,
}: {
  tab: chrome.tabs.Tab;
  state?: FillSessionState;
}) {
  const { t } = useTranslation();
  const host = parseHost(tab.url ?? '');
  if (!state && !host) {
    return (
      <Message
        icon="text-box-search-outline"
        tone="neutral"
        {...strings.unsupportedPage}
      />
    );
  }
  return (
    <>
      <div>
        <h2 className="clamped">
          {state?.session?.application.job.title ?? tab.title}
        </h2>
        <p className="caption">{host}</p>
      </div>
      {state ? (
        <>
          <SessionView state={state} hasAccess={host !== ''} />
          <CommandButton variant="text" command={{ type: 'stopAutofill' }}>
            {state.status === 'active' ? strings.stop : t('common.close')}
          </CommandButton>
        </>
      ) : (
        <>
          <CommandButton
            icon="lightning-bolt"
            command={{ type: 'startAutofill' }}
          >
            {strings.autofill}
          </CommandButton>
          <p className="caption centered">{strings.autofillHint}</p>
        </>
      )}
    </>
  );
}

export function Home({ tab, tabId }: { tab: chrome.tabs.Tab; tabId: number }) {
  const record = useTabRecord(tabId);

  // Opening the popup grants access to the tab's current origin, which a session may be waiting for.
  useEffect(() => {
    sendCommand(tabId, { type: 'connectTab' });
  }, [tabId]);

  return record === undefined ? null : (
    <TabIdContext value={tabId}>
      <section className="card stack">
        <TabContent tab={tab} state={record?.state} />
      </section>
      <ProfileCard isExpanded={record === null} />
    </TabIdContext>
  );
}
