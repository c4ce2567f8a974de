import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../../api/profile';
import { Field, ListRow, Notice, RowGroup } from '../../../components';
import { getCountryName } from '../../../utils/countries';

export function MissingAuthorizationNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();
  if (profile?.workAuth.length !== 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="passport"
      title={t('applyForMe.setup.noAuthorization')}
      message={t('applyForMe.setup.noAuthorizationMessage')}
      onPress={() => navigation.navigate('WorkAuthorization')}
    />
  );
}

export function AuthorizationSummary() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();
  const labels = t('profile.authorization', { returnObjects: true });
  if (!profile?.workAuth.length) {
    return null;
  }
  return (
    <Field
      label={t('applyForMe.setup.authorization')}
      hint={t('applyForMe.setup.authorizationHint')}
    >
      <RowGroup>
        {profile.workAuth.map(({ country, authorized, needsSponsorship }) => (
          <ListRow
            key={country}
            icon="passport"
            title={getCountryName(country)}
            subtitle={[
              authorized ? labels.authorized : labels.notAuthorized,
              needsSponsorship ? labels.needsSponsorship : labels.noSponsorship,
            ].join('\n')}
            subtitleLines={0}
            onPress={() => navigation.navigate('WorkAuthorization')}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
