import React, { type ComponentType } from 'react';
import { listEntries } from '../forms/rules';
import type { Errors, Section, Value, Values } from '../forms/types';
import type { ControlProps } from './FieldLayout';

interface FormSectionProps {
  section: Section;
  controls: Record<string, ComponentType<ControlProps>>;
  values: Values;
  errors: Errors;
  onChange?: (name: string, value: Value) => void;
}

export function FormSection({
  section,
  controls,
  values,
  errors,
  onChange,
}: FormSectionProps) {
  const { title, repetition } = section;
  const entries = listEntries(section, values);
  return (
    <section>
      {title && <h3>{title}</h3>}
      {entries.map((fields, entryIndex) => (
        <div className={repetition && 'entry'} key={entryIndex}>
          {fields.map(field => {
            const Control = controls[field.control];
            return (
              <Control
                key={field.name}
                field={field}
                value={values[field.name] ?? ''}
                error={errors[field.name]}
                onChange={value => onChange?.(field.name, value)}
              />
            );
          })}
        </div>
      ))}
      {repetition && (
        <button
          type="button"
          className="button secondary"
          onClick={() =>
            onChange?.(`${repetition.name}_count`, String(entries.length + 1))
          }
        >
          {repetition.addLabel}
        </button>
      )}
    </section>
  );
}
