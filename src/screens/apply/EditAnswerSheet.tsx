import { useTranslation } from 'react-i18next';
import type { FieldKind } from '../../../fill-script/src/types';
import type { ApiError } from '../../api/errors';
import {
  AnswerSheet,
  type AnswerEdit,
  type Question,
} from '../../components/answerEditor';
import type { FillSessionDriver } from '../../fillSession/driver';
import { groupFields } from '../../fillSession/fields';
import type { FieldState, FillSessionState } from '../../fillSession/types';

const ANSWER_KINDS: FieldKind[] = [
  'question',
  'cover_letter',
  'work_authorization',
  'visa_sponsorship',
  'demographic',
  'consent',
];

/** Returns the step's questions and gaps, or all its fields if it asks only for profile details. */
function listEditableFields(fields: FieldState[]): FieldState[] {
  const textFields = fields.filter(
    field => field.controlType !== 'file' || field.fieldKind === 'cover_letter',
  );
  const answerFields = textFields.filter(
    field =>
      field.status === 'missing' || ANSWER_KINDS.includes(field.fieldKind),
  );
  return answerFields.length > 0 ? answerFields : textFields;
}

/** The page holds only a cover letter's file name. The application holds its text. */
function buildQuestion(
  field: FieldState,
  { session }: FillSessionState,
): Question {
  const storedField = session?.application.fields.find(
    ({ fieldId }) => fieldId === field.fieldId,
  );
  return field.controlType === 'file'
    ? { ...field, value: storedField?.value }
    : field;
}

interface Props {
  visible: boolean;
  /** Defaults to the first field that needs the user, and then to the first AI draft. */
  initialFieldId?: string;
  state: FillSessionState;
  driver: FillSessionDriver;
  onClose: () => void;
}

export function EditAnswerSheet({
  initialFieldId,
  state,
  driver,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const fields = listEditableFields(state.fields);
  const { missingFields, draftFields } = groupFields(fields);

  async function submitEdit(edit: AnswerEdit) {
    const wasAccepted = await driver.editField(edit);
    driver.revealField(edit.fieldId);
    if (!wasAccepted) {
      const error: ApiError = {
        status: null,
        code: 'edit_refused',
        message: t('apply.editRefused'),
      };
      throw error;
    }
  }

  return (
    <AnswerSheet
      {...sheetProps}
      questions={fields.map(field => buildQuestion(field, state))}
      initialFieldId={
        initialFieldId ?? [...missingFields, ...draftFields][0]?.fieldId
      }
      jobId={state.session?.application.jobId}
      onSubmit={submitEdit}
    />
  );
}
