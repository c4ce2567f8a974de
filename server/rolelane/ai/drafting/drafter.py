"""Drafts one answer: classify the question, select evidence, write, and check the result."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import replace
from itertools import islice

import structlog

from rolelane.ai.applicant import JobContext
from rolelane.ai.drafting.career import Career
from rolelane.ai.drafting.classification import classify_intent, posting_forbids_ai
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.facts import degrees, years
from rolelane.ai.drafting.follow_ups import has_unanswerable_follow_up
from rolelane.ai.drafting.grammar.sentences import is_english
from rolelane.ai.drafting.grounding import find_grounding_fault
from rolelane.ai.drafting.lengths import (
    choose_length,
    explain_unsatisfied_request,
    satisfies_request,
)
from rolelane.ai.drafting.model_writer import ModelWriter
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.request import (
    Draft,
    DraftRequest,
    DraftSources,
    NoDraftReason,
)
from rolelane.ai.drafting.saved_answers import outline_saved_answer
from rolelane.ai.drafting.selection import has_new_example
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing import (
    background_answers,
    experience_answers,
    fit_answers,
    motivation_answers,
    story_answers,
)
from rolelane.ai.drafting.writing.outline import Part

logger = structlog.get_logger()

FactAnswerer = Callable[[Career, str, Sequence[str]], Draft | NoDraftReason]
Outliner = Callable[[DraftContext], list[Part]]

FACT_ANSWERERS: dict[Theme, FactAnswerer] = {
    Theme.YEARS_OF_EXPERIENCE: years.answer_years,
    Theme.HAS_MINIMUM_YEARS: years.answer_minimum_years,
    Theme.HAS_EXPERIENCE: years.answer_has_experience,
    Theme.HAS_DEGREE: degrees.answer_has_degree,
    Theme.HIGHEST_DEGREE: degrees.answer_highest_degree,
}
JOB_OUTLINERS: dict[Theme, Outliner] = {
    Theme.COVER_LETTER: fit_answers.outline_cover_letter,
    Theme.WHY_COMPANY: motivation_answers.outline_why_company,
    Theme.WHY_ROLE: motivation_answers.outline_why_role,
    Theme.CONTRIBUTION: fit_answers.outline_contribution,
    Theme.NEXT_ROLE: motivation_answers.outline_next_role,
}
OUTLINERS: dict[Theme, Outliner] = JOB_OUTLINERS | {
    Theme.FIT: fit_answers.outline_fit,
    Theme.ABOUT_YOURSELF: background_answers.outline_about_yourself,
    Theme.CURRENT_ROLE: background_answers.outline_current_role,
    Theme.EDUCATION: background_answers.outline_education,
    Theme.STRENGTHS: background_answers.outline_strengths,
    Theme.TOOLS: background_answers.outline_tools,
    Theme.PROUDEST_WORK: story_answers.outline_proudest_work,
    Theme.SOMETHING_BUILT: story_answers.outline_something_built,
    Theme.SOLVED_PROBLEM: story_answers.outline_solved_problem,
    Theme.SIDE_PROJECT: story_answers.outline_side_project,
    Theme.AI_USE: experience_answers.outline_ai_use,
    Theme.EXAMPLE: story_answers.outline_example,
    Theme.EXPERIENCE: experience_answers.outline_experience,
    Theme.HAS_EXPERIENCE: experience_answers.outline_experience,
    Theme.ADDITIONAL_INFORMATION: story_answers.outline_additional_information,
}
REASONS_BY_THEME = {
    Theme.PERSONAL_FACT: NoDraftReason.PERSONAL_FACT,
    Theme.STORY: NoDraftReason.PERSONAL_STORY,
    Theme.EXAMPLE: NoDraftReason.PERSONAL_STORY,
    Theme.OPINION: NoDraftReason.OPINION,
    Theme.NEXT_ROLE: NoDraftReason.OPINION,
}
MAX_VARIANT_ATTEMPTS = 6


def draft_answer(
    request: DraftRequest, sources: DraftSources, model_writer: ModelWriter | None = None
) -> Draft | NoDraftReason:
    job = sources.job or JobContext(title="", company="")
    intent = classify_intent(request.question_text, job.company)
    if isinstance(intent, NoDraftReason):
        return intent
    if posting_forbids_ai(job):
        return NoDraftReason.AI_FORBIDDEN
    if intent.theme in JOB_OUTLINERS and sources.job is None:
        return NoDraftReason.JOB_REQUIRED
    posting = Posting(job)
    if intent.theme in (Theme.FIT, *JOB_OUTLINERS) and posting.is_other_job(intent.text):
        return NoDraftReason.UNRECOGNIZED
    career = Career(sources.applicant, sources.today)
    context = DraftContext(intent, career, posting, request.other_drafts)
    result = _write_prose(request, sources, context)
    if isinstance(result, Draft):
        return _reword_draft(result, request, context, model_writer) if model_writer else result
    if result is NoDraftReason.NO_OTHER_EXAMPLE:
        return result
    is_fact = intent.theme in FACT_ANSWERERS and (request.options or not intent.asks_for_details)
    return _answer_fact(request, context) if is_fact else result


def _answer_fact(request: DraftRequest, context: DraftContext) -> Draft | NoDraftReason:
    answer_question = FACT_ANSWERERS[context.intent.theme]
    # Every sentence counts: "Have you used Rust? For how many years?" is about Rust.
    result = answer_question(context.career, context.intent.text, request.options)
    # Unlike prose, one fact can be the answer to two questions of a form.
    request = replace(request, other_drafts=())
    if isinstance(result, Draft) and not satisfies_request(result, request):
        return explain_unsatisfied_request(request)
    return result


def _write_prose(
    request: DraftRequest, sources: DraftSources, context: DraftContext
) -> Draft | NoDraftReason:
    if request.options:
        return NoDraftReason.NO_MATCHING_OPTION
    theme = context.intent.theme
    is_foreign_letter = theme is Theme.COVER_LETTER and not is_english(context.posting.text)
    if is_foreign_letter or not context.career.is_in_english:
        return NoDraftReason.UNSUPPORTED_LANGUAGE
    reason = REASONS_BY_THEME.get(theme, NoDraftReason.NO_EVIDENCE)
    outlines = filter(None, _generate_outlines(request, sources, context))
    needs_other_example = request.variant and request.current_draft and not request.length
    # Shorter and Longer keep the example.
    for parts in islice(outlines, 1 if request.length else None):
        draft = choose_length(parts, request)
        if draft is None:
            reason = explain_unsatisfied_request(request)
        elif needs_other_example and not has_new_example(context, draft, request.current_draft):
            reason = NoDraftReason.NO_OTHER_EXAMPLE
        elif _is_grounded(draft, context, "built_in"):
            return draft
    return reason


def _generate_outlines(
    request: DraftRequest, sources: DraftSources, context: DraftContext
) -> Iterator[list[Part]]:
    """Yield the requested variant, then the following ones. The user's own answer comes first."""
    outline_answer = OUTLINERS.get(context.intent.theme)
    if request.variant == 0 or outline_answer is None:
        yield outline_saved_answer(
            context.intent, sources.saved_answers, context.posting.job.company
        )
    if outline_answer and not has_unanswerable_follow_up(context.intent):
        for variant in range(request.variant, request.variant + MAX_VARIANT_ATTEMPTS):
            parts = outline_answer(replace(context, variant=variant))
            if not parts:
                return
            yield parts


def _reword_draft(
    draft: Draft, request: DraftRequest, context: DraftContext, model_writer: ModelWriter
) -> Draft:
    """Return the model's wording of `draft` if it passes every check, and `draft` otherwise."""
    text = model_writer.reword_draft(draft, request.question_text, context.posting.job)
    if not text or not is_english(text):
        return draft
    reworded = Draft(text, draft.evidence)
    is_accepted = satisfies_request(reworded, request) and _is_grounded(reworded, context, "model")
    return reworded if is_accepted else draft


def _is_grounded(draft: Draft, context: DraftContext, writer: str) -> bool:
    fault = find_grounding_fault(draft, context.career.applicant, context.posting)
    if fault:
        logger.info("draft_rejected", writer=writer, fault=fault, theme=context.intent.theme)
    return fault is None
