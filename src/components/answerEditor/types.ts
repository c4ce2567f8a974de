import type { ApplicationField, FormField } from '../../api/generated';

export type AnswerValue = string | string[];

/** What decides the control that edits an answer. */
export type AnswerField = Pick<FormField, 'label' | 'controlType'> &
  Partial<FormField>;

export interface Question extends AnswerField {
  fieldId: string;
  value?: AnswerValue | null;
  source?: ApplicationField['source'];
  evidence?: string[];
  employerMessage?: string | null;
}

export interface AnswerState {
  value: AnswerValue;
  source: 'user' | 'ai_draft';
  evidence: string[];
  /** False while `value` is an unmodified draft, which a new draft may replace unasked. */
  hasUserText: boolean;
}

export interface AnswerEdit extends Omit<AnswerState, 'hasUserText'> {
  fieldId: string;
  saveAnswer: boolean;
}
