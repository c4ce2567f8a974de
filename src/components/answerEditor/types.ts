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
  /** The draft before the user's edits. Empty when `source` is `user`. */
  draftText: string;
}

export interface AnswerEdit extends Omit<AnswerState, 'draftText'> {
  fieldId: string;
  saveAnswer: boolean;
}
