from typing import Any

import pycountry
from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from rolelane.auth.schemas import MAX_EMAIL_LENGTH, validate_email
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_LINE_LENGTH = 200
MAX_PHONE_LENGTH = 40
MAX_LINK_LENGTH = 500
MAX_SUMMARY_LENGTH = 10_000
MAX_LINK_COUNT = 20
MAX_SKILL_COUNT = 200
MAX_ENTRY_COUNT = 60

validate_partial_date = validate.Regexp(
    "^(19|20)[0-9]{2}(-(0[1-9]|1[0-2]))?$", error="Enter a year, or a month and a year."
)
validate_web_url = validate.URL(
    schemes={"http", "https"}, error="Enter a web address like example.com/you."
)


def _limit_count(max_count: int) -> validate.Length:
    return validate.Length(max=max_count, error="You can add up to {max}.")


def _validate_optional_email(email: str) -> None:
    if email:
        validate_email(email)


def _validate_country_code(code: str) -> None:
    if not code.isupper() or pycountry.countries.get(alpha_2=code) is None:
        raise ValidationError("Choose a country from the list.")


def _validate_unique_countries(entries: list[dict[str, Any]]) -> None:
    if len({entry["country"] for entry in entries}) < len(entries):
        raise ValidationError("Add each country only once.")


class Link(Text):
    """A web address. People omit the scheme, and employers' URL inputs require it."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        return validate_web_url(text if "://" in text else f"https://{text}")


class DateRangeSchema(RequestSchema):
    start = Text(len("YYYY-MM"), load_default=None, validate=validate_partial_date)
    end = Text(len("YYYY-MM"), load_default=None, validate=validate_partial_date)

    @validates_schema
    def validate_date_order(self, data: dict[str, Any], **_kwargs: Any) -> None:
        start, end = data["start"], data["end"]
        # Compared at the precision of `end`, so that "2020" can follow "2020-06".
        if start and end and end < start[: len(end)]:
            raise ValidationError("The end can't be before the start.", "end")


class WorkItemInputSchema(DateRangeSchema):
    title = Text(MAX_LINE_LENGTH, load_default="")
    company = Text(MAX_LINE_LENGTH, load_default="")
    current = fields.Boolean(load_default=False)
    summary = Text(MAX_SUMMARY_LENGTH, load_default="")

    @post_load
    def clear_end_of_current_role(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return {**data, "end": None} if data["current"] else data


class EducationInputSchema(DateRangeSchema):
    school = Text(MAX_LINE_LENGTH, load_default="")
    degree = Text(MAX_LINE_LENGTH, load_default="")
    field = Text(MAX_LINE_LENGTH, load_default="")


class WorkAuthorizationSchema(RequestSchema):
    country = Text(2, required=True, validate=_validate_country_code)
    authorized = fields.Boolean(required=True)
    needs_sponsorship = fields.Boolean(required=True)


class ProfileInputSchema(RequestSchema):
    version = fields.Integer(required=True, strict=True)
    first_name = Text(MAX_LINE_LENGTH)
    last_name = Text(MAX_LINE_LENGTH)
    preferred_name = Text(MAX_LINE_LENGTH)
    email = Text(MAX_EMAIL_LENGTH, validate=_validate_optional_email)
    phone = Text(MAX_PHONE_LENGTH)
    street_address = Text(MAX_LINE_LENGTH)
    city = Text(MAX_LINE_LENGTH)
    region = Text(MAX_LINE_LENGTH)
    postal_code = Text(MAX_LINE_LENGTH)
    country = Text(MAX_LINE_LENGTH)
    links = fields.List(Link(MAX_LINK_LENGTH), validate=_limit_count(MAX_LINK_COUNT))
    skills = fields.List(
        Text(MAX_LINE_LENGTH, min_length=1), validate=_limit_count(MAX_SKILL_COUNT)
    )
    work_auth = fields.List(
        fields.Nested(WorkAuthorizationSchema),
        validate=[_limit_count(MAX_ENTRY_COUNT), _validate_unique_countries],
    )
    work_items = fields.List(
        fields.Nested(WorkItemInputSchema), validate=_limit_count(MAX_ENTRY_COUNT)
    )
    education = fields.List(
        fields.Nested(EducationInputSchema), validate=_limit_count(MAX_ENTRY_COUNT)
    )


class WorkItemSchema(ResponseSchema, WorkItemInputSchema):
    id = fields.UUID()


class EducationSchema(ResponseSchema, EducationInputSchema):
    id = fields.UUID()


class ProfileSchema(ResponseSchema, ProfileInputSchema):
    user_id = fields.UUID()
    updated_at = fields.DateTime()
    work_items = fields.List(fields.Nested(WorkItemSchema))
    education = fields.List(fields.Nested(EducationSchema))
