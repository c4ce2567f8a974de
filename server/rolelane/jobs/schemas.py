from marshmallow import ValidationError, fields, validate

from rolelane.ai.levels import Level
from rolelane.ai.query_planning import MAX_KEYWORDS_LENGTH, MAX_QUERY_COUNT
from rolelane.jobs.posting_keys import MAX_URL_LENGTH, is_web_url
from rolelane.jobs.postings import MAX_COMPANY_LENGTH, MAX_TITLE_LENGTH
from rolelane.pagination import MAX_CURSOR_LENGTH, PageQuerySchema, PageSchema
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_LOCATION_LENGTH = 200


def _validate_web_url(url: str) -> None:
    if not is_web_url(url):
        raise ValidationError("Paste the job's full link, starting with https://")


class JobSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    company = fields.String()
    location = fields.String()
    remote = fields.Boolean()
    level = fields.Enum(Level, by_value=fields.String, allow_none=True)
    apply_url = fields.String()
    posted_at = fields.DateTime()
    closed = fields.Boolean()


class JobSchema(JobSummarySchema):
    """Serializes a `JobListing`."""

    source_id = fields.String()
    source = fields.String(metadata={"description": "The host name of `applyUrl`."})
    private = fields.Boolean(metadata={"description": "True for a link that the user pasted."})
    description = fields.String(
        metadata={"description": 'Text. A heading starts with "## " and a list item with "- ".'}
    )
    application_id = fields.UUID(allow_none=True)
    application_state = fields.String(allow_none=True)


class JobDetailSchema(JobSchema):
    fit_reason = fields.String(allow_none=True)


class JobPageSchema(PageSchema):
    items = fields.List(fields.Nested(JobSchema))
    total_count = fields.Integer()
    total_count_capped = fields.Boolean(
        metadata={"description": "True if more than `totalCount` jobs match."}
    )


class JobFiltersSchema(RequestSchema):
    level = fields.Enum(Level, by_value=fields.String, load_default=None)
    location = Text(MAX_LOCATION_LENGTH, load_default=None)
    remote = fields.Boolean(load_default=None)


class JobListQuerySchema(JobFiltersSchema, PageQuerySchema):
    q = Text(MAX_KEYWORDS_LENGTH, load_default="")


class JobLinkInputSchema(RequestSchema):
    url = Text(MAX_URL_LENGTH, min_length=1, required=True, validate=_validate_web_url)
    title = Text(MAX_TITLE_LENGTH, load_default="")
    company = Text(MAX_COMPANY_LENGTH, load_default="")


class QueryPlanInputSchema(RequestSchema):
    text = Text(MAX_KEYWORDS_LENGTH, min_length=1, required=True)


class SearchQueryInputSchema(JobFiltersSchema):
    keywords = Text(MAX_KEYWORDS_LENGTH, load_default="")


class SearchQuerySchema(ResponseSchema):
    keywords = fields.String()
    level = fields.Enum(Level, by_value=fields.String, allow_none=True)
    location = fields.String(allow_none=True)
    remote = fields.Boolean(allow_none=True)
    label = fields.String()


class QueryPlanSchema(ResponseSchema):
    queries = fields.List(fields.Nested(SearchQuerySchema))


class MergedSearchInputSchema(RequestSchema):
    queries = fields.List(
        fields.Nested(SearchQueryInputSchema),
        required=True,
        validate=validate.Length(1, MAX_QUERY_COUNT),
    )
    cursor = Text(MAX_CURSOR_LENGTH, load_default=None)


class SuggestionQuerySchema(RequestSchema):
    q = Text(MAX_LOCATION_LENGTH, load_default="")


class SuggestionListSchema(ResponseSchema):
    items = fields.List(fields.String())
