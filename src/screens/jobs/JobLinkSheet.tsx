import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAddJobLinkMutation } from '../../api/jobs';
import { FormError, FormSheet, FormTextField, Text } from '../../components';
import { jobs } from '../../i18n/en/jobs';
import { createSubmitHandler } from '../../utils/forms';

const jobLinkSchema = z.object({
  url: z.string().trim().min(1, jobs.link.urlRequired),
  title: z.string(),
  company: z.string(),
});

export function JobLinkSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [addJobLink] = useAddJobLinkMutation();
  const form = useForm({
    resolver: zodResolver(jobLinkSchema),
    defaultValues: { url: '', title: '', company: '' },
  });
  const { control, formState } = form;

  function closeSheet() {
    form.reset();
    onClose();
  }

  const submitForm = createSubmitHandler(form, async values => {
    const job = await addJobLink(values).unwrap();
    closeSheet();
    navigation.navigate('JobDetail', { jobId: job.id });
  });

  return (
    <FormSheet
      visible={visible}
      title={t('jobs.link.open')}
      hasChanges={formState.isDirty}
      isSubmitting={formState.isSubmitting}
      onSubmit={submitForm}
      onClose={closeSheet}
    >
      <Text color="secondaryText">{t('jobs.link.message')}</Text>
      <FormTextField
        control={control}
        name="url"
        icon="link-variant"
        label={t('jobs.link.url')}
        placeholder={t('jobs.link.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('jobs.link.jobTitle')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('company')}
      />
      <FormTextField
        control={control}
        name="company"
        label={t('jobs.link.company')}
        placeholder={t('common.optional')}
        hint={t('jobs.link.companyHint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={control} />
    </FormSheet>
  );
}
