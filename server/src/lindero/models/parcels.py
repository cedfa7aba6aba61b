from datetime import datetime

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from lindero.models.base import Base
from lindero.models.spatial import ShapeColumns


class RegistryCacheEntry(Base):
    """The `RecordSet` of one grid cell or one designation."""

    __tablename__ = "registry_cache"

    key: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    fetched_at: Mapped[datetime]
    is_complete: Mapped[bool]
    documents: Mapped[list[str]] = mapped_column(ARRAY(Text))
    designations: Mapped[list[str | None]] = mapped_column(ARRAY(Text))
    packed_bounds: Mapped[bytes]


class ParcelIdentity(ShapeColumns, Base):
    """The boundary that a parcel id was last seen with.

    It keeps ids stable when several parcels share a designation and case number.
    """

    __tablename__ = "parcel_identities"

    id: Mapped[str] = mapped_column(primary_key=True)
    # The id that the designation and case number alone give.
    base_id: Mapped[str] = mapped_column(index=True)
    is_annulled: Mapped[bool]
