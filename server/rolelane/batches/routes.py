import uuid
from dataclasses import replace
from http import HTTPStatus
from typing import Any

from rolelane.auth.tokens import get_current_user
from rolelane.batches import preferences, quota, selection, service
from rolelane.batches.models import Batch
from rolelane.batches.schemas import (
    ApplyPrefsInputSchema,
    ApplyPrefsSchema,
    BatchPageSchema,
    BatchPreviewRequestSchema,
    BatchPreviewSchema,
    BatchRequestSchema,
    BatchSchema,
)
from rolelane.billing.entitlements import require_premium
from rolelane.blueprint import Blueprint
from rolelane.matches.batch_candidates import BatchCandidates
from rolelane.pagination import PageQuerySchema

blueprint = Blueprint("batches", __name__)


@blueprint.get("/apply-prefs")
@blueprint.response(HTTPStatus.OK, ApplyPrefsSchema)
def get_apply_prefs() -> dict[str, Any]:
    """Return the saved preferences, or defaults from the profile with a null `confirmedAt`."""
    return preferences.describe_preferences(get_current_user().id)


@blueprint.put("/apply-prefs")
@blueprint.arguments(ApplyPrefsInputSchema)
@blueprint.response(HTTPStatus.OK, ApplyPrefsSchema)
def update_apply_prefs(changes: dict[str, Any]) -> dict[str, Any]:
    """Save the preferences. An unfinished batch drops the jobs that no longer fit them."""
    user_id = get_current_user().id
    service.update_preferences(user_id, changes)
    return preferences.describe_preferences(user_id)


@blueprint.post("/batches/preview")
@blueprint.arguments(BatchPreviewRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, BatchPreviewSchema)
def preview_batch(prefs: dict[str, Any] | None = None) -> BatchCandidates:
    """List the jobs that a batch would take, for `prefs` or else the saved preferences."""
    user = get_current_user()
    require_premium(user)
    return selection.list_candidates(
        user.id, replace(preferences.load_preferences(user.id), **prefs or {})
    )


@blueprint.post("/batches")
@blueprint.arguments(BatchRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, BatchSchema)
def start_batch(**choices: list[uuid.UUID]) -> Batch:
    """Start a batch. While one is running, return that one."""
    return service.start_batch(get_current_user().id, **choices)


@blueprint.get("/batches")
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, BatchPageSchema)
def list_batches(cursor: str | None) -> dict[str, Any]:
    """List newest first. Only the first can be running or paused."""
    user_id = get_current_user().id
    return {**vars(service.list_batches(user_id, cursor)), "quota": quota.load_quota(user_id)}


@blueprint.get("/batches/<uuid:batch_id>")
@blueprint.response(HTTPStatus.OK, BatchSchema)
def get_batch(batch_id: uuid.UUID) -> Batch:
    return service.load_batch(get_current_user().id, batch_id)


@blueprint.post("/batches/<uuid:batch_id>/pause")
@blueprint.response(HTTPStatus.OK, BatchSchema)
def pause_batch(batch_id: uuid.UUID) -> Batch:
    return service.pause_batch(get_current_user().id, batch_id)


@blueprint.post("/batches/<uuid:batch_id>/resume")
@blueprint.response(HTTPStatus.OK, BatchSchema)
def resume_batch(batch_id: uuid.UUID) -> Batch:
    return service.resume_batch(get_current_user().id, batch_id)


@blueprint.post("/batches/<uuid:batch_id>/stop")
@blueprint.response(HTTPStatus.OK, BatchSchema)
def stop_batch(batch_id: uuid.UUID) -> Batch:
    """End the batch as `done`. No submit button is pressed for it afterwards."""
    return service.stop_batch(get_current_user().id, batch_id)
