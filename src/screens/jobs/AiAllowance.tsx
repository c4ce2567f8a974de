import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useGetPlanQuery } from '../../api/plan';
import { Badge, Touchable } from '../../components';
import { MIN_TOUCH_TARGET } from '../../theme';

export function AiAllowance() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: plan } = useGetPlanQuery();
  if (!plan) {
    return null;
  }
  const isPremium = plan.plan === 'premium';
  const label = isPremium
    ? t('jobs.premium')
    : t('jobs.allowance', { count: plan.aiAppsLimit - plan.aiAppsUsed });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Plan')}
      style={styles.target}
    >
      <Badge
        tone="header"
        icon={isPremium ? 'crown' : 'creation'}
        label={label}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
