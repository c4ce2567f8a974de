import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, FormTextField } from '../../../components';
import { shortenUrl } from '../../../utils/text';
import { linkSchema } from '../../../validation/profile';
import { EntryList, type EntrySheetProps } from './EntryList';

const KNOWN_SITES = [
  { domain: 'linkedin.com', title: 'LinkedIn', icon: 'linkedin' },
  { domain: 'github.com', title: 'GitHub', icon: 'github' },
] as const;

const linkFormSchema = z.object({ link: linkSchema });

function LinkSheet({
  entry = '',
  onSubmit,
  ...sheetProps
}: EntrySheetProps<string>) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { link: entry },
  });
  const submitForm = handleSubmit(({ link }) => onSubmit(link));
  return (
    <FormSheet
      {...sheetProps}
      hasChanges={formState.isDirty}
      onSubmit={submitForm}
    >
      <FormTextField
        control={control}
        name="link"
        label={t('profile.links.label')}
        placeholder={t('profile.links.placeholder')}
        inputMode="url"
        autoComplete="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}

export function LinkFields() {
  const { t } = useTranslation();
  return (
    <EntryList
      name="links"
      icon="link-variant"
      labels={t('profile.links', { returnObjects: true })}
      EntrySheet={LinkSheet}
      summarizeEntry={link => {
        const site = KNOWN_SITES.find(({ domain }) => link.includes(domain));
        return {
          title: site?.title ?? t('profile.links.website'),
          icon: site?.icon ?? 'web',
          subtitle: shortenUrl(link),
        };
      }}
    />
  );
}
