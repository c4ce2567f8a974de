import { createRoot } from 'react-dom/client';
import { i18n } from '../../../../src/i18n';
import { sendCommand } from './commands';
import { Icon } from './components';
import { Home } from './Home';
import { useActiveTab, useLocalItem } from './hooks';
import { SignIn } from './SignIn';
import { strings } from './strings';
import './base.css';
import './components.css';

function Popup() {
  const token = useLocalItem('token');
  const tab = useActiveTab();
  const tabId = tab?.id;
  if (token === undefined || !tab || tabId === undefined) {
    return null;
  }
  return (
    <>
      <header className="row">
        <img src="icons/128.png" alt="" width={32} height={32} />
        <h1 className="grow">{i18n.t('common.appName')}</h1>
        {token && (
          <button
            type="button"
            className="icon-button"
            title={strings.signOut}
            aria-label={strings.signOut}
            onClick={() => sendCommand(tabId, { type: 'signOut' })}
          >
            <Icon name="logout" />
          </button>
        )}
      </header>
      <main className="stack">
        {token ? <Home tab={tab} tabId={tabId} /> : <SignIn />}
      </main>
    </>
  );
}

createRoot(document.getElementById('root')!).render(<Popup />);
