import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApplicationField } from '../../api/generated';
import { Badge, Button, Icon, Row, Text, Touchable } from '../../components';
import {
  EvidenceList,
  formatAnswer,
  isBlank,
} from '../../components/answerEditor';
import { spacing } from '../../theme';

const MAX_SHORT_TEXT_LENGTH = 140;
const COLLAPSED_LINE_COUNT = 3;

const SOURCE_BADGES = {
  profile: { tone: 'neutral' },
  default: { tone: 'neutral' },
  saved_answer: { tone: 'primary' },
  user: { tone: 'primary' },
  ai_draft: { tone: 'ai', icon: 'creation' },
} as const;

interface ContentProps {
  field: ApplicationField;
  isCollapsed: boolean;
  isEditable: boolean;
}

function FieldContent({ field, isCollapsed, isEditable }: ContentProps) {
  const { t } = useTranslation();
  const source = field.source ?? 'default';
  const hasValue = !isBlank(field.value);
  const problem = isEditable ? field.problem : null;
  return (
    <>
      <Row align="flex-start">
        <Text variant="caption" color="secondaryText" flex>
          {field.label}
        </Text>
        {hasValue && (
          <View style={styles.badge}>
            <Badge
              {...SOURCE_BADGES[source]}
              label={t(`queue.sources.${source}`)}
            />
          </View>
        )}
      </Row>
      {hasValue && (
        <Text numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {formatAnswer(field, field.value)}
        </Text>
      )}
      {!hasValue && !problem && (
        <Text color="secondaryText">{t('queue.receipt.blank')}</Text>
      )}
      {problem && (
        <Row>
          <Text weight="medium" color="warning" flex>
            {field.employerMessage ??
              t(`queue.receipt.problemMessages.${problem}`)}
          </Text>
          <Icon name="chevron-right" color="warning" />
        </Row>
      )}
    </>
  );
}

interface Props {
  field: ApplicationField;
  onEdit?: () => void;
}

export function FieldRow({ field, onEdit }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    formatAnswer(field, field.value).length > MAX_SHORT_TEXT_LENGTH;
  const hasEvidence = field.evidence.length > 0;
  const expandLabel = t(
    hasEvidence ? 'queue.receipt.showEvidence' : 'queue.receipt.showText',
  );
  const content = (
    <FieldContent
      field={field}
      isCollapsed={isLong && !isExpanded}
      isEditable={!!onEdit}
    />
  );
  return (
    <View>
      {onEdit ? (
        <Touchable
          accessibilityHint={t('common.edit')}
          onPress={onEdit}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {isExpanded && <EvidenceList evidence={field.evidence} />}
      {(isLong || hasEvidence) && (
        <Button
          variant="text"
          size="small"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('queue.receipt.showLess') : expandLabel}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.toggle, !isExpanded && styles.collapsedToggle]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingVertical: spacing.md },
  badge: { marginTop: -spacing.xs, marginBottom: -2 },
  toggle: { alignSelf: 'flex-start' },
  collapsedToggle: { marginTop: -spacing.md },
});
