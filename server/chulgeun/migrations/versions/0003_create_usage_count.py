"""Create the table of daily usage counts."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "usage_count",
        sa.Column("day", sa.Date(), primary_key=True),
        sa.Column("event_name", sa.String(), primary_key=True),
        sa.Column("property_value", sa.String(), primary_key=True),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("usage_count")
