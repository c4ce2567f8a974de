"""Resolves the values of form fields from the profile, then from saved answers."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from rolelane.ai.applicant import Applicant
from rolelane.ai.drafting.facts.degrees import find_highest_degree
from rolelane.ai.questions.authorization import answer_authorization_question
from rolelane.answers.lookup import find_answers
from rolelane.answers.models import AnswerSource
from rolelane.autofill.fields import (
    ControlType,
    FieldKind,
    FieldValue,
    FormField,
    ResolvedValue,
    ValueSource,
)
from rolelane.autofill.profile_values import build_entry_values, build_profile_values
from rolelane.database import db, get_current_time
from rolelane.jobs.models import Job
from rolelane.profiles.service import load_applicant
from rolelane.resumes.models import Resume

AUTHORIZATION_KINDS = (FieldKind.WORK_AUTHORIZATION, FieldKind.VISA_SPONSORSHIP)
VALUE_SOURCES = {
    AnswerSource.USER: ValueSource.SAVED_ANSWER,
    AnswerSource.AI_DRAFT: ValueSource.AI_DRAFT,
}


@dataclass(frozen=True)
class ValueResolver:
    """Holds one user's profile, to resolve many forms."""

    user_id: uuid.UUID
    applicant: Applicant
    profile_values: dict[FieldKind, str]
    resume_file_name: str | None

    def resolve_values(
        self, fields: Sequence[FormField], job: Job | None
    ) -> dict[str, ResolvedValue]:
        """Return the values by field ID, without the fields that have none."""
        values = {
            field.field_id: ResolvedValue(value, ValueSource.PROFILE)
            for field in fields
            if (value := self._find_profile_value(field, job))
        }
        open_fields = {field.field_id: field for field in fields if field.field_id not in values}
        for field_id, answer in find_answers(self.user_id, list(open_fields.values()), job).items():
            if answer_value := _convert_answer(answer.answer, open_fields[field_id]):
                values[field_id] = ResolvedValue(answer_value, VALUE_SOURCES[answer.source])
        return values

    def _find_profile_value(self, field: FormField, job: Job | None) -> str | None:
        if field.control_type == ControlType.FILE:
            return self.resume_file_name if field.field_kind == FieldKind.RESUME_FILE else None
        if field.field_kind in AUTHORIZATION_KINDS:
            # The one option of a single checkbox repeats its label.
            options = field.options if len(field.options) > 1 else ()
            countries = job.countries if job else []
            return answer_authorization_question(field.label, options, self.applicant, countries)
        if field.field_kind == FieldKind.CITY and field.control_type == ControlType.COMBOBOX:
            # The fill script needs the region and country to choose among cities of one name.
            return self.profile_values[FieldKind.LOCATION]
        if field.field_kind == FieldKind.EDUCATION_DEGREE and field.entry_index is None:
            # Outside a row of the education section, the field asks for the highest degree.
            degree = find_highest_degree(self.applicant.education, get_current_time().date())
            return degree.entry.degree if degree else None
        if field.field_kind in self.profile_values:
            return self.profile_values[field.field_kind]
        return build_entry_values(self.applicant, field.entry_index or 0).get(field.field_kind)


def load_value_resolver(user_id: uuid.UUID) -> ValueResolver:
    applicant = load_applicant(user_id)
    file_name = db.session.scalar(select(Resume.file_name).where(Resume.user_id == user_id))
    return ValueResolver(user_id, applicant, build_profile_values(applicant), file_name)


def resolve_values(
    user_id: uuid.UUID, fields: Sequence[FormField], job: Job | None
) -> dict[str, ResolvedValue]:
    return load_value_resolver(user_id).resolve_values(fields, job)


def _convert_answer(text: str, field: FormField) -> FieldValue | None:
    is_checkbox_group = field.control_type == ControlType.CHECKBOX and len(field.options) > 1
    if field.multiple or is_checkbox_group:
        return text.splitlines()
    # A truncated answer is not what the user wrote, so they are asked for a shorter one.
    if field.max_length and len(text) > field.max_length:
        return None
    return text
