import { useTranslation } from 'react-i18next';
import { Illustration } from '../../assets/Illustration';
import { Column, ListRow, RowGroup, Text } from '../../components';

const STEPS = [
  { name: 'choose', icon: 'tune-variant', tone: 'primary' },
  { name: 'send', icon: 'creation', tone: 'ai' },
  { name: 'verify', icon: 'shield-check-outline', tone: 'success' },
] as const;

export function IntroductionHeading({
  monthlyLimit,
}: {
  monthlyLimit: number;
}) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Illustration name="batch" />
      <Text role="heading" variant="heading" align="center">
        {t('applyForMe.intro.title')}
      </Text>
      <Text color="secondaryText" align="center">
        {t('applyForMe.intro.message', { limit: monthlyLimit })}
      </Text>
    </Column>
  );
}

export function IntroductionSteps() {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {STEPS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`applyForMe.intro.steps.${name}.title`)}
          subtitle={t(`applyForMe.intro.steps.${name}.message`)}
          subtitleLines={0}
        />
      ))}
    </RowGroup>
  );
}
