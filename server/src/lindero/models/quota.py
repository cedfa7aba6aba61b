from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from lindero.geometry.bounds import UtmPoint
from lindero.models.base import Base, CreatedAt, UserId, UuidPrimaryKey
from lindero.models.spatial import ShapeColumns


class QueryMethod(StrEnum):
    TAP = "tap"
    COORDS = "coords"
    LINK = "link"
    DESIGNATION = "designation"
    UTM = "utm"


class QueryStatus(StrEnum):
    FOUND = "found"
    NOT_FOUND = "not_found"
    OUTSIDE = "outside"
    ERROR = "error"


class Query(Base):
    """One finished lookup."""

    __tablename__ = "queries"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    method: Mapped[QueryMethod]
    input: Mapped[str]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    parcel_id: Mapped[str | None]
    status: Mapped[QueryStatus]
    is_counted: Mapped[bool]
    created_at: Mapped[CreatedAt]


class QueryUsage(Base):
    __tablename__ = "query_usage"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    period_key: Mapped[str] = mapped_column(primary_key=True)
    used_count: Mapped[int]


class UserParcel(ShapeColumns, Base):
    """A parcel that a user received in a period, with the boundary that the user last received."""

    __tablename__ = "user_parcels"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    parcel_id: Mapped[str] = mapped_column(primary_key=True)
    period_key: Mapped[str] = mapped_column(primary_key=True)
    designation: Mapped[str | None]
    # Null when a refresh delivered the parcel as another match.
    first_query_id: Mapped[UUID | None]
    # The point of the latest lookup; null for a lookup by designation.
    lookup_easting: Mapped[float | None]
    lookup_northing: Mapped[float | None]

    @property
    def lookup_point(self) -> UtmPoint | None:
        if self.lookup_easting is None or self.lookup_northing is None:
            return None
        return UtmPoint(self.lookup_easting, self.lookup_northing)
