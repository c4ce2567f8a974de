import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  useFormContext,
  type Control,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Field,
  FormSheet,
  OptionPicker,
  SegmentedControl,
} from '../../../components';
import { COUNTRY_OPTIONS, getCountryName } from '../../../utils/countries';
import { joinDetails } from '../../../utils/text';
import {
  workAuthorizationSchema,
  type ProfileValues,
  type WorkAuthorizationValues,
} from '../../../validation/profile';
import { EntryList, type EntrySheetProps } from './EntryList';

interface YesNoFieldProps {
  control: Control<WorkAuthorizationValues>;
  name: 'authorized' | 'needsSponsorship';
  label: string;
}

function YesNoField({ control, name, label }: YesNoFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <Field label={label} error={fieldState.error?.message}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

function WorkAuthorizationSheet({
  entry,
  onSubmit,
  ...sheetProps
}: EntrySheetProps<WorkAuthorizationValues>) {
  const { t } = useTranslation();
  const profileValues = useFormContext<ProfileValues>().getValues();
  const availableCountries = COUNTRY_OPTIONS.filter(
    ({ value }) =>
      value === entry?.country ||
      !profileValues.workAuth.some(({ country }) => country === value),
  );
  const homeCountry = availableCountries.find(
    ({ label }) => label === profileValues.country,
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(workAuthorizationSchema),
    // Both answers are legal statements, so neither has a default.
    defaultValues: entry ?? {
      country: homeCountry?.value ?? '',
      authorized: undefined,
      needsSponsorship: undefined,
    },
  });
  const { field, fieldState } = useController({ control, name: 'country' });

  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      onSubmit={handleSubmit(onSubmit)}
    >
      <OptionPicker
        label={t('profile.contact.country')}
        options={availableCountries}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <YesNoField
        control={control}
        name="authorized"
        label={t('profile.authorization.authorizedQuestion')}
      />
      <YesNoField
        control={control}
        name="needsSponsorship"
        label={t('profile.authorization.sponsorshipQuestion')}
      />
    </FormSheet>
  );
}

export function WorkAuthorizationFields() {
  const { t } = useTranslation();
  const labels = t('profile.authorization', { returnObjects: true });
  return (
    <EntryList
      name="workAuth"
      icon="passport"
      labels={labels}
      EntrySheet={WorkAuthorizationSheet}
      summarizeEntry={({ country, authorized, needsSponsorship }) => ({
        title: getCountryName(country),
        subtitle: joinDetails(
          authorized ? labels.authorized : labels.notAuthorized,
          needsSponsorship ? labels.needsSponsorship : labels.noSponsorship,
        ),
      })}
    />
  );
}
