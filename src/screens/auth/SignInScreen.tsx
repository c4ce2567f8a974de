import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSignInMutation } from '../../api/account';
import {
  Button,
  Column,
  FormError,
  FormPasswordField,
  Notice,
  PageTitle,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { startSession } from '../../redux/session';
import { spacing } from '../../theme';
import { createSubmitHandler } from '../../utils/forms';
import { signInSchema } from '../../validation/auth';
import { AuthLayout, AuthPrompt } from './AuthLayout';
import { EmailField } from './EmailField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wasRevoked = useAppSelector(state => state.session.wasRevoked);
  const [signIn] = useSignInMutation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const submitForm = createSubmitHandler(form, async credentials => {
    const { token, user } = await signIn(credentials).unwrap();
    await dispatch(startSession({ token, userId: user.id }));
  });

  function openCodeRequest(options: { isPasswordReset: boolean }) {
    navigation.navigate('RequestCode', {
      email: form.getValues('email'),
      ...options,
    });
  }

  return (
    <AuthLayout
      footer={
        <AuthPrompt
          question={t('auth.signUp.prompt')}
          actionLabel={t('auth.signUp.link')}
          onPress={() => navigation.navigate('SignUp')}
        />
      }
    >
      <PageTitle
        variant="display"
        title={t('auth.tagline')}
        message={t('auth.signIn.message')}
      />
      {wasRevoked && <Notice message={t('auth.signIn.revoked')} />}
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
        labelAccessory={
          <Button
            variant="text"
            size="small"
            label={t('auth.signIn.forgot')}
            onPress={() => openCodeRequest({ isPasswordReset: true })}
            style={styles.forgotButton}
          />
        }
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Column gap="md" style={styles.actions}>
        <Button
          label={t('auth.signIn.submit')}
          loading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="outline"
          label={t('auth.signIn.useCode')}
          onPress={() => openCodeRequest({ isPasswordReset: false })}
        />
      </Column>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotButton: { marginVertical: -spacing.md },
  actions: { marginTop: spacing.sm },
});
