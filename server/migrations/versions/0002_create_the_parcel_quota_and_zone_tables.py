"""Create the parcel, quota and zone tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "parcel_identities",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("base_id", sa.Text(), nullable=False),
        sa.Column("is_annulled", sa.Boolean(), nullable=False),
        sa.Column("wkb", sa.LargeBinary(), nullable=False),
        sa.Column("min_easting", sa.Double(), nullable=False),
        sa.Column("min_northing", sa.Double(), nullable=False),
        sa.Column("max_easting", sa.Double(), nullable=False),
        sa.Column("max_northing", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parcel_identities")),
    )
    op.create_index(
        op.f("ix_parcel_identities_base_id"), "parcel_identities", ["base_id"], unique=False
    )
    op.create_table(
        "registry_cache",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("documents", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("designations", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("packed_bounds", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_registry_cache")),
    )
    op.create_index(
        op.f("ix_registry_cache_expires_at"), "registry_cache", ["expires_at"], unique=False
    )
    op.create_table(
        "zone_layers",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_zone_layers")),
    )
    op.create_table(
        "queries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "tap",
                "coords",
                "link",
                "designation",
                "utm",
                name="querymethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("input", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("parcel_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "found",
                "not_found",
                "outside",
                "error",
                name="querystatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_counted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_queries_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queries")),
    )
    op.create_index(op.f("ix_queries_user_id"), "queries", ["user_id"], unique=False)
    op.create_table(
        "query_usage",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("used_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_query_usage_user_id_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "period_key", name=op.f("pk_query_usage")),
    )
    op.create_table(
        "user_parcels",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("parcel_id", sa.Text(), nullable=False),
        sa.Column("period_key", sa.Text(), nullable=False),
        sa.Column("designation", sa.Text(), nullable=True),
        sa.Column("first_query_id", sa.Uuid(), nullable=True),
        sa.Column("lookup_easting", sa.Double(), nullable=True),
        sa.Column("lookup_northing", sa.Double(), nullable=True),
        sa.Column("wkb", sa.LargeBinary(), nullable=False),
        sa.Column("min_easting", sa.Double(), nullable=False),
        sa.Column("min_northing", sa.Double(), nullable=False),
        sa.Column("max_easting", sa.Double(), nullable=False),
        sa.Column("max_northing", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_user_parcels_user_id_users"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "parcel_id", "period_key", name=op.f("pk_user_parcels")),
    )
    op.create_table(
        "zone_overview_pieces",
        sa.Column("tolerance_m", sa.Integer(), nullable=False),
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("layer_key", sa.Text(), nullable=False),
        sa.Column("zone_name", sa.Text(), nullable=True),
        sa.Column("wkb", sa.LargeBinary(), nullable=False),
        sa.Column("min_easting", sa.Double(), nullable=False),
        sa.Column("min_northing", sa.Double(), nullable=False),
        sa.Column("max_easting", sa.Double(), nullable=False),
        sa.Column("max_northing", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["layer_key"],
            ["zone_layers.key"],
            name=op.f("fk_zone_overview_pieces_layer_key_zone_layers"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zone_overview_pieces")),
    )
    op.create_index(
        "ix_zone_overview_pieces_bounds",
        "zone_overview_pieces",
        [
            sa.literal_column(
                "box(point(min_easting, min_northing), point(max_easting, max_northing))"
            )
        ],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(
        op.f("ix_zone_overview_pieces_layer_key"),
        "zone_overview_pieces",
        ["layer_key"],
        unique=False,
    )
    op.create_table(
        "zone_pieces",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("layer_key", sa.Text(), nullable=False),
        sa.Column("zone_name", sa.Text(), nullable=True),
        sa.Column("wkb", sa.LargeBinary(), nullable=False),
        sa.Column("min_easting", sa.Double(), nullable=False),
        sa.Column("min_northing", sa.Double(), nullable=False),
        sa.Column("max_easting", sa.Double(), nullable=False),
        sa.Column("max_northing", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["layer_key"],
            ["zone_layers.key"],
            name=op.f("fk_zone_pieces_layer_key_zone_layers"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_zone_pieces")),
    )
    op.create_index(
        "ix_zone_pieces_bounds",
        "zone_pieces",
        [
            sa.literal_column(
                "box(point(min_easting, min_northing), point(max_easting, max_northing))"
            )
        ],
        unique=False,
        postgresql_using="gist",
    )
    op.create_index(op.f("ix_zone_pieces_layer_key"), "zone_pieces", ["layer_key"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_zone_pieces_layer_key"), table_name="zone_pieces")
    op.drop_index("ix_zone_pieces_bounds", table_name="zone_pieces", postgresql_using="gist")
    op.drop_table("zone_pieces")
    op.drop_index(op.f("ix_zone_overview_pieces_layer_key"), table_name="zone_overview_pieces")
    op.drop_index(
        "ix_zone_overview_pieces_bounds", table_name="zone_overview_pieces", postgresql_using="gist"
    )
    op.drop_table("zone_overview_pieces")
    op.drop_table("user_parcels")
    op.drop_table("query_usage")
    op.drop_index(op.f("ix_queries_user_id"), table_name="queries")
    op.drop_table("queries")
    op.drop_table("zone_layers")
    op.drop_index(op.f("ix_registry_cache_expires_at"), table_name="registry_cache")
    op.drop_table("registry_cache")
    op.drop_index(op.f("ix_parcel_identities_base_id"), table_name="parcel_identities")
    op.drop_table("parcel_identities")
