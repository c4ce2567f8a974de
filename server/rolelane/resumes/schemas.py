from flask_smorest.fields import Upload
from marshmallow import fields

from rolelane.ai.resume_parser.errors import ParseErrorCode
from rolelane.profiles.schemas import EducationInputSchema, ProfileInputSchema, WorkItemInputSchema
from rolelane.schemas import RequestSchema, ResponseSchema


class ResumeFileSchema(RequestSchema):
    file = Upload(required=True)


class ResumeSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    file_key = fields.UUID()
    file_name = fields.String()
    mime_type = fields.String()
    size_bytes = fields.Integer()
    uploaded_at = fields.DateTime()
    parsed_at = fields.DateTime(allow_none=True)


class CurrentResumeSchema(ResponseSchema):
    resume = fields.Nested(ResumeSchema, allow_none=True)


class ProposedWorkItemSchema(ResponseSchema, WorkItemInputSchema):
    pass


class ProposedEducationSchema(ResponseSchema, EducationInputSchema):
    pass


class ProposalSchema(ProfileInputSchema):
    """The profile properties that the resume states. The others are absent."""

    class Meta(RequestSchema.Meta):
        exclude = ("version", "work_auth")

    work_items = fields.List(fields.Nested(ProposedWorkItemSchema))
    education = fields.List(fields.Nested(ProposedEducationSchema))


class ResumeParseErrorSchema(ResponseSchema):
    code = fields.Enum(ParseErrorCode, by_value=fields.String)
    message = fields.String()


class ResumeUploadSchema(ResponseSchema):
    resume = fields.Nested(ResumeSchema)
    proposal = fields.Nested(ProposalSchema, allow_none=True)
    parse_error = fields.Nested(ResumeParseErrorSchema, allow_none=True)
