"""Add the credentials that a job requires, and its industry."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "jobs",
        sa.Column("required_credentials", sa.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column("jobs", sa.Column("industry", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("jobs", "industry")
    op.drop_column("jobs", "required_credentials")
