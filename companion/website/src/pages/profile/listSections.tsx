import {
  findEducationGaps,
  findWorkItemGaps,
} from '../../../../../src/screens/profile/completeness';
import { getCountryName } from '../../../../../src/utils/countries';
import { formatDateRange } from '../../../../../src/utils/dates';
import { joinDetails, shortenUrl } from '../../../../../src/utils/text';
import { t } from '../../strings';
import {
  EducationDialog,
  LinkDialog,
  WorkAuthorizationDialog,
  WorkItemDialog,
} from './entryDialogs';
import { EntrySection } from './EntrySection';

export function WorkHistorySection() {
  const labels = t('profile.work', { returnObjects: true });
  return (
    <EntrySection
      name="WorkHistory"
      fieldName="workItems"
      labels={labels}
      EntryDialog={WorkItemDialog}
      summarizeEntry={entry => ({
        title: entry.title || labels.untitled,
        subtitle: joinDetails(entry.company, formatDateRange(entry)),
        description: entry.summary,
        gaps: findWorkItemGaps(entry).map(gap => labels.gaps[gap]),
      })}
    />
  );
}

export function EducationSection() {
  const labels = t('profile.education', { returnObjects: true });
  return (
    <EntrySection
      name="Education"
      fieldName="education"
      labels={labels}
      EntryDialog={EducationDialog}
      summarizeEntry={entry => ({
        title: entry.school || labels.untitled,
        subtitle: joinDetails(
          entry.degree,
          entry.field,
          formatDateRange(entry),
        ),
        gaps: findEducationGaps(entry).map(gap => labels.gaps[gap]),
      })}
    />
  );
}

export function WorkAuthorizationSection() {
  const labels = t('profile.authorization', { returnObjects: true });
  return (
    <EntrySection
      name="WorkAuthorization"
      fieldName="workAuth"
      labels={labels}
      EntryDialog={WorkAuthorizationDialog}
      summarizeEntry={entry => ({
        title: getCountryName(entry.country),
        subtitle: joinDetails(
          entry.authorized ? labels.authorized : labels.notAuthorized,
          entry.needsSponsorship
            ? labels.needsSponsorship
            : labels.noSponsorship,
        ),
      })}
    />
  );
}

export function LinksSection() {
  return (
    <EntrySection
      name="Links"
      fieldName="links"
      labels={t('profile.links', { returnObjects: true })}
      EntryDialog={LinkDialog}
      summarizeEntry={url => ({ title: shortenUrl(url) })}
    />
  );
}
