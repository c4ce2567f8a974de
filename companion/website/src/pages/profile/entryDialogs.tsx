import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { COUNTRY_OPTIONS } from '../../../../../src/utils/countries';
import {
  educationSchema,
  linkSchema,
  workAuthorizationSchema,
  workItemSchema,
  type EducationValues,
  type ProfileValues,
  type WorkAuthorizationValues,
  type WorkItemValues,
} from '../../../../../src/validation/profile';
import {
  PartialDateField,
  SelectField,
  TextField,
  YesNoField,
} from '../../components/Field';
import { FormDialog } from '../../components/Form';
import { t } from '../../strings';
import type { EntryDialogProps } from './EntrySection';

const EMPTY_DATES = { start: null, end: null };

export function WorkItemDialog({
  entry,
  ...props
}: EntryDialogProps<WorkItemValues>) {
  const form = useForm({
    resolver: zodResolver(workItemSchema),
    defaultValues: entry ?? {
      ...EMPTY_DATES,
      title: '',
      company: '',
      current: false,
      summary: '',
    },
  });
  const isCurrent = useWatch({ control: form.control, name: 'current' });
  const clearEndDate = () => form.setValue('end', null);
  return (
    <FormDialog form={form} {...props}>
      <TextField name="title" label={t('profile.work.title')} />
      <TextField name="company" label={t('profile.work.company')} />
      <label className="choice">
        <input
          type="checkbox"
          {...form.register('current', { onChange: clearEndDate })}
        />
        {t('profile.work.current')}
      </label>
      <div className="field-grid">
        <PartialDateField name="start" label={t('profile.dates.start')} />
        {!isCurrent && (
          <PartialDateField name="end" label={t('profile.dates.end')} />
        )}
      </div>
      <TextField
        multiline
        name="summary"
        label={t('profile.work.summary')}
        hint={t('profile.work.summaryHint')}
      />
    </FormDialog>
  );
}

export function EducationDialog({
  entry,
  ...props
}: EntryDialogProps<EducationValues>) {
  const form = useForm({
    resolver: zodResolver(educationSchema),
    defaultValues: entry ?? {
      ...EMPTY_DATES,
      school: '',
      degree: '',
      field: '',
    },
  });
  return (
    <FormDialog form={form} {...props}>
      <TextField name="school" label={t('profile.education.school')} />
      <div className="field-grid">
        <TextField name="degree" label={t('profile.education.degree')} />
        <TextField name="field" label={t('profile.education.field')} />
        <PartialDateField name="start" label={t('profile.dates.start')} />
        <PartialDateField
          name="end"
          label={t('profile.dates.end')}
          hint={t('profile.education.endHint')}
        />
      </div>
    </FormDialog>
  );
}

export function WorkAuthorizationDialog({
  entry,
  ...props
}: EntryDialogProps<WorkAuthorizationValues>) {
  const otherCountries = useWatch<ProfileValues, 'workAuth'>({
    name: 'workAuth',
  })
    .map(({ country }) => country)
    .filter(country => country !== entry?.country);
  const form = useForm({
    resolver: zodResolver(workAuthorizationSchema),
    defaultValues: entry ?? {
      country: '',
      authorized: undefined,
      needsSponsorship: undefined,
    },
  });
  return (
    <FormDialog form={form} {...props}>
      <SelectField
        name="country"
        label={t('profile.contact.country')}
        options={COUNTRY_OPTIONS.filter(
          ({ value }) => !otherCountries.includes(value),
        )}
      />
      <YesNoField
        name="authorized"
        label={t('profile.authorization.authorizedQuestion')}
      />
      <YesNoField
        name="needsSponsorship"
        label={t('profile.authorization.sponsorshipQuestion')}
      />
    </FormDialog>
  );
}

export function LinkDialog({
  entry = '',
  onSubmit,
  ...props
}: EntryDialogProps<string>) {
  const form = useForm({
    resolver: zodResolver(z.object({ url: linkSchema })),
    defaultValues: { url: entry },
  });
  return (
    <FormDialog form={form} onSubmit={({ url }) => onSubmit(url)} {...props}>
      <TextField
        name="url"
        type="url"
        label={t('profile.links.label')}
        placeholder={t('profile.links.placeholder')}
      />
    </FormDialog>
  );
}
