import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import type { TimelineEvent } from '../../api/generated';
import { Card, Icon, Row, Text, type IconName } from '../../components';
import type { ColorName } from '../../theme';
import { formatDayAndMonth, formatTime } from '../../utils/dates';

type EventIcon = { name: IconName; color: ColorName };

const COMPLETED_ICON: EventIcon = { name: 'check-circle', color: 'success' };
const ICONS: Partial<Record<TimelineEvent['type'], EventIcon>> = {
  needs_input: { name: 'alert-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'error' },
};

export function Timeline({ events }: { events: TimelineEvent[] }) {
  const { t } = useTranslation();
  return (
    <Card tone="inset">
      {events.map(({ type, occurredAt, filledFields, totalFields }, index) => (
        <Row key={index} accessible>
          <Icon {...(ICONS[type] ?? COMPLETED_ICON)} size={18} />
          <Text flex>
            {t(`queue.timeline.${type}`, { filledFields, totalFields })}
          </Text>
          <Text variant="caption" color="secondaryText" align="right">
            {!isToday(occurredAt) && `${formatDayAndMonth(occurredAt)}\n`}
            {formatTime(occurredAt)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
