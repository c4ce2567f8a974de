import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Text } from '../../components';
import type { Completeness } from './completeness';

const HIGH_PERCENT = 80;

export function CompletenessCard({ percent, missingSections }: Completeness) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextSection = missingSections.at(0);
  const level = percent >= HIGH_PERCENT ? 'high' : 'low';
  return (
    <Card onPress={nextSection && (() => navigation.navigate(nextSection))}>
      <Row>
        <Text variant="label" flex>
          {t(`profile.completeness.${nextSection ? level : 'complete'}`)}
        </Text>
        <Text variant="label" color={nextSection ? 'link' : 'success'}>
          {t('profile.completeness.percent', { percent })}
        </Text>
      </Row>
      <ProgressBar
        progress={percent / 100}
        color={nextSection ? 'primary' : 'success'}
        accessibilityLabel={t('profile.completeness.label')}
      />
      <Text variant="caption" color="secondaryText">
        {nextSection
          ? t(`profile.completeness.hints.${nextSection}`)
          : t('profile.completeness.completeHint')}
      </Text>
    </Card>
  );
}
