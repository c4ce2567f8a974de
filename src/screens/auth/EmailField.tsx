import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '../../components';

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
