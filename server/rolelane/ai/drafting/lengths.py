"""Chooses the length of a draft, for the form's limits and for Shorter and Longer."""

from collections.abc import Sequence

from rolelane.ai.drafting.limits import meets_limits, parse_limits
from rolelane.ai.drafting.request import Draft, DraftLength, DraftRequest, NoDraftReason
from rolelane.ai.drafting.writing.outline import Part, render_all_lengths, render_default_length

LENGTH_RATIOS = {DraftLength.SHORTER: 0.65, DraftLength.LONGER: 1.4}
REASONS_BY_LENGTH = {
    DraftLength.SHORTER: NoDraftReason.NO_SHORTER_DRAFT,
    DraftLength.LONGER: NoDraftReason.NO_LONGER_DRAFT,
}


def choose_length(parts: Sequence[Part], request: DraftRequest) -> Draft | None:
    """Return the allowed rendering of `parts` that is nearest to the target length."""
    target_length: float = len(render_default_length(parts).text)
    if request.length:
        current_length = len(request.current_draft) or target_length
        target_length = current_length * LENGTH_RATIOS[request.length]
    drafts = [draft for draft in render_all_lengths(parts) if satisfies_request(draft, request)]
    return min(drafts, key=lambda draft: abs(len(draft.text) - target_length), default=None)


def satisfies_request(draft: Draft, request: DraftRequest) -> bool:
    if draft.text.split() == request.current_draft.split() or draft.text in request.other_drafts:
        return False
    if request.length and request.current_draft:
        is_shorter = len(draft.text) < len(request.current_draft)
        if is_shorter != (request.length is DraftLength.SHORTER):
            return False
    return meets_limits(draft.text, parse_limits(request.question_text, request.max_length))


def explain_unsatisfied_request(request: DraftRequest) -> NoDraftReason:
    if request.length:
        return REASONS_BY_LENGTH[request.length]
    has_limits = parse_limits(request.question_text, request.max_length)
    is_limited = has_limits and not request.current_draft
    return NoDraftReason.LENGTH_LIMIT if is_limited else NoDraftReason.NO_OTHER_EXAMPLE
