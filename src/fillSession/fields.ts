import type {
  ControlType,
  CurrentValue,
  FieldMark,
  FormField,
  PageSnapshot,
} from '../../fill-script/src/types';
import type { ReportedField, SessionValue } from '../api/generated';
import type { FieldState } from './types';

const CHOICE_CONTROLS: ControlType[] = [
  'select',
  'combobox',
  'radio',
  'checkbox',
];

interface FieldFacts {
  /** What the page holds. */
  current?: CurrentValue;
  /** What this session wrote. */
  written?: SessionValue;
  employerMessage?: string;
}

function selectFieldStatus(
  field: FormField,
  { current, written, employerMessage }: FieldFacts,
): FieldState['status'] {
  // A choice that the page preselected would be sent as the user's answer.
  const isPreselected =
    current?.origin === 'page' &&
    !written &&
    CHOICE_CONTROLS.includes(field.controlType);
  if (employerMessage || isPreselected || (field.required && !current)) {
    return 'missing';
  }
  return current ? 'filled' : 'empty';
}

export function buildFieldState(
  field: FormField,
  facts: FieldFacts,
): FieldState {
  const { current, written, employerMessage = null } = facts;
  const state: FieldState = {
    ...field,
    status: selectFieldStatus(field, facts),
    value: current?.value ?? null,
    source: null,
    evidence: [],
    employerMessage,
  };
  if (current?.origin === 'user') {
    return { ...state, source: 'user' };
  }
  if (current && written) {
    // The page words a matched option in its own way, and an editor lists the page's options.
    return {
      ...state,
      ...written,
      value: field.options ? current.value : written.value,
    };
  }
  return state;
}

export function buildFieldMarks(
  fields: FieldState[],
): Record<string, FieldMark> {
  return Object.fromEntries(
    fields.flatMap(({ fieldId, status }) =>
      status === 'empty' ? [] : [[fieldId, status]],
    ),
  );
}

export function buildReport({ fields, values }: PageSnapshot): ReportedField[] {
  return fields.map(field => ({
    ...field,
    value: values[field.fieldId]?.value ?? '',
    editedByUser: values[field.fieldId]?.origin === 'user',
  }));
}

export function groupFields(fields: FieldState[]) {
  return {
    filledFields: fields.filter(field => field.status === 'filled'),
    missingFields: fields.filter(field => field.status === 'missing'),
    draftFields: fields.filter(field => field.source === 'ai_draft'),
  };
}
