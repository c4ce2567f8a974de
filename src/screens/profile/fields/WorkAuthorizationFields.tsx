import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  FormSheet,
  IconTile,
  OptionPicker,
  Row,
  Text,
} from '../../../components';
import {
  COUNTRY_OPTIONS,
  findCountryCode,
  getCountryName,
} from '../../../utils/countries';
import {
  workAuthorizationSchema,
  type ProfileValues,
  type WorkAuthorizationValues,
} from '../../../validation/profile';
import { AuthorizationQuestions } from './AuthorizationQuestions';
import { EntryList, type EntrySheetProps } from './EntryList';

function WorkAuthorizationSheet({
  entry,
  onSubmit,
  ...sheetProps
}: EntrySheetProps<WorkAuthorizationValues>) {
  const { t } = useTranslation();
  const entries = useFormContext<ProfileValues>().getValues('workAuth');
  const availableCountries = COUNTRY_OPTIONS.filter(
    ({ value }) =>
      value === entry?.country ||
      !entries.some(({ country }) => country === value),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(workAuthorizationSchema),
    defaultValues: entry ?? {
      country: '',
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
      <AuthorizationQuestions control={control} />
    </FormSheet>
  );
}

/** Asks about the country that the user lives in, and adds the entry once both answers are given. */
function HomeCountryCard({ country }: { country: string }) {
  const profileForm = useFormContext<ProfileValues>();
  const { control, getValues } = useForm<WorkAuthorizationValues>();

  function addEntryIfComplete() {
    const { data: entry } = workAuthorizationSchema.safeParse({
      ...getValues(),
      country,
    });
    if (entry) {
      profileForm.setValue('workAuth', [entry], { shouldDirty: true });
    }
  }

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile icon="passport" size={44} />
        <Text variant="subheading" flex>
          {getCountryName(country)}
        </Text>
      </Row>
      <AuthorizationQuestions control={control} onAnswer={addEntryIfComplete} />
    </Card>
  );
}

export function WorkAuthorizationFields() {
  const { t } = useTranslation();
  const labels = t('profile.authorization', { returnObjects: true });
  const homeCountry = findCountryCode(
    useFormContext<ProfileValues>().getValues('country'),
  );
  return (
    <EntryList
      name="workAuth"
      icon="passport"
      labels={labels}
      emptyContent={homeCountry && <HomeCountryCard country={homeCountry} />}
      EntrySheet={WorkAuthorizationSheet}
      summarizeEntry={({ country, authorized, needsSponsorship }) => ({
        title: getCountryName(country),
        subtitle: [
          authorized ? labels.authorized : labels.notAuthorized,
          needsSponsorship ? labels.needsSponsorship : labels.noSponsorship,
        ].join('\n'),
      })}
    />
  );
}
