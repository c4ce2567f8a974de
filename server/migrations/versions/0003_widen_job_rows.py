"""Keep `title_vector` in the heap row, now that it has the skills and industries too."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("ALTER TABLE jobs SET (toast_tuple_target = 1600)")


def downgrade() -> None:
    op.execute("ALTER TABLE jobs SET (toast_tuple_target = 1200)")
