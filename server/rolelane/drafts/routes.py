import uuid
from http import HTTPStatus
from typing import Any

from rolelane.ai.drafting.request import Draft, DraftRequest
from rolelane.auth.tokens import get_current_user
from rolelane.billing.entitlements import require_ai_access
from rolelane.blueprint import Blueprint
from rolelane.collaborators import get_collaborators
from rolelane.drafts.reasons import REASON_MESSAGES
from rolelane.drafts.schemas import DraftInputSchema, DraftSchema
from rolelane.drafts.service import load_draft_sources
from rolelane.jobs.service import load_job

blueprint = Blueprint("drafts", __name__)


@blueprint.post("/ai/draft")
@blueprint.arguments(DraftInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, DraftSchema)
def create_draft(job_id: uuid.UUID | None, **properties: Any) -> dict[str, object]:
    """Draft an answer from the resume. `draft` is null, with a `reason`, if there is none."""
    user = get_current_user()
    require_ai_access(user)
    job = load_job(user.id, job_id) if job_id else None
    sources = load_draft_sources(user.id, job)
    result = get_collaborators().ai_service.draft_answer(DraftRequest(**properties), sources)
    if isinstance(result, Draft):
        return {
            "draft": result.text,
            "evidence": result.evidence,
            "reason": None,
            "reason_code": None,
        }
    return {"draft": None, "evidence": [], "reason": REASON_MESSAGES[result], "reason_code": result}
