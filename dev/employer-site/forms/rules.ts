import type { Errors, Field, Section, Step, Value, Values } from './types';

export function countEntries({ repetition }: Section, values: Values): number {
  return repetition
    ? Number(values[`${repetition.name}_count`] ?? repetition.initialCount)
    : 1;
}

/** Returns the visible fields of each entry of `section`, under their submitted names. */
export function listEntries(section: Section, values: Values): Field[][] {
  return Array.from({ length: countEntries(section, values) }, (_, index) => {
    const prefix = section.repetition
      ? `${section.repetition.name}_${index}_`
      : '';
    return section.fields
      .filter(
        ({ condition }) =>
          !condition ||
          (values[prefix + condition.name] ?? '') === condition.value,
      )
      .map(field => ({ ...field, name: prefix + field.name }));
  });
}

export function listFields(steps: Step[], values: Values): Field[] {
  return steps
    .flatMap(step => step.sections)
    .flatMap(section => listEntries(section, values).flat());
}

export function formatValue(value: Value = ''): string {
  return value instanceof File ? value.name : [value].flat().join(', ');
}

function findError(field: Field, value: Value = ''): string | undefined {
  // Browsers post a line break as CRLF, and count it as one character.
  const text = formatValue(value).replaceAll('\r\n', '\n');
  if (!text.trim()) {
    return field.required ? 'This field is required.' : undefined;
  }
  if (field.maxLength && text.length > field.maxLength) {
    return `Use at most ${field.maxLength} characters.`;
  }
  const { options, format } = field;
  if (options && [value].flat().some(item => !options.includes(String(item)))) {
    return 'Choose one of the options.';
  }
  return format && !new RegExp(format.pattern).test(text)
    ? format.message
    : undefined;
}

export function validateSteps(steps: Step[], values: Values): Errors {
  const errors: Errors = {};
  for (const field of listFields(steps, values)) {
    const error = findError(field, values[field.name]);
    if (error) {
      errors[field.name] = error;
    }
  }
  return errors;
}

export function hasErrors(errors: Errors): boolean {
  return Object.keys(errors).length > 0;
}
