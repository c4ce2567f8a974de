import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSetPasswordMutation } from '../../api/account';
import {
  Button,
  FormError,
  FormPasswordField,
  PageTitle,
  showToast,
} from '../../components';
import { createSubmitHandler } from '../../utils/forms';
import {
  MIN_PASSWORD_LENGTH,
  passwordChangeSchema,
} from '../../validation/auth';

interface Props {
  needsCurrentPassword: boolean;
  onSaved: () => void;
}

export function PasswordForm({ needsCurrentPassword, onSaved }: Props) {
  const { t } = useTranslation();
  const [setPassword] = useSetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {
      currentPassword: needsCurrentPassword ? '' : null,
      newPassword: '',
    },
  });

  const submitForm = createSubmitHandler(form, async passwords => {
    await setPassword(passwords).unwrap();
    showToast(t('auth.newPassword.saved'));
    onSaved();
  });

  return (
    <>
      <PageTitle
        title={t('auth.newPassword.title')}
        message={t('auth.newPassword.message')}
      />
      {needsCurrentPassword && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.newPassword.current')}
          autoComplete="current-password"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.newPassword.label')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.newPassword.submit')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
