from marshmallow import fields, validate

from rolelane.jobs.schemas import JobSchema
from rolelane.schemas import RequestSchema, ResponseSchema

MAX_EXCLUDED_JOB_COUNT = 1000


class MatchRequestSchema(RequestSchema):
    excluded_job_ids = fields.List(
        fields.UUID(), load_default=list, validate=validate.Length(max=MAX_EXCLUDED_JOB_COUNT)
    )


class MatchSchema(ResponseSchema):
    job = fields.Nested(JobSchema)
    reason = fields.String()


class MatchListSchema(ResponseSchema):
    items = fields.List(fields.Nested(MatchSchema))
    created_at = fields.DateTime(allow_none=True)
    message = fields.String(allow_none=True)
