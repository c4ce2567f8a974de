from http import HTTPStatus
from typing import Any

from rolelane.auth.tokens import get_current_user
from rolelane.billing import service
from rolelane.billing.schemas import BillingNotificationSchema, PlanStatusSchema
from rolelane.billing.signatures import require_valid_signature
from rolelane.blueprint import Blueprint

blueprint = Blueprint("plan", __name__)
public_blueprint = Blueprint("billing", __name__, public=True)
public_blueprint.before_request(require_valid_signature)


@blueprint.get("/plan")
@blueprint.response(HTTPStatus.OK, PlanStatusSchema)
def get_plan() -> service.PlanStatus:
    return service.get_plan_status(get_current_user())


@public_blueprint.post("/billing/notifications")
@public_blueprint.arguments(BillingNotificationSchema)
@public_blueprint.response(HTTPStatus.NO_CONTENT)
def receive_billing_notification(notification: dict[str, Any]) -> None:
    """Apply a subscription change that the operator's checkout signed."""
    service.apply_subscription_change(service.SubscriptionChange(**notification))
