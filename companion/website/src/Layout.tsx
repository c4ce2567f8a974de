import {
  mdiAccountCircleOutline,
  mdiFileDocumentOutline,
  mdiLightningBoltOutline,
  mdiLogout,
  mdiMessageTextOutline,
} from '@mdi/js';
import { useState } from 'react';
import { Link, NavLink, Outlet, ScrollRestoration } from 'react-router';
import { useSignOut } from '../../../src/hooks/useSignOut';
import { Button } from './components/Button';
import { ConfirmDialog } from './components/Dialog';
import { Brand, Icon } from './components/Icon';
import { UnsavedChangesGuard } from './components/UnsavedChangesGuard';
import { strings, t } from './strings';

const NAVIGATION_LINKS = [
  {
    path: '/profile',
    label: t('profile.title'),
    icon: mdiAccountCircleOutline,
  },
  {
    path: '/resume',
    label: t('profile.sections.Resume'),
    icon: mdiFileDocumentOutline,
  },
  { path: '/answers', label: t('answers.title'), icon: mdiMessageTextOutline },
  {
    path: '/applications',
    label: strings.applications.title,
    icon: mdiLightningBoltOutline,
  },
];

export function Layout() {
  const { signOut } = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <>
      <header className="site-header">
        <div className="container">
          <Link to="/profile">
            <Brand />
          </Link>
          <nav aria-label={strings.navigation}>
            {NAVIGATION_LINKS.map(({ path, label, icon }) => (
              <NavLink key={path} to={path}>
                <Icon path={icon} />
                {label}
              </NavLink>
            ))}
          </nav>
          <Button
            variant="header"
            icon={mdiLogout}
            onClick={() => setIsConfirmingSignOut(true)}
          >
            {t('settings.signOut.action')}
          </Button>
        </div>
      </header>
      <Outlet />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('settings.signOut.title')}
          message={strings.signOutMessage}
          confirmLabel={t('settings.signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
      <UnsavedChangesGuard />
      <ScrollRestoration />
    </>
  );
}
