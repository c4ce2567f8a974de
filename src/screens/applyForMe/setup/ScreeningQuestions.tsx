import { useTranslation } from 'react-i18next';
import { Badge, Column, Divider, Row, Text } from '../../../components';
import { AnswerControl } from '../../../components/answerEditor';
import type { ScreeningItem } from './useScreeningAnswers';

interface Props {
  items: ScreeningItem[];
  showErrors: boolean;
}

export function ScreeningQuestions({ items, showErrors }: Props) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return null;
  }
  const answered = items.filter(item => item.answer && !item.error).length;
  const total = items.length;
  return (
    <Column gap="lg">
      <Divider />
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text role="heading" variant="subheading">
            {t('applyForMe.setup.screening')}
          </Text>
          <Badge
            tone={answered === total ? 'success' : 'neutral'}
            label={t('applyForMe.setup.screeningProgress', { answered, total })}
          />
        </Row>
        <Text variant="caption" color="secondaryText">
          {t('applyForMe.setup.screeningHint')}
        </Text>
      </Column>
      {items.map(({ field, value, error, setValue }) => (
        <AnswerControl
          key={field.label}
          field={field}
          value={value}
          error={showErrors ? error : undefined}
          onChange={setValue}
        />
      ))}
    </Column>
  );
}
