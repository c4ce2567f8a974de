import React, { type PropsWithChildren } from 'react';
import type { Field, Value } from '../forms/types';

export interface ControlProps {
  field: Field;
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function getInputAttributes({ field, error }: ControlProps) {
  return {
    id: field.name,
    name: field.name,
    required: field.required,
    'aria-invalid': Boolean(error),
    'aria-describedby': error && `${field.name}-error`,
  };
}

export function formatLabel(field: Field): string {
  return field.required ? `${field.label} *` : field.label;
}

export function FieldMessages({ field, error }: ControlProps) {
  return (
    <>
      {field.hint && <p className="hint">{field.hint}</p>}
      {error && (
        <p className="error" id={`${field.name}-error`} role="alert">
          {error}
        </p>
      )}
    </>
  );
}

export function LabelledField(props: PropsWithChildren<ControlProps>) {
  return (
    <div className="field">
      <label htmlFor={props.field.name}>{formatLabel(props.field)}</label>
      {props.children}
      <FieldMessages {...props} />
    </div>
  );
}

export function FieldGroup(props: PropsWithChildren<ControlProps>) {
  return (
    <fieldset className="field">
      <legend>{formatLabel(props.field)}</legend>
      <div className="row">{props.children}</div>
      <FieldMessages {...props} />
    </fieldset>
  );
}
