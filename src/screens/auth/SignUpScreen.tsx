import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUpMutation } from '../../api/account';
import {
  Button,
  FormError,
  FormPasswordField,
  Icon,
  PageTitle,
  Row,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { startSession } from '../../redux/session';
import { createSubmitHandler } from '../../utils/forms';
import { MIN_PASSWORD_LENGTH, signUpSchema } from '../../validation/auth';
import { AuthLayout, AuthPrompt } from './AuthLayout';
import { EmailField } from './EmailField';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = createSubmitHandler(form, async credentials => {
    const { token, user } = await signUp(credentials).unwrap();
    await dispatch(startSession({ token, userId: user.id }));
  });

  return (
    <AuthLayout
      canGoBack
      footer={
        <AuthPrompt
          question={t('auth.signIn.prompt')}
          actionLabel={t('auth.signIn.submit')}
          onPress={() => navigation.popTo('SignIn')}
        />
      }
    >
      <PageTitle
        variant="display"
        title={t('auth.signUp.title')}
        message={t('auth.signUp.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.signUp.submit')}
        loading={form.formState.isSubmitting}
        onPress={submitForm}
      />
      <Row align="flex-start">
        <Icon name="shield-check-outline" size={18} color="success" />
        <Text variant="caption" color="secondaryText" flex>
          {t('auth.signUp.privacy')}
        </Text>
      </Row>
    </AuthLayout>
  );
}
