"""Routes that only the dev entry point registers."""

from datetime import timedelta
from http import HTTPStatus

from marshmallow import fields

from rolelane.auth.models import Plan, User
from rolelane.auth.tokens import get_current_user
from rolelane.billing import service
from rolelane.billing.models import SubscriptionStatus
from rolelane.billing.schemas import PlanStatusSchema
from rolelane.blueprint import Blueprint
from rolelane.database import get_current_time
from rolelane.schemas import RequestSchema

SUBSCRIPTION_PERIOD = timedelta(days=30)

blueprint = Blueprint("dev", __name__)


class DevPlanRequestSchema(RequestSchema):
    plan = fields.Enum(Plan, by_value=fields.String, required=True)


def set_plan(user: User, plan: Plan) -> None:
    now = get_current_time()
    is_premium = plan is Plan.PREMIUM
    service.apply_subscription_change(
        service.SubscriptionChange(
            user_id=user.id,
            provider_customer_id="dev",
            status=SubscriptionStatus.ACTIVE if is_premium else SubscriptionStatus.CANCELED,
            period_end=now + SUBSCRIPTION_PERIOD if is_premium else now,
            occurred_at=now,
        )
    )


@blueprint.put("/dev/plan")
@blueprint.arguments(DevPlanRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, PlanStatusSchema)
def update_plan(plan: Plan) -> service.PlanStatus:
    user = get_current_user()
    set_plan(user, plan)
    return service.get_plan_status(user)
