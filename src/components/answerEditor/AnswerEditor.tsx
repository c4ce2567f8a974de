import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateDraftMutation } from '../../api/drafts';
import { getErrorMessage } from '../../api/errors';
import { useIsOffline } from '../../hooks/connection';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipList } from '../ChipList';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Spinner } from '../Skeleton';
import { AnswerControl } from './AnswerControl';
import {
  applyUserInput,
  createAnswerState,
  hasOptions,
  hasUserText,
  isLongText,
} from './answerValues';
import { EvidenceList } from './EvidenceList';
import type { AnswerField, AnswerState } from './types';

type DraftAction = 'first' | 'shorter' | 'longer' | 'another';

const REVISIONS: DraftAction[] = ['shorter', 'longer', 'another'];
const CHIP_PROPS = {
  first: { icon: 'creation', tone: 'ai' },
  shorter: {},
  longer: {},
  another: { icon: 'refresh' },
} as const;

function canRequestDraft(field: AnswerField): boolean {
  const { controlType, fieldKind = 'question' } = field;
  const isText = isLongText(field) || controlType === 'text';
  const isOpen = fieldKind === 'question' || fieldKind === 'cover_letter';
  return isText && isOpen && !hasOptions(field);
}

function ReplacePrompt(props: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t('queue.editor.replace.title')}>
      <Row>
        <Button
          flex
          size="medium"
          variant="outline"
          label={t('queue.editor.replace.cancel')}
          onPress={props.onCancel}
        />
        <Button
          flex
          size="medium"
          label={t('queue.editor.replace.confirm')}
          onPress={props.onConfirm}
        />
      </Row>
    </Notice>
  );
}

interface Props {
  field: AnswerField;
  answer: AnswerState;
  onChange: (answer: AnswerState) => void;
  error?: string;
  jobId?: string;
  /** Drafts for the form's other questions, which a new draft must not repeat. */
  otherDrafts?: string[];
  hideDraftActions?: boolean;
}

/** The control for `field`, with the actions that draft its answer and the draft's evidence. */
export function AnswerEditor({
  field,
  answer,
  onChange,
  error,
  jobId,
  otherDrafts,
  hideDraftActions,
}: Props) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [createDraft, draftRequest] = useCreateDraftMutation();
  const [variant, setVariant] = useState(0);
  const [unconfirmedAction, setUnconfirmedAction] = useState<DraftAction>();
  const isDraft = answer.source === 'ai_draft';
  const actions: DraftAction[] = isDraft ? REVISIONS : ['first'];

  async function requestDraft(action: DraftAction) {
    setUnconfirmedAction(undefined);
    const requestedVariant = action === 'another' ? variant + 1 : variant;
    const { data } = await createDraft({
      questionText: field.label,
      maxLength: field.maxLength,
      jobId,
      otherDrafts,
      variant: requestedVariant,
      currentDraft: isDraft ? String(answer.value) : undefined,
      length: action === 'shorter' || action === 'longer' ? action : undefined,
    });
    if (data?.draft) {
      const { draft: value, evidence } = data;
      setVariant(requestedVariant);
      onChange(createAnswerState({ value, evidence, source: 'ai_draft' }));
    }
  }

  return (
    <Column gap="sm">
      <AnswerControl
        hideLabel
        field={field}
        value={answer.value}
        error={error}
        tone={isDraft ? 'ai' : undefined}
        readOnly={draftRequest.isLoading}
        onChange={value => onChange(applyUserInput(field, answer, value))}
      />
      {!!draftRequest.data?.reason && (
        <Notice tone="neutral" message={draftRequest.data.reason} />
      )}
      {draftRequest.isError && (
        <Notice tone="error" message={getErrorMessage(draftRequest.error)} />
      )}
      {canRequestDraft(field) && !hideDraftActions && !unconfirmedAction && (
        <ChipList>
          {actions.map(action => (
            <Chip
              key={action}
              {...CHIP_PROPS[action]}
              label={t(`queue.editor.draftActions.${action}`)}
              disabled={isOffline || draftRequest.isLoading}
              onPress={() =>
                hasUserText(answer)
                  ? setUnconfirmedAction(action)
                  : requestDraft(action)
              }
            />
          ))}
          {draftRequest.isLoading && <Spinner color="ai" />}
        </ChipList>
      )}
      {unconfirmedAction && (
        <ReplacePrompt
          onConfirm={() => requestDraft(unconfirmedAction)}
          onCancel={() => setUnconfirmedAction(undefined)}
        />
      )}
      <EvidenceList evidence={answer.evidence} />
    </Column>
  );
}
