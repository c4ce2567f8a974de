from datetime import UTC, datetime

import click
from flask.cli import AppGroup
from sqlalchemy import select

from rolelane.auth.models import User
from rolelane.billing.models import SubscriptionStatus
from rolelane.billing.service import SubscriptionChange, apply_subscription_change
from rolelane.database import db, get_current_time

billing_commands = AppGroup("billing", help="Manage subscriptions.")


@billing_commands.command("set-subscription")
@click.argument("email")
@click.option(
    "--status",
    type=click.Choice([status.value for status in SubscriptionStatus]),
    default=SubscriptionStatus.ACTIVE.value,
)
@click.option("--period-end", type=click.DateTime(), required=True, help="In UTC.")
@click.option("--customer-id", default="operator")
def set_subscription(email: str, status: str, period_end: datetime, customer_id: str) -> None:
    """Set the subscription of the user whose address is EMAIL."""
    user = db.session.scalar(select(User).where(User.email == email.strip().lower()))
    if user is None:
        raise click.BadParameter(f"no user has the address {email!r}", param_hint="EMAIL")
    apply_subscription_change(
        SubscriptionChange(
            user_id=user.id,
            provider_customer_id=customer_id,
            status=SubscriptionStatus(status),
            period_end=period_end.replace(tzinfo=UTC),
            occurred_at=get_current_time(),
        )
    )
    click.echo(f"plan={user.effective_plan} premium_until={user.premium_until}")
