import { useTranslation } from 'react-i18next';
import {
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../../components';

const CATEGORIES = [
  { name: 'contact', icon: 'card-account-details-outline' },
  { name: 'content', icon: 'file-document-outline' },
  { name: 'identifiers', icon: 'key-outline' },
  { name: 'sensitive', icon: 'shield-lock-outline' },
] as const;

export function CollectedDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.collected.title')} />}>
      <ScrollContent>
        <Text color="secondaryText">
          {t('settings.collected.introduction')}
        </Text>
        <RowGroup>
          {CATEGORIES.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`settings.collected.${name}.title`)}
              subtitle={t(`settings.collected.${name}.message`)}
              subtitleLines={0}
            />
          ))}
        </RowGroup>
        <Notice
          tone="success"
          icon="shield-check-outline"
          title={t('settings.collected.sharing.title')}
          message={t('settings.collected.sharing.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
