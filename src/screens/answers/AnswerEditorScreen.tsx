import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  selectListedAnswer,
  useCreateAnswerMutation,
  useDeleteAnswerMutation,
  useUpdateAnswerMutation,
} from '../../api/answers';
import { isApiError } from '../../api/errors';
import {
  Button,
  Card,
  ConfirmSheet,
  FooterBar,
  FormError,
  FormTextField,
  IconButton,
  Notice,
  Screen,
  ScrollContent,
  showErrorToast,
  showToast,
  StackHeader,
  Text,
  UnsavedChangesGuard,
} from '../../components';
import { useIsOffline } from '../../hooks/connection';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';
import { createSubmitHandler } from '../../utils/forms';
import { answerSchema, type AnswerValues } from '../../validation/answer';
import { AnswerBadges } from './AnswerBadges';

function DeleteButton({
  answerId,
  onDeleted,
}: {
  answerId: string;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [deleteAnswer, { isLoading }] = useDeleteAnswerMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion() {
    await deleteAnswer(answerId).unwrap().then(onDeleted, showErrorToast);
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        color="secondaryText"
        accessibilityLabel={t('answers.deletion.action')}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('answers.deletion.title')}
        message={t('answers.deletion.message')}
        confirmLabel={t('common.delete')}
        loading={isLoading}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function AnswerEditorScreen({
  route,
  navigation,
}: ScreenProps<'AnswerEditor'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { answerId, questionText = '' } = route.params ?? {};
  const latestAnswer = useAppSelector(state =>
    selectListedAnswer(state, answerId),
  );
  const [initialAnswer] = useState(latestAnswer);
  const [hasConflict, setHasConflict] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [createAnswer] = useCreateAnswerMutation();
  const [updateAnswer] = useUpdateAnswerMutation();
  const form = useForm({
    resolver: zodResolver(answerSchema),
    defaultValues: {
      questionText: initialAnswer?.questionText ?? questionText,
      answer: initialAnswer?.answer ?? '',
    },
  });
  const { control, formState } = form;

  // Leaves after the render that releases UnsavedChangesGuard.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function finishEditing(message: string) {
    showToast(message);
    setIsFinished(true);
  }

  function sendAnswer(values: AnswerValues) {
    if (!initialAnswer) {
      return createAnswer(values).unwrap();
    }
    const updatedAt = hasConflict ? null : initialAnswer.updatedAt;
    return updateAnswer({
      answerId: initialAnswer.id,
      answerEdit: { ...values, updatedAt },
    }).unwrap();
  }

  const submitForm = createSubmitHandler(form, async values => {
    try {
      await sendAnswer(values);
      finishEditing(t('answers.editor.saved'));
    } catch (error) {
      if (!isApiError(error) || error.code !== 'version_conflict') {
        throw error;
      }
      setHasConflict(true);
    }
  });

  return (
    <Screen
      offlineMessage={t('common.offline.editing')}
      header={
        <StackHeader
          title={t(
            initialAnswer
              ? 'answers.editor.editTitle'
              : 'answers.editor.newTitle',
          )}
          trailing={
            initialAnswer && (
              <DeleteButton
                answerId={initialAnswer.id}
                onDeleted={() => finishEditing(t('answers.deletion.done'))}
              />
            )
          }
        />
      }
      footer={
        <FooterBar>
          <Button
            label={t('answers.editor.save')}
            loading={formState.isSubmitting}
            disabled={isOffline}
            onPress={submitForm}
          />
        </FooterBar>
      }
    >
      <ScrollContent gap="lg">
        {hasConflict && (
          <Notice
            tone="warning"
            title={t('answers.editor.conflictTitle')}
            message={t('answers.editor.conflictMessage')}
          >
            <Card gap="none">
              <Text variant="caption" color="secondaryText">
                {t('answers.editor.newerAnswer')}
              </Text>
              <Text selectable>{latestAnswer?.answer}</Text>
            </Card>
          </Notice>
        )}
        {initialAnswer && <AnswerBadges answer={initialAnswer} />}
        <FormTextField
          multiline
          control={control}
          name="questionText"
          label={t('answers.editor.question')}
          placeholder={t('answers.editor.questionPlaceholder')}
          hint={t('answers.editor.questionHint')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('answer')}
          style={styles.question}
        />
        <FormTextField
          multiline
          showCounter
          control={control}
          name="answer"
          label={t('answers.editor.answer')}
        />
        <FormError control={control} />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { minHeight: 68 } });
