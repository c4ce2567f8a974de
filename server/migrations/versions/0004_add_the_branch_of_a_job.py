"""Add the branch of the occupation that a job's description is about."""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("jobs", sa.Column("branch", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("jobs", "branch")
