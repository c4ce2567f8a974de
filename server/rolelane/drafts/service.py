import uuid
from collections.abc import Iterable

from rolelane.ai.drafting.request import Draft, DraftRequest, DraftSources, SavedAnswer
from rolelane.answers.models import AnswerSource
from rolelane.answers.service import list_answers_in_scope
from rolelane.auth.models import User
from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.billing.entitlements import has_ai_access
from rolelane.collaborators import get_collaborators
from rolelane.database import db, get_current_time
from rolelane.files.typesetting import can_typeset_text
from rolelane.jobs.models import Job
from rolelane.jobs.service import build_job_context
from rolelane.profiles.service import load_applicant

COVER_LETTER_QUESTION = "Cover letter"
TEXT_CONTROLS = {ControlType.TEXT, ControlType.TEXTAREA}


def load_draft_sources(user_id: uuid.UUID, job: Job | None) -> DraftSources:
    # A saved AI draft is no evidence: a draft would then support itself.
    saved_answers = tuple(
        SavedAnswer(answer.question_text, answer.answer)
        for answer in list_answers_in_scope(user_id, job)
        if answer.source is AnswerSource.USER
    )
    job_context = build_job_context(job) if job else None
    return DraftSources(
        load_applicant(user_id), get_current_time().date(), job_context, saved_answers
    )


def draft_fields(
    user_id: uuid.UUID,
    fields: Iterable[FormField],
    job: Job | None,
    existing_drafts: Iterable[str] = (),
) -> dict[str, Draft]:
    """Return drafts by field ID. `existing_drafts` are the texts already drafted for this form."""
    draftable_fields = [field for field in fields if _is_draftable(field)]
    if not draftable_fields or not has_ai_access(db.session.get_one(User, user_id)):
        return {}
    sources = load_draft_sources(user_id, job)
    other_drafts = list(existing_drafts)
    drafts = {}
    for field in draftable_fields:
        request = _build_request(field, other_drafts)
        result = get_collaborators().ai_service.draft_answer(request, sources)
        is_file = field.control_type is ControlType.FILE
        if isinstance(result, Draft) and (not is_file or can_typeset_text(result.text)):
            drafts[field.field_id] = _adapt_to_control(result, field.control_type)
            other_drafts.append(result.text)
    return drafts


def _is_draftable(field: FormField) -> bool:
    if field.field_kind is FieldKind.COVER_LETTER:
        return True
    has_single_choice = bool(field.options) and not field.multiple
    accepts_draft = field.control_type in TEXT_CONTROLS or has_single_choice
    return field.field_kind is FieldKind.QUESTION and field.entry_index is None and accepts_draft


def _build_request(field: FormField, other_drafts: list[str]) -> DraftRequest:
    question_text = field.label
    if field.field_kind is FieldKind.COVER_LETTER:
        # The label of a file input is often only "Attach". It stays for any limit that it states.
        question_text = f"{COVER_LETTER_QUESTION}. {field.label}"
    return DraftRequest(
        question_text, field.max_length, tuple(field.options), other_drafts=tuple(other_drafts)
    )


def _adapt_to_control(draft: Draft, control_type: ControlType) -> Draft:
    if control_type is ControlType.TEXT:
        # A single-line input deletes line breaks, which would join the adjacent words.
        return Draft(" ".join(draft.text.split()), draft.evidence)
    return draft
