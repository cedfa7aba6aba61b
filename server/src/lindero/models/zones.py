from datetime import datetime

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.base import Base
from lindero.models.spatial import ShapeColumns, create_bounds_index


class ZoneLayerState(Base):
    """The refresh state of one configured zone layer."""

    __tablename__ = "zone_layers"

    key: Mapped[str] = mapped_column(primary_key=True)
    # Null until a download succeeds.
    synced_at: Mapped[datetime | None]
    next_refresh_at: Mapped[datetime]


class ZonePieceColumns(ShapeColumns):
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    layer_key: Mapped[str] = mapped_column(
        ForeignKey("zone_layers.key", ondelete="CASCADE"), index=True
    )
    zone_name: Mapped[str | None]


class ZonePiece(ZonePieceColumns, Base):
    """A small part of a zone, at the source's full precision."""

    __tablename__ = "zone_pieces"
    __table_args__ = (create_bounds_index(__tablename__),)


class ZoneOverviewPiece(ZonePieceColumns, Base):
    """A part of a simplified zone, for drawing only."""

    __tablename__ = "zone_overview_pieces"
    __table_args__ = (create_bounds_index(__tablename__),)

    tolerance_m: Mapped[int]
