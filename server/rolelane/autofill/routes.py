import uuid
from http import HTTPStatus

from rolelane.auth.tokens import get_current_user
from rolelane.autofill.fields import FormField, ResolvedValue
from rolelane.autofill.schemas import AutofillRequestSchema, AutofillValuesSchema
from rolelane.autofill.service import resolve_values
from rolelane.blueprint import Blueprint
from rolelane.jobs.service import load_job

blueprint = Blueprint("autofill", __name__)


@blueprint.post("/autofill")
@blueprint.arguments(AutofillRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AutofillValuesSchema)
def resolve_autofill(
    form_fields: list[FormField], job_id: uuid.UUID | None
) -> dict[str, dict[str, ResolvedValue]]:
    """Return values from the profile and saved answers. A field with no value is omitted."""
    user_id = get_current_user().id
    job = load_job(user_id, job_id) if job_id else None
    return {"resolved_values": resolve_values(user_id, form_fields, job)}
