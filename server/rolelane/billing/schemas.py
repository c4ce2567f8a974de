from datetime import UTC, datetime

from marshmallow import fields, validate

from rolelane.auth.models import Plan
from rolelane.billing.models import SubscriptionStatus
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_CUSTOMER_ID_LENGTH = 200
MIN_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2200, 1, 1, tzinfo=UTC)


def _validate_time(value: datetime) -> None:
    validate.Range(MIN_TIME, MAX_TIME)(value)


class SubscriptionSchema(ResponseSchema):
    status = fields.Enum(SubscriptionStatus, by_value=fields.String)
    period_end = fields.DateTime()


class PlanStatusSchema(ResponseSchema):
    plan = fields.Enum(Plan, by_value=fields.String)
    ai_apps_used = fields.Integer()
    ai_apps_limit = fields.Integer()
    has_ai_access = fields.Boolean()
    premium_until = fields.DateTime(allow_none=True)
    subscription = fields.Nested(SubscriptionSchema, allow_none=True)
    price = fields.String(allow_none=True)
    checkout_url = fields.String(allow_none=True)
    portal_url = fields.String(allow_none=True)


class BillingNotificationSchema(RequestSchema):
    user_id = fields.UUID(required=True)
    provider_customer_id = Text(MAX_CUSTOMER_ID_LENGTH, min_length=1, required=True)
    status = fields.Enum(SubscriptionStatus, by_value=fields.String, required=True)
    period_end = fields.AwareDateTime(required=True, validate=_validate_time)
    occurred_at = fields.AwareDateTime(required=True, validate=_validate_time)
