from marshmallow import fields, validate

from rolelane.ai.levels import Level
from rolelane.batches.models import BatchState, PauseReason
from rolelane.jobs.schemas import JobSummarySchema
from rolelane.matches.batch_criteria import RemotePreference
from rolelane.pagination import PageSchema
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_NAME_LENGTH = 200
MAX_ROLE_COUNT = 20
MAX_LOCATION_COUNT = 20
MAX_EXCLUDED_COMPANY_COUNT = 200
MAX_JOB_ID_COUNT = 1000


def _create_name_list(max_count: int, *, required: bool = True) -> fields.List[str]:
    return fields.List(
        Text(MAX_NAME_LENGTH, min_length=1),
        required=required,
        validate=validate.Length(max=max_count, error="You can add up to {max}."),
    )


class ApplyPrefsInputSchema(RequestSchema):
    levels = fields.List(
        fields.Enum(Level, by_value=fields.String),
        required=True,
        validate=validate.Length(max=len(Level)),
    )
    locations = _create_name_list(MAX_LOCATION_COUNT)
    remote = fields.Enum(RemotePreference, by_value=fields.String, required=True)
    roles = _create_name_list(MAX_ROLE_COUNT)
    excluded_companies = _create_name_list(MAX_EXCLUDED_COMPANY_COUNT, required=False)
    accept_privacy_notices = fields.Boolean()


class ApplyPrefsSchema(ResponseSchema, ApplyPrefsInputSchema):
    suggested_roles = fields.List(fields.String())
    confirmed_at = fields.DateTime(allow_none=True)


class BatchPreviewRequestSchema(RequestSchema):
    prefs = fields.Nested(ApplyPrefsInputSchema)


class BatchCandidateSchema(ResponseSchema):
    job = fields.Nested(JobSummarySchema)
    selected = fields.Boolean()
    note = fields.String(allow_none=True)


class BatchPreviewSchema(ResponseSchema):
    items = fields.List(fields.Nested(BatchCandidateSchema))
    total_count = fields.Integer()


class BatchRequestSchema(RequestSchema):
    unticked_job_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_JOB_ID_COUNT))
    ticked_job_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_JOB_ID_COUNT))


class BatchCountsSchema(ResponseSchema):
    waiting = fields.Integer()
    filling = fields.Integer()
    ready = fields.Integer()
    needs_input = fields.Integer()
    submitted = fields.Integer()
    failed = fields.Integer()
    possibly_sent = fields.Integer()
    skipped = fields.Integer()


class BatchSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    state = fields.Enum(BatchState, by_value=fields.String)
    pause_reason = fields.Enum(PauseReason, by_value=fields.String, allow_none=True)
    stopped = fields.Boolean()
    message = fields.String(allow_none=True)
    target = fields.Integer()
    sent = fields.Integer()
    counts = fields.Nested(BatchCountsSchema)
    version = fields.Integer()
    started_at = fields.DateTime()
    finished_at = fields.DateTime(allow_none=True)


class QuotaSchema(ResponseSchema):
    used = fields.Integer()
    limit = fields.Integer()
    resets_at = fields.DateTime()


class BatchPageSchema(PageSchema):
    items = fields.List(fields.Nested(BatchSchema))
    quota = fields.Nested(QuotaSchema)
