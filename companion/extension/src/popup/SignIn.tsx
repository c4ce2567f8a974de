import {
  useState,
  useTransition,
  type ComponentProps,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../../src/api/errors';
import type { SignInResult } from '../../../../src/api/generated';
import { CODE_LENGTH } from '../../../../src/validation/auth';
import { postRequest } from '../api';
import type { LocalItems } from '../storage';
import { Button, ErrorAlert } from './components';
import { useLocalItem } from './hooks';
import { strings } from './strings';

function TextField({
  label,
  ...props
}: ComponentProps<'input'> & { label: string }) {
  return (
    <label className="field">
      {label}
      <input required {...props} />
    </label>
  );
}

interface FormProps extends Pick<ComponentProps<'form'>, 'children'> {
  submitLabel: string;
  onSubmit: (values: Record<string, unknown>) => Promise<void>;
}

function Form({ submitLabel, onSubmit, children }: FormProps) {
  const [isPending, startTransition] = useTransition();
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitForm(event: SyntheticEvent<HTMLFormElement>) {
    event.preventDefault();
    const values = Object.fromEntries(new FormData(event.currentTarget));
    startTransition(() =>
      onSubmit(values).catch(error => setErrorMessage(getErrorMessage(error))),
    );
  }

  return (
    <form className="stack" onSubmit={submitForm}>
      {children}
      <ErrorAlert message={errorMessage} />
      <Button type="submit" loading={isPending}>
        {submitLabel}
      </Button>
    </form>
  );
}

function forgetCodeRequest(): Promise<void> {
  return chrome.storage.local.remove<LocalItems>('codeEmail');
}

async function signIn(path: string, credentials: object): Promise<void> {
  const { token } = await postRequest<SignInResult>(path, credentials);
  await chrome.storage.local.set<LocalItems>({ token });
  await forgetCodeRequest();
}

async function requestCode(email: string): Promise<void> {
  await postRequest('/auth/code/request', { email });
  await chrome.storage.local.set<LocalItems>({ codeEmail: email });
}

export function SignIn() {
  const { t } = useTranslation();
  const codeEmail = useLocalItem('codeEmail');
  const [email, setEmail] = useState('');
  const [usesCode, setUsesCode] = useState(false);

  if (codeEmail) {
    return (
      <section key="code" className="card stack">
        <div>
          <h2>{t('auth.code.title')}</h2>
          <p className="caption">
            {t('auth.code.message', { email: codeEmail })}
          </p>
        </div>
        <Form
          submitLabel={t('auth.code.submit')}
          onSubmit={({ code }) =>
            signIn('/auth/code/verify', { email: codeEmail, code })
          }
        >
          <TextField
            autoFocus
            label={t('auth.code.label')}
            name="code"
            className="code"
            inputMode="numeric"
            autoComplete="one-time-code"
            minLength={CODE_LENGTH}
            maxLength={CODE_LENGTH}
          />
        </Form>
        <Button variant="text" onClick={forgetCodeRequest}>
          {t('common.back')}
        </Button>
      </section>
    );
  }

  return (
    <>
      <section className="card stack">
        <div>
          <h2>
            {t(usesCode ? 'auth.requestCode.title' : 'auth.signIn.submit')}
          </h2>
          <p className="caption">
            {usesCode ? t('auth.requestCode.message') : strings.signInMessage}
          </p>
        </div>
        <Form
          key={String(usesCode)}
          submitLabel={t(
            usesCode ? 'auth.requestCode.submit' : 'auth.signIn.submit',
          )}
          onSubmit={values =>
            usesCode ? requestCode(email) : signIn('/auth/login', values)
          }
        >
          <TextField
            autoFocus
            label={t('auth.email')}
            name="email"
            type="email"
            autoComplete="username"
            placeholder={t('auth.emailPlaceholder')}
            value={email}
            onChange={event => setEmail(event.target.value)}
          />
          {!usesCode && (
            <TextField
              label={t('auth.password')}
              name="password"
              type="password"
              autoComplete="current-password"
            />
          )}
        </Form>
        <Button variant="text" onClick={() => setUsesCode(!usesCode)}>
          {usesCode ? strings.usePassword : t('auth.signIn.useCode')}
        </Button>
      </section>
      <p className="caption centered">{strings.noAccount}</p>
    </>
  );
}
