import React from 'react';
import type { ReactFormProps } from '../client/ReactForm';
import { FormSection } from '../components/FormSection';
import { NATIVE_CONTROLS } from '../components/nativeControls';
import type { Errors, Values } from '../forms/types';
import { Captcha, CaptchaBadge } from './challenges';
import type { PageProps } from './sendPage';

interface FormPageProps extends PageProps {
  values?: Values;
  errors?: Errors;
}

function CookieDialog() {
  return (
    <dialog aria-label="Cookie consent">
      <h2>We use cookies</h2>
      <p>Cookies keep this site working and tell us how it is used.</p>
      <form method="dialog" className="row actions">
        <button className="button secondary">Reject all</button>
        <button className="button">Accept all</button>
      </form>
      <script defer src="/_assets/cookieDialog.js" />
    </dialog>
  );
}

function ReactFormContainer({ posting, form }: PageProps) {
  const props: ReactFormProps = {
    steps: form.steps,
    submitUrl: posting.buildUrl('/apply'),
    uploadUrl: posting.buildUrl('/uploads'),
  };
  return (
    <>
      <div
        id="application"
        data-renderer={form.renderer}
        data-props={JSON.stringify(props)}
      />
      <script defer src="/_assets/reactForm.js" />
    </>
  );
}

function NativeForm({
  posting,
  form,
  values = {},
  errors = {},
}: FormPageProps) {
  const [step] = form.steps;
  return (
    <form
      method="post"
      action={posting.buildUrl('/apply')}
      encType="multipart/form-data"
      lang={form.language}
    >
      <h2>{step.title}</h2>
      {form.introduction && <p>{form.introduction}</p>}
      {step.sections.map((section, index) => (
        <FormSection
          key={index}
          section={section}
          controls={NATIVE_CONTROLS}
          values={values}
          errors={errors}
        />
      ))}
      {form.captcha === 'checkbox' && (
        <Captcha error={errors['captcha-response']} />
      )}
      {form.captcha === 'invisible' && <CaptchaBadge />}
      <div className="row actions">
        <button type="submit" className="button">
          {form.submitLabel ?? 'Submit application'}
        </button>
      </div>
    </form>
  );
}

export function FormPage(props: FormPageProps) {
  const { form } = props;
  return (
    <>
      {form.renderer ? (
        <ReactFormContainer {...props} />
      ) : (
        <NativeForm {...props} />
      )}
      {form.hasCookieDialog && <CookieDialog />}
      {form.script && <script defer src={`/_assets/${form.script}.js`} />}
    </>
  );
}
