import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField, SwitchRow } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import {
  workItemSchema,
  type WorkItemValues,
} from '../../../validation/profile';
import { findWorkItemGaps } from '../completeness';
import { EntryList, type EntrySheetProps } from './EntryList';
import { PartialDateField } from './PartialDateField';

const NEW_WORK_ITEM: WorkItemValues = {
  title: '',
  company: '',
  start: null,
  end: null,
  current: false,
  summary: '',
};

function WorkItemSheet({
  entry = NEW_WORK_ITEM,
  onSubmit,
  ...sheetProps
}: EntrySheetProps<WorkItemValues>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(workItemSchema),
    defaultValues: entry,
  });
  const { field: currentField } = useController({ control, name: 'current' });

  function changeCurrent(isCurrent: boolean) {
    currentField.onChange(isCurrent);
    setValue('end', isCurrent ? null : entry.end);
  }

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(onSubmit)}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('profile.work.title')}
        autoCapitalize="words"
        textContentType="jobTitle"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('profile.work.company')}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <PartialDateField
        control={control}
        name="start"
        label={t('profile.dates.start')}
      />
      <SwitchRow
        label={t('profile.work.current')}
        value={currentField.value}
        onChange={changeCurrent}
      />
      {!currentField.value && (
        <PartialDateField
          control={control}
          name="end"
          label={t('profile.dates.end')}
        />
      )}
      <FormTextField
        control={control}
        name="summary"
        label={t('profile.work.summary')}
        hint={t('profile.work.summaryHint')}
        multiline
      />
    </FormSheet>
  );
}

export function WorkHistoryFields() {
  const { t } = useTranslation();
  return (
    <EntryList
      name="workItems"
      icon="briefcase-outline"
      labels={t('profile.work', { returnObjects: true })}
      EntrySheet={WorkItemSheet}
      summarizeEntry={workItem => ({
        title: workItem.title || t('profile.work.untitled'),
        subtitle: `${workItem.company}\n${formatDateRange(workItem)}`.trim(),
        organization: workItem.company,
        body: workItem.summary,
        gaps: findWorkItemGaps(workItem).map(gap =>
          t(`profile.work.gaps.${gap}`),
        ),
      })}
    />
  );
}
