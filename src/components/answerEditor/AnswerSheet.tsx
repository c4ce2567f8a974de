import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../hooks/connection';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Button, IconButton } from '../Button';
import { DiscardPrompt } from '../FormSheet';
import { Row } from '../Layout';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { MAX_COMPACT_FONT_SCALE, Text } from '../Text';
import { AnswerEditor } from './AnswerEditor';
import { isBlank } from './answerValues';
import type { AnswerState, Question } from './types';
import { useAnswerSession, type AnswerSessionProps } from './useAnswerSession';

const MAX_HEADING_LENGTH = 120;

function SourceBadge(props: { question: Question; answer: AnswerState }) {
  const { t } = useTranslation();
  if (props.answer.source === 'ai_draft') {
    return (
      <Badge tone="ai" icon="creation" label={t('queue.sources.ai_draft')} />
    );
  }
  if (!isBlank(props.answer.value)) {
    return <Badge tone="primary" label={t('queue.sources.user')} />;
  }
  return props.question.required ? (
    <Badge tone="warning" label={t('queue.editor.required')} />
  ) : (
    <Badge label={t('common.optional')} />
  );
}

interface PagerProps {
  index: number;
  count: number;
  onChange: (index: number) => void;
}

function QuestionPager({ index, count, onChange }: PagerProps) {
  const { t } = useTranslation();
  return (
    <Row gap="none" style={styles.pager}>
      <IconButton
        icon="chevron-left"
        size={20}
        accessibilityLabel={t('queue.editor.previous')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.position}
      >
        {t('queue.editor.position', { position: index + 1, total: count })}
      </Text>
      <IconButton
        icon="chevron-right"
        size={20}
        accessibilityLabel={t('queue.editor.next')}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

export function AnswerSheet(props: AnswerSessionProps & { jobId?: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const session = useAnswerSession(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!session.entry) {
    return null;
  }
  const { question, answer, saveAnswer, error } = session.entry;

  function closeSheet() {
    setIsConfirmingDiscard(false);
    props.onClose();
  }
  const requestClose = session.hasChanges
    ? () => setIsConfirmingDiscard(true)
    : closeSheet;

  const header = (
    <Row gap="none" style={styles.header}>
      <Row flex>
        <SourceBadge question={question} answer={answer} />
      </Row>
      {session.questionCount > 1 && (
        <QuestionPager
          index={session.index}
          count={session.questionCount}
          onChange={session.setIndex}
        />
      )}
      <IconButton
        icon="close"
        size={22}
        color="secondaryText"
        accessibilityLabel={t('common.close')}
        onPress={requestClose}
      />
    </Row>
  );

  const footer = isConfirmingDiscard ? (
    <DiscardPrompt
      onConfirm={closeSheet}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  ) : (
    <>
      {question.source === 'profile' ? (
        <Text variant="caption" color="secondaryText">
          {t('queue.editor.profileUnchanged')}
        </Text>
      ) : (
        <SwitchRow
          label={t('queue.editor.saveAnswer')}
          value={saveAnswer}
          onChange={session.setSaveAnswer}
        />
      )}
      <Button
        label={t('queue.editor.submit')}
        loading={session.isSubmitting}
        disabled={isOffline}
        onPress={session.submitAnswer}
      />
      {isOffline && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('queue.editor.offline')}
        </Text>
      )}
    </>
  );

  return (
    <Sheet
      visible={session.isOpen}
      accessibilityLabel={t('queue.editor.title')}
      swipeToClose={!session.hasChanges}
      onClose={requestClose}
      header={header}
      footer={footer}
    >
      <Text
        role="heading"
        variant={
          question.label.length > MAX_HEADING_LENGTH ? 'label' : 'heading'
        }
      >
        {question.label}
      </Text>
      <AnswerEditor
        key={question.fieldId}
        field={question}
        answer={answer}
        error={error}
        jobId={props.jobId}
        otherDrafts={session.otherDrafts}
        onChange={session.changeAnswer}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the empty part of the icon buttons' touch targets.
  header: { marginRight: -spacing.md, marginBottom: -spacing.sm },
  pager: { marginLeft: -spacing.sm },
  position: { marginHorizontal: -spacing.md, pointerEvents: 'none' },
});
