"""Add a job's required credentials, industry and branch. Importing its feed again fills them."""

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
    op.add_column("jobs", sa.Column("branch", sa.Text(), nullable=True))
    # Keeps `title_vector`, which has the skills and industries too, in the heap row.
    op.execute("ALTER TABLE jobs SET (toast_tuple_target = 1600)")


def downgrade() -> None:
    op.execute("ALTER TABLE jobs SET (toast_tuple_target = 1200)")
    op.drop_column("jobs", "branch")
    op.drop_column("jobs", "industry")
    op.drop_column("jobs", "required_credentials")
