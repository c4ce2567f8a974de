import React, { Fragment, useState } from 'react';
import { FormSection } from '../components/FormSection';
import { NATIVE_CONTROLS } from '../components/nativeControls';
import { Confirmation } from '../components/Notice';
import {
  formatValue,
  hasErrors,
  listFields,
  validateSteps,
} from '../forms/rules';
import type { Errors, Step, Value, Values } from '../forms/types';
import { CUSTOM_CONTROLS } from './customControls';

const CONTROLS = { ...NATIVE_CONTROLS, ...CUSTOM_CONTROLS };

export interface ReactFormProps {
  steps: Step[];
  submitUrl: string;
  uploadUrl: string;
}

async function postValues(url: string, values: Values): Promise<boolean> {
  const body = new FormData();
  for (const [name, value = ''] of Object.entries(values)) {
    [value].flat().forEach(item => body.append(name, item));
  }
  return fetch(url, { method: 'POST', body }).then(
    response => response.ok,
    () => false,
  );
}

function Review({ steps, values }: { steps: Step[]; values: Values }) {
  return (
    <dl>
      {listFields(steps, values).map(field => (
        <Fragment key={field.name}>
          <dt>{field.label}</dt>
          <dd>{formatValue(values[field.name]) || 'No answer'}</dd>
        </Fragment>
      ))}
    </dl>
  );
}

/** Has no `form` element and submits its state, so a value that is only in the DOM is lost. */
export function ReactForm({ steps, submitUrl, uploadUrl }: ReactFormProps) {
  const [values, setValues] = useState<Values>({});
  const [errors, setErrors] = useState<Errors>({});
  const [stepIndex, setStepIndex] = useState(0);
  const [status, setStatus] = useState<
    'editing' | 'sending' | 'sent' | 'failed'
  >('editing');
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  function changeValue(name: string, value: Value) {
    setValues(previousValues => ({ ...previousValues, [name]: value }));
    setErrors(previousErrors => ({ ...previousErrors, [name]: '' }));
    if (value instanceof File) {
      // Applicant tracking systems upload a file as soon as it is chosen.
      postValues(uploadUrl, { [name]: value });
    }
  }

  async function completeStep() {
    const stepErrors = validateSteps([step], values);
    setErrors(stepErrors);
    if (hasErrors(stepErrors)) {
      return;
    }
    if (isLastStep) {
      setStatus('sending');
      setStatus((await postValues(submitUrl, values)) ? 'sent' : 'failed');
    } else {
      setStepIndex(stepIndex + 1);
    }
  }

  if (status === 'sent') {
    return <Confirmation />;
  }
  return (
    <div key={stepIndex}>
      {steps.length > 1 && (
        <p className="eyebrow">{`Step ${stepIndex + 1} of ${steps.length}`}</p>
      )}
      <h2>{step.title}</h2>
      {step.sections.map((section, index) => (
        <FormSection
          key={index}
          section={section}
          controls={CONTROLS}
          values={values}
          errors={errors}
          onChange={changeValue}
        />
      ))}
      {step.sections.length === 0 && <Review steps={steps} values={values} />}
      {status === 'failed' && (
        <p className="error" role="alert">
          Something went wrong. Please try again.
        </p>
      )}
      <div className="row actions">
        {stepIndex > 0 && (
          <button
            type="button"
            className="button secondary"
            onClick={() => setStepIndex(stepIndex - 1)}
          >
            Back
          </button>
        )}
        <button
          type="button"
          className="button"
          disabled={status === 'sending'}
          onClick={completeStep}
        >
          {isLastStep ? 'Submit application' : 'Next'}
        </button>
      </div>
    </div>
  );
}
