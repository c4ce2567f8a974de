import React from 'react';
import type { PageProps } from './sendPage';

export function Captcha({ error }: { error?: string }) {
  return (
    <div className="field">
      <iframe
        title="CAPTCHA"
        src="/_assets/captcha.html?size=normal"
        width={304}
        height={78}
      />
      <input type="hidden" name="captcha-response" />
      {error && (
        <p className="error" role="alert">
          {error}
        </p>
      )}
      <script defer src="/_assets/captcha.js" />
    </div>
  );
}

/** An invisible captcha renders a badge and no challenge. */
export function CaptchaBadge() {
  return (
    <iframe
      title="CAPTCHA"
      src="/_assets/captcha-badge.html?size=invisible"
      width={256}
      height={60}
    />
  );
}

export function SignInPage({ posting }: PageProps) {
  return (
    <form method="post" action={posting.buildUrl('/sign-in')}>
      <h2>Sign in to apply</h2>
      <div className="field">
        <label htmlFor="email">Email</label>
        <input id="email" name="email" type="email" required />
      </div>
      <div className="field">
        <label htmlFor="password">Password</label>
        <input id="password" name="password" type="password" required />
        <p className="hint">This site accepts any email and password.</p>
      </div>
      <div className="row actions">
        <button className="button">Sign in</button>
      </div>
    </form>
  );
}

function EmailedCodeField() {
  return (
    <>
      <p>We sent a verification code to your email. Enter it to finish.</p>
      <div className="field">
        <label htmlFor="code">Verification code</label>
        <input
          id="code"
          name="code"
          inputMode="numeric"
          autoComplete="one-time-code"
          pattern="\d{6}"
          required
        />
        <p className="hint">This site accepts any six digits.</p>
      </div>
    </>
  );
}

export function VerificationPage({
  posting,
  form,
  token,
}: PageProps & { token: string }) {
  return (
    <form method="post" action={posting.buildUrl('/verify')}>
      <h2>One more step</h2>
      <input type="hidden" name="token" value={token} />
      {form.verification === 'captcha' ? <Captcha /> : <EmailedCodeField />}
      <div className="row actions">
        <button className="button">Verify</button>
      </div>
    </form>
  );
}
