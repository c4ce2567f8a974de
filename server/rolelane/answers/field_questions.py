"""The question that a form field asks."""

import hashlib
from dataclasses import replace

from rolelane.ai.questions import AnswerScope, Question, classify_question
from rolelane.ai.questions.privacy import is_only_privacy_notice
from rolelane.ai.questions.question import intersect_scopes
from rolelane.ai.questions.secrets import is_secret
from rolelane.answers.scopes import GLOBAL_TARGET, build_job_target
from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.jobs.models import Job

# The fill script knows that these fields are about the applicant, whatever their label says.
QUESTIONS_BY_KIND = {
    FieldKind.FIRST_NAME: "What is your first name?",
    FieldKind.LAST_NAME: "What is your last name?",
    FieldKind.FULL_NAME: "What is your full name?",
    FieldKind.PREFERRED_NAME: "What is your preferred name?",
    FieldKind.EMAIL: "What is your email?",
    FieldKind.PHONE: "What is your phone number?",
    FieldKind.PHONE_COUNTRY_CODE: "What is your dialing code?",
    FieldKind.STREET_ADDRESS: "What is your street address?",
    FieldKind.CITY: "Which city do you live in?",
    FieldKind.REGION: "Which state or region do you live in?",
    FieldKind.POSTAL_CODE: "What is your postal code?",
    FieldKind.COUNTRY: "Which country do you live in?",
    FieldKind.LOCATION: "Where do you live?",
    FieldKind.LINKEDIN_URL: "What is your LinkedIn profile?",
    FieldKind.GITHUB_URL: "What is your GitHub profile?",
    FieldKind.WEBSITE_URL: "What is your website?",
    FieldKind.CURRENT_COMPANY: "What is your current company?",
    FieldKind.CURRENT_TITLE: "What is your current job title?",
}
WIDEST_SCOPES_BY_KIND = {
    FieldKind.COVER_LETTER: AnswerScope.JOB,
    FieldKind.CONSENT: AnswerScope.EMPLOYER,
    FieldKind.WORK_AUTHORIZATION: AnswerScope.COUNTRY,
    FieldKind.VISA_SPONSORSHIP: AnswerScope.COUNTRY,
    FieldKind.DEMOGRAPHIC: AnswerScope.GLOBAL,
    FieldKind.QUESTION: AnswerScope.GLOBAL,
} | dict.fromkeys(QUESTIONS_BY_KIND, AnswerScope.GLOBAL)
TYPED_CONTROLS = (ControlType.TEXT, ControlType.TEXTAREA, ControlType.DATE, ControlType.FILE)


def get_question_text(field: FormField) -> str:
    return QUESTIONS_BY_KIND.get(field.field_kind, field.label)


def classify_field(field: FormField, job: Job | None) -> Question | None:
    """Return the question of `field`, or None if it takes no saved answer.

    Files, rows of work or education, human tests and labels that need their context take none.
    """
    widest_scope = WIDEST_SCOPES_BY_KIND.get(field.field_kind)
    if widest_scope is None or field.control_type == ControlType.FILE:
        return None
    question = classify_question(get_question_text(field), job.company if job else None)
    if not question.is_reusable:
        return None
    return replace(question, scope=intersect_scopes(question.scope, widest_scope))


def build_question_key(field: FormField, job: Job | None) -> str:
    """Return a key that is equal for fields that one answer serves. It varies between releases."""
    question = classify_field(field, job)
    if question is None or is_secret(field.label):
        parts = [str(job.id) if job else "", field.field_id]
    else:
        target = build_job_target(question.scope, job) if job else GLOBAL_TARGET
        parts = [target.scope, target.key, question.canonical_form]
    return hashlib.blake2b("\n".join(parts).encode(), digest_size=16).hexdigest()


def is_privacy_notice(field: FormField) -> bool:
    """Return whether `field` asks to accept a privacy notice, and nothing else."""
    return field.control_type not in TYPED_CONTROLS and is_only_privacy_notice(field.label)
