import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  Column,
  CompanyAvatar,
  Icon,
  IconTile,
  Row,
  Text,
  type IconName,
} from '../../../components';
import { joinDetails } from '../../../utils/text';

export interface EntrySummary {
  title: string;
  subtitle: string;
  /** Its initials replace the icon. */
  organization?: string;
  icon?: IconName;
  body?: string;
  /** What the user should still add. */
  gaps?: string[];
}

export function EntryCard({
  title,
  subtitle,
  organization,
  icon,
  body,
  gaps = [],
  onPress,
}: EntrySummary & { icon: IconName; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card
      aria-label={t('common.editItem', { name: title })}
      accessibilityHint={joinDetails(subtitle, ...gaps)}
      onPress={onPress}
    >
      <Row gap="md">
        {organization ? (
          <CompanyAvatar name={organization} />
        ) : (
          <IconTile icon={icon} size={44} />
        )}
        <Column flex>
          <Text variant="subheading" numberOfLines={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="secondaryText" numberOfLines={3}>
              {subtitle}
            </Text>
          )}
        </Column>
        <Icon name="pencil-outline" color="link" />
      </Row>
      {!!body && (
        <Text color="secondaryText" numberOfLines={3}>
          {body}
        </Text>
      )}
      {gaps.length > 0 && (
        <Row wrap>
          {gaps.map(gap => (
            <Badge
              key={gap}
              tone="warning"
              icon="alert-circle-outline"
              label={gap}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
