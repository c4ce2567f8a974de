import {
  mdiCheck,
  mdiCreation,
  mdiLightningBolt,
  mdiShieldCheckOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { Brand, IconTile } from '../../components/Icon';
import { t } from '../../strings';

const { picture, autofill, drafts, control } = t('auth.welcome', {
  returnObjects: true,
});

const BENEFITS = [
  { ...autofill, icon: mdiLightningBolt },
  { ...drafts, icon: mdiCreation },
  { ...control, icon: mdiShieldCheckOutline },
];

const PICTURE_ROWS = [
  {
    name: t('profile.sections.Contact'),
    label: picture.filled,
    tone: 'success',
    icon: mdiCheck,
  },
  {
    name: t('profile.sections.Resume'),
    label: picture.attached,
    tone: 'success',
    icon: mdiCheck,
  },
  {
    name: picture.question,
    label: picture.draft,
    tone: 'ai',
    icon: mdiCreation,
  },
] as const;

interface Props {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: Props) {
  return (
    <div className="auth">
      <header>
        <Brand />
        <p className="tagline">{t('auth.tagline')}</p>
        <ul className="card divided auth-picture" aria-hidden>
          {PICTURE_ROWS.map(({ name, ...badge }) => (
            <li key={name} className="row">
              <strong className="grow">{name}</strong>
              <Badge {...badge} />
            </li>
          ))}
        </ul>
        <ul className="stack">
          {BENEFITS.map(benefit => (
            <li key={benefit.title} className="row">
              <IconTile icon={benefit.icon} tone="header" />
              <p>
                <strong>{benefit.title}</strong>
                {benefit.message}
              </p>
            </li>
          ))}
        </ul>
      </header>
      <main className="stack">
        <hgroup>
          <h1>{title}</h1>
          <p className="secondary">{message}</p>
        </hgroup>
        {children}
      </main>
    </div>
  );
}
