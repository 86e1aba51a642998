"""Create the tables of regions, statistics, complexes, transactions and stops."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "region",
        sa.Column("code", sa.String(), primary_key=True),
        sa.Column("level", sa.String(), nullable=False),
        sa.Column("name_ko", sa.String(), nullable=False),
        sa.Column("parent_code", sa.String()),
        sa.Column("stat_region_code", sa.String()),
        sa.Column("centroid_lat", sa.Float()),
        sa.Column("centroid_lng", sa.Float()),
        sa.Column("boundary", sa.JSON()),
    )
    op.create_table(
        "residence_stat",
        sa.Column("workplace_code", sa.String(), primary_key=True),
        sa.Column("residence_code", sa.String(), primary_key=True),
        sa.Column("age_band", sa.String(), primary_key=True),
        sa.Column("sex", sa.String(), primary_key=True),
        sa.Column("worker_count", sa.Integer()),
        sa.Column("ref_month", sa.String(), nullable=False),
    )
    op.create_table(
        "workplace_density",
        sa.Column("region_code", sa.String(), primary_key=True),
        sa.Column("worker_count", sa.Integer()),
        sa.Column("per_km2", sa.Float()),
        sa.Column("ref_month", sa.String(), nullable=False),
    )
    op.create_table(
        "complex",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("dong_code", sa.String(), nullable=False),
        sa.Column("pnu", sa.String()),
        sa.Column("lat", sa.Float()),
        sa.Column("lng", sa.Float()),
        sa.Column("build_year", sa.Integer()),
        sa.Column("units", sa.Integer()),
        sa.Column("subway_station_id", sa.String()),
        sa.Column("subway_distance_m", sa.Integer()),
        sa.Column("bus_stop_name", sa.String()),
        sa.Column("bus_stop_distance_m", sa.Integer()),
    )
    op.create_table(
        "complex_transaction",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("complex_id", sa.String(), nullable=False),
        sa.Column("deal_type", sa.String(), nullable=False),
        sa.Column("contract_date", sa.Date(), nullable=False),
        sa.Column("area_m2", sa.Float(), nullable=False),
        sa.Column("floor", sa.Integer()),
        sa.Column("price_manwon", sa.Integer(), nullable=False),
        sa.Column("cancelled", sa.Boolean(), nullable=False),
        sa.Column("is_renewal", sa.Boolean(), nullable=False),
        sa.Column("is_direct_sale", sa.Boolean(), nullable=False),
    )
    op.create_table(
        "transit_stop",
        sa.Column("kind", sa.String(), primary_key=True),
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("transit_stop")
    op.drop_table("complex_transaction")
    op.drop_table("complex")
    op.drop_table("workplace_density")
    op.drop_table("residence_stat")
    op.drop_table("region")
