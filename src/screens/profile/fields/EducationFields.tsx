import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormTextField } from '../../../components';
import { formatDateRange } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import {
  educationSchema,
  type EducationValues,
} from '../../../validation/profile';
import { findEducationGaps } from '../completeness';
import { EntryList, type EntrySheetProps } from './EntryList';
import { PartialDateField } from './PartialDateField';

const NEW_EDUCATION: EducationValues = {
  school: '',
  degree: '',
  field: '',
  start: null,
  end: null,
};

function EducationSheet({
  entry = NEW_EDUCATION,
  onSubmit,
  ...sheetProps
}: EntrySheetProps<EducationValues>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(educationSchema),
    defaultValues: entry,
  });
  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(onSubmit)}
    >
      <FormTextField
        control={control}
        name="school"
        label={t('profile.education.school')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('degree')}
      />
      <FormTextField
        control={control}
        name="degree"
        label={t('profile.education.degree')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('field')}
      />
      <FormTextField
        control={control}
        name="field"
        label={t('profile.education.field')}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PartialDateField
        control={control}
        name="start"
        label={t('profile.dates.start')}
      />
      <PartialDateField
        control={control}
        name="end"
        label={t('profile.dates.end')}
        hint={t('profile.education.endHint')}
      />
    </FormSheet>
  );
}

export function EducationFields() {
  const { t } = useTranslation();
  return (
    <EntryList
      name="education"
      icon="school-outline"
      labels={t('profile.education', { returnObjects: true })}
      EntrySheet={EducationSheet}
      summarizeEntry={education => ({
        title: education.school || t('profile.education.untitled'),
        subtitle: formatDateRange(education),
        organization: education.school,
        body: joinDetails(education.degree, education.field),
        gaps: findEducationGaps(education).map(gap =>
          t(`profile.education.gaps.${gap}`),
        ),
      })}
    />
  );
}
