"""Drafts one answer: classify the question, select evidence, write, and check the result."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import replace

import structlog

from rolelane.ai.applicant import JobContext
from rolelane.ai.drafting.career import Career
from rolelane.ai.drafting.classification import classify_intent, posting_forbids_ai
from rolelane.ai.drafting.facts import degrees, years
from rolelane.ai.drafting.grammar.sentences import is_english
from rolelane.ai.drafting.grounding import find_grounding_fault
from rolelane.ai.drafting.limits import meets_limits, parse_limits
from rolelane.ai.drafting.model_writer import ModelWriter
from rolelane.ai.drafting.posting import Posting
from rolelane.ai.drafting.request import (
    Draft,
    DraftLength,
    DraftRequest,
    DraftSources,
    NoDraftReason,
)
from rolelane.ai.drafting.saved_answers import outline_saved_answer
from rolelane.ai.drafting.selection import DraftContext
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing import background_answers, example_answers, job_answers
from rolelane.ai.drafting.writing.outline import Part, render_all_lengths, render_default_length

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
    Theme.COVER_LETTER: job_answers.outline_cover_letter,
    Theme.WHY_COMPANY: job_answers.outline_why_company,
    Theme.WHY_ROLE: job_answers.outline_why_role,
    Theme.CONTRIBUTION: job_answers.outline_contribution,
    Theme.NEXT_ROLE: job_answers.outline_next_role,
}
OUTLINERS: dict[Theme, Outliner] = JOB_OUTLINERS | {
    Theme.FIT: job_answers.outline_fit,
    Theme.ABOUT_YOURSELF: background_answers.outline_about_yourself,
    Theme.CURRENT_ROLE: background_answers.outline_current_role,
    Theme.EDUCATION: background_answers.outline_education,
    Theme.STRENGTHS: background_answers.outline_strengths,
    Theme.TOOLS: background_answers.outline_tools,
    Theme.PROUDEST_WORK: example_answers.outline_proudest_work,
    Theme.SOMETHING_BUILT: example_answers.outline_something_built,
    Theme.SOLVED_PROBLEM: example_answers.outline_solved_problem,
    Theme.SIDE_PROJECT: example_answers.outline_side_project,
    Theme.AI_USE: example_answers.outline_ai_use,
    Theme.EXAMPLE: example_answers.outline_example,
    Theme.EXPERIENCE: example_answers.outline_experience,
    Theme.HAS_EXPERIENCE: example_answers.outline_experience,
    Theme.ADDITIONAL_INFORMATION: example_answers.outline_additional_information,
}
REASONS_BY_THEME = {
    Theme.PERSONAL_FACT: NoDraftReason.PERSONAL_FACT,
    Theme.STORY: NoDraftReason.PERSONAL_STORY,
    Theme.EXAMPLE: NoDraftReason.PERSONAL_STORY,
    Theme.OPINION: NoDraftReason.OPINION,
    Theme.NEXT_ROLE: NoDraftReason.OPINION,
}
REASONS_BY_LENGTH = {
    DraftLength.SHORTER: NoDraftReason.NO_SHORTER_DRAFT,
    DraftLength.LONGER: NoDraftReason.NO_LONGER_DRAFT,
}
LENGTH_RATIOS = {DraftLength.SHORTER: 0.65, DraftLength.LONGER: 1.4}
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
    career = Career(sources.applicant, sources.today)
    context = DraftContext(intent, career, Posting(job), request.other_drafts)
    result = _write_prose(request, sources, context)
    if isinstance(result, Draft):
        return _reword_draft(result, request, context, model_writer) if model_writer else result
    if intent.theme in FACT_ANSWERERS and (request.options or not intent.asks_for_details):
        return _answer_fact(request, context)
    return result


def _answer_fact(request: DraftRequest, context: DraftContext) -> Draft | NoDraftReason:
    result = FACT_ANSWERERS[context.intent.theme](
        context.career, context.intent.sentence, request.options
    )
    if isinstance(result, Draft) and not _satisfies_request(result.text, request):
        return _explain_unsatisfied_request(request)
    return result


def _write_prose(
    request: DraftRequest, sources: DraftSources, context: DraftContext
) -> Draft | NoDraftReason:
    if request.options:
        return NoDraftReason.NO_MATCHING_OPTION
    is_foreign_letter = context.intent.theme is Theme.COVER_LETTER and not is_english(
        context.posting.text
    )
    if is_foreign_letter or not context.career.is_in_english:
        return NoDraftReason.UNSUPPORTED_LANGUAGE
    reason = REASONS_BY_THEME.get(context.intent.theme, NoDraftReason.NO_EVIDENCE)
    for parts in _generate_outlines(request, sources, context):
        draft = _choose_length(parts, request)
        if draft is None:
            reason = _explain_unsatisfied_request(request)
        elif _is_grounded(draft, context, writer="built_in"):
            return draft
    return reason


def _generate_outlines(
    request: DraftRequest, sources: DraftSources, context: DraftContext
) -> Iterator[list[Part]]:
    """Yield the requested variant, then the following ones. The user's own answer comes first."""
    if request.variant == 0:
        unused_answers = [
            saved for saved in sources.saved_answers if saved.answer not in request.other_drafts
        ]
        if parts := outline_saved_answer(
            context.intent, unused_answers, context.posting.job.company
        ):
            yield parts
    outline_answer = OUTLINERS.get(context.intent.theme)
    for variant in range(request.variant, request.variant + MAX_VARIANT_ATTEMPTS):
        if outline_answer is None or not (
            parts := outline_answer(replace(context, variant=variant))
        ):
            return
        yield parts


def _choose_length(parts: list[Part], request: DraftRequest) -> Draft | None:
    """Return the rendering of `parts` that is nearest to the target length and allowed."""
    target_length: float = len(render_default_length(parts).text)
    if request.length:
        target_length = (len(request.current_draft) or target_length) * LENGTH_RATIOS[
            request.length
        ]
    drafts = [
        draft for draft in render_all_lengths(parts) if _satisfies_request(draft.text, request)
    ]
    return min(drafts, key=lambda draft: abs(len(draft.text) - target_length), default=None)


def _satisfies_request(text: str, request: DraftRequest) -> bool:
    if text == request.current_draft:
        return False
    if request.length and request.current_draft:
        is_shorter = len(text) < len(request.current_draft)
        if is_shorter != (request.length is DraftLength.SHORTER):
            return False
    return meets_limits(text, parse_limits(request.question_text, request.max_length))


def _explain_unsatisfied_request(request: DraftRequest) -> NoDraftReason:
    if request.length:
        return REASONS_BY_LENGTH[request.length]
    return NoDraftReason.NO_OTHER_EXAMPLE if request.current_draft else NoDraftReason.LENGTH_LIMIT


def _reword_draft(
    draft: Draft, request: DraftRequest, context: DraftContext, model_writer: ModelWriter
) -> Draft:
    """Return the model's wording of `draft` if it passes every check, and `draft` otherwise."""
    text = model_writer.reword_draft(draft, request.question_text, context.posting.job)
    if not text or not is_english(text) or not _satisfies_request(text, request):
        return draft
    reworded_draft = Draft(text, draft.evidence)
    return reworded_draft if _is_grounded(reworded_draft, context, writer="model") else draft


def _is_grounded(draft: Draft, context: DraftContext, *, writer: str) -> bool:
    fault = find_grounding_fault(draft, context.career.applicant, context.posting)
    if fault:
        logger.info("draft_rejected", writer=writer, fault=fault, theme=context.intent.theme)
    return fault is None
