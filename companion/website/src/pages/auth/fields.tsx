import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentProps } from 'react';
import { IconButton } from '../../components/Button';
import { TextField } from '../../components/Field';
import { t } from '../../strings';

export function EmailField() {
  return (
    <TextField
      name="email"
      type="email"
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      autoComplete="username"
      autoFocus
    />
  );
}

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      type={isVisible ? 'text' : 'password'}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? mdiEyeOffOutline : mdiEyeOutline}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onClick={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
