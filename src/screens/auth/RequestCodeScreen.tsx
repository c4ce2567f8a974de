import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRequestCodeMutation } from '../../api/account';
import { Button, FormError, IconTile, PageTitle } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { createSubmitHandler } from '../../utils/forms';
import { codeRequestSchema } from '../../validation/auth';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';

export function RequestCodeScreen({
  navigation,
  route,
}: ScreenProps<'RequestCode'>) {
  const { t } = useTranslation();
  const { isPasswordReset } = route.params;
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: route.params.email },
  });

  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await requestCode({ email }).unwrap();
    navigation.navigate('Code', { email, isPasswordReset });
  });

  return (
    <AuthLayout canGoBack>
      <IconTile
        icon={isPasswordReset ? 'lock-reset' : 'email-fast-outline'}
        size={56}
      />
      <PageTitle
        variant="display"
        title={t(
          isPasswordReset
            ? 'auth.requestCode.resetTitle'
            : 'auth.requestCode.title',
        )}
        message={t(
          isPasswordReset
            ? 'auth.requestCode.resetMessage'
            : 'auth.requestCode.message',
        )}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.requestCode.submit')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthLayout>
  );
}
