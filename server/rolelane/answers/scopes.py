"""Decides which jobs a saved answer applies to."""

from dataclasses import dataclass

from rolelane.ai.places import find_countries, find_country_code, get_country_name
from rolelane.ai.questions import AnswerScope, Question, classify_question
from rolelane.ai.questions.employers import (
    find_possible_names,
    has_employer_name,
    may_name_employer,
)
from rolelane.ai.questions.question import intersect_scopes
from rolelane.ai.vocabulary import normalize_company
from rolelane.answers.models import Answer, AnswerSource
from rolelane.jobs.models import Job
from rolelane.profiles.service import load_profile

IMMIGRATION_TOPICS = ("work_authorization", "visa_sponsorship", "visa_status")


@dataclass(frozen=True)
class ScopeTarget:
    """One job, employer or country. Users see `label` after "Only for"."""

    scope: AnswerScope
    key: str = ""
    label: str | None = None


GLOBAL_TARGET = ScopeTarget(AnswerScope.GLOBAL)
NAMED_EMPLOYER_TARGET = ScopeTarget(AnswerScope.EMPLOYER, label="the employer it names")
NO_REUSE_TARGET = ScopeTarget(AnswerScope.JOB, label="your own reference")


def build_job_target(scope: AnswerScope, job: Job) -> ScopeTarget:
    """Return the target of `scope` for `job`, or the job itself if that target is uncertain."""
    if scope is AnswerScope.GLOBAL:
        return GLOBAL_TARGET
    if scope is AnswerScope.COUNTRY and len(job.countries) == 1:
        return _build_country_target(job.countries[0])
    # The company of a pasted link can be a host name that many employers share.
    if scope is AnswerScope.EMPLOYER and job.company_key and job.user_id is None:
        return ScopeTarget(scope, job.company_key, job.company)
    return ScopeTarget(AnswerScope.JOB, str(job.id), f"{job.title} at {job.company}")


def select_target(question: Question, answer: Answer, job: Job | None) -> ScopeTarget:
    """Return the target of a new `answer`. Its text and source can narrow the question's scope."""
    if not question.is_reusable:
        return NO_REUSE_TARGET
    if job is None:
        return _select_target_without_job(question, answer)
    scope = question.scope
    if answer.source is AnswerSource.AI_DRAFT:
        scope = AnswerScope.JOB
    elif may_name_employer(answer.answer, job.company):
        scope = intersect_scopes(scope, AnswerScope.EMPLOYER)
    return build_job_target(scope, job)


def select_edited_target(answer: Answer) -> ScopeTarget:
    """Return the target of `answer` after an edit, which never widens the scope that a job gave."""
    if answer.employer is None:
        return select_target(classify_question(answer.question_text), answer, None)
    if may_name_employer(answer.answer, answer.employer):
        if answer.scope is AnswerScope.GLOBAL:
            company_key = normalize_company(answer.employer)
            return ScopeTarget(AnswerScope.EMPLOYER, company_key, answer.employer)
        if answer.scope is AnswerScope.COUNTRY:
            return NO_REUSE_TARGET
    return ScopeTarget(answer.scope, answer.scope_key, answer.scope_label)


def is_in_scope(answer: Answer, job: Job | None) -> bool:
    if answer.scope is AnswerScope.GLOBAL:
        return True
    if job is None:
        return False
    if answer.scope is AnswerScope.COUNTRY:
        return job.countries == [answer.scope_key]
    if answer.scope is AnswerScope.JOB:
        return answer.scope_key == str(job.id)
    if answer.scope_key:
        return answer.scope_key == job.company_key
    return has_employer_name(_join_texts(answer), job.company)


def _select_target_without_job(question: Question, answer: Answer) -> ScopeTarget:
    if question.topic in IMMIGRATION_TOPICS and not find_countries(answer.question_text):
        # "I need no sponsorship" is not true everywhere, so it holds where the user lives.
        home_country = find_country_code(load_profile(answer.user_id).country)
        return _build_country_target(home_country) if home_country else NO_REUSE_TARGET
    is_about_employer = question.scope in (AnswerScope.JOB, AnswerScope.EMPLOYER)
    if is_about_employer and find_possible_names(_join_texts(answer)):
        return NAMED_EMPLOYER_TARGET
    return GLOBAL_TARGET


def _build_country_target(country_code: str) -> ScopeTarget:
    return ScopeTarget(AnswerScope.COUNTRY, country_code, get_country_name(country_code))


def _join_texts(answer: Answer) -> str:
    return f"{answer.question_text}\n{answer.answer}"
