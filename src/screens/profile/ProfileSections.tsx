import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Profile, Resume } from '../../api/generated';
import { ListRow, RowGroup } from '../../components';
import { getCountryName } from '../../utils/countries';
import { shortenUrl } from '../../utils/text';
import { PlanRow } from '../plan/PlanRow';
import { computeCompleteness } from './completeness';
import { CompletenessCard } from './CompletenessCard';

export function ProfileSections({
  profile,
  resume,
}: {
  profile: Profile;
  resume: Resume | null;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completeness = computeCompleteness(profile, resume !== null);
  const roleCount = profile.workItems.length;
  const sections = [
    {
      name: 'Contact',
      icon: 'card-account-details-outline',
      summary: profile.phone || profile.email,
    },
    {
      name: 'WorkHistory',
      icon: 'briefcase-outline',
      summary: roleCount > 0 && t('profile.work.count', { count: roleCount }),
    },
    {
      name: 'Education',
      icon: 'school-outline',
      summary: profile.education
        .map(({ school, degree }) => school || degree)
        .join(', '),
    },
    {
      name: 'Resume',
      icon: 'file-document-outline',
      summary: resume?.fileName,
    },
    {
      name: 'WorkAuthorization',
      icon: 'passport',
      summary: profile.workAuth
        .map(({ country }) => getCountryName(country))
        .join(', '),
    },
    {
      name: 'Skills',
      icon: 'star-outline',
      summary: profile.skills.join(', '),
    },
    {
      name: 'Links',
      icon: 'link-variant',
      summary: profile.links.map(shortenUrl).join(', '),
    },
  ] as const;

  return (
    <>
      <CompletenessCard {...completeness} />
      <RowGroup>
        {sections.map(({ name, icon, summary }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={
              completeness.missingSections.some(
                missingName => missingName === name,
              )
                ? 'warning'
                : 'primary'
            }
            title={t(`profile.sections.${name}`)}
            subtitle={summary || t('profile.notAdded')}
            subtitleLines={1}
            onPress={() => navigation.navigate(name)}
          />
        ))}
        <PlanRow />
      </RowGroup>
    </>
  );
}
