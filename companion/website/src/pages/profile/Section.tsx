import {
  mdiBriefcaseOutline,
  mdiCardAccountMailOutline,
  mdiLinkVariant,
  mdiPassport,
  mdiSchoolOutline,
  mdiStarOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { t } from '../../strings';

export const SECTION_ICONS = {
  Contact: mdiCardAccountMailOutline,
  WorkHistory: mdiBriefcaseOutline,
  Education: mdiSchoolOutline,
  WorkAuthorization: mdiPassport,
  Skills: mdiStarOutline,
  Links: mdiLinkVariant,
};

export type SectionName = keyof typeof SECTION_ICONS;

interface Props {
  name: SectionName;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ name, action, children }: Props) {
  const title = t(`profile.sections.${name}`);
  return (
    <section id={name} className="card profile-section" aria-label={title}>
      <hgroup>
        <h2>{title}</h2>
        <p className="secondary">{t(`profile.introductions.${name}`)}</p>
      </hgroup>
      <div>{children}</div>
      {action}
    </section>
  );
}
