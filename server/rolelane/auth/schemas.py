from typing import Any

from marshmallow import fields, post_load, validate

from rolelane.auth.models import Plan
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_EMAIL_LENGTH = 254
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256

validate_email = validate.Email(error="Enter an e-mail address like name@example.com.")


class EmailRequestSchema(RequestSchema):
    email = Text(MAX_EMAIL_LENGTH, required=True, validate=validate_email)

    @post_load
    def lowercase_email(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return {**data, "email": data["email"].lower()}


class CodeRequestSchema(RequestSchema):
    code = Text(
        6, required=True, validate=validate.Regexp("^[0-9]{6}$", error="Enter all 6 digits.")
    )


class CodeSignInRequestSchema(EmailRequestSchema, CodeRequestSchema):
    pass


class SignUpRequestSchema(EmailRequestSchema):
    password = Text(MAX_PASSWORD_LENGTH, min_length=MIN_PASSWORD_LENGTH, trim=False, required=True)


class SignInRequestSchema(EmailRequestSchema):
    password = Text(MAX_PASSWORD_LENGTH, min_length=1, trim=False, required=True)


class PasswordRequestSchema(RequestSchema):
    current_password = Text(MAX_PASSWORD_LENGTH, trim=False, load_default=None)
    new_password = Text(
        MAX_PASSWORD_LENGTH, min_length=MIN_PASSWORD_LENGTH, trim=False, required=True
    )


class UserSchema(ResponseSchema):
    id = fields.UUID()
    auth_id = fields.UUID()
    email = fields.String()
    email_verified = fields.Boolean()
    has_password = fields.Boolean()
    created_at = fields.DateTime()
    plan = fields.Enum(Plan, by_value=fields.String, attribute="effective_plan")
    ai_apps_used = fields.Integer()
    premium_until = fields.DateTime(allow_none=True)


class SignInResultSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(UserSchema)
