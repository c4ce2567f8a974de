import { Link } from 'react-router';
import type { Profile } from '../../../../../src/api/generated';
import { useGetResumeQuery } from '../../../../../src/api/resume';
import { computeCompleteness } from '../../../../../src/screens/profile/completeness';
import { Icon } from '../../components/Icon';
import { strings, t } from '../../strings';
import { SECTION_ICONS, type SectionName } from './Section';

const SECTION_NAMES = Object.keys(SECTION_ICONS) as SectionName[];

function CompletenessCard({ profile }: { profile: Profile }) {
  const { data } = useGetResumeQuery();
  if (!data) {
    return null;
  }
  const { percent, missingSections } = computeCompleteness(
    profile,
    !!data.resume,
  );
  const [nextSection] = missingSections;
  const labels = t('profile.completeness', { returnObjects: true });
  return (
    <div className="card stack compact">
      <p className="row">
        <strong className="grow">{labels.label}</strong>
        <strong className="accent">
          {t('profile.completeness.percent', { percent })}
        </strong>
      </p>
      <progress value={percent} max={100} aria-label={labels.label} />
      <small>
        {nextSection ? labels.hints[nextSection] : labels.completeHint}
      </small>
    </div>
  );
}

export function ProfileSidebar({ profile }: { profile: Profile }) {
  return (
    <aside className="stack profile-sidebar">
      <CompletenessCard profile={profile} />
      <nav className="card" aria-label={strings.profile.sections}>
        {SECTION_NAMES.map(name => (
          <Link key={name} to={`#${name}`} className="row" replace>
            <Icon path={SECTION_ICONS[name]} />
            {t(`profile.sections.${name}`)}
          </Link>
        ))}
      </nav>
    </aside>
  );
}
