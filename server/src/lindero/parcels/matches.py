"""Selecting, from identified parcels, those that answer a query."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime

from shapely.geometry.base import BaseGeometry

from lindero.geometry.bounds import Bounds, UtmPoint
from lindero.parcels.identity import get_status_rank, group_by_base_id
from lindero.sources.record_set import RecordSet
from lindero.sources.records import RegistryRecord
from lindero.sources.types import ParcelStatus

# The annulled copy of a boundary can end just short of a point that the original contains.
REDRAWING_TOLERANCE_M = 0.5


@dataclass(frozen=True)
class Match:
    """A parcel, with the one record whose boundary and attributes are shown."""

    id: str
    status: ParcelStatus
    record: RegistryRecord
    fetched_at: datetime

    @property
    def designation(self) -> str | None:
        return self.record.attributes.designation

    @property
    def shape(self) -> BaseGeometry:
        return self.record.shape

    @property
    def is_annulled(self) -> bool:
        return self.status is ParcelStatus.ANNULLED


@dataclass(frozen=True)
class IdentifiedParcel:
    id: str
    records: list[RegistryRecord]
    fetched_at: datetime

    def find_match(self, point: UtmPoint | None = None) -> Match | None:
        """Return the first record that has a boundary, and contains `point` if one is given."""
        is_annulled = any(record.is_annulled for record in self.records)
        for record in self.records:
            if record.has_boundary and (point is None or record.contains_point(point)):
                status = ParcelStatus.ANNULLED if is_annulled else record.status
                return Match(self.id, status, record, self.fetched_at)
        return None


def select_records_at(record_set: RecordSet, point: UtmPoint) -> list[RegistryRecord]:
    """Return the records that contain `point`, and all others that may be the same parcels."""
    bounds = Bounds.from_center(point, REDRAWING_TOLERANCE_M)
    groups = group_by_base_id(record_set.list_related_records(bounds))
    return [
        record
        for group in groups.values()
        if any(member.contains_point(point) for member in group)
        for record in group
    ]


def list_matches(parcels: Iterable[IdentifiedParcel], point: UtmPoint | None) -> list[Match]:
    """Return the matches by status (approved, historical, annulled), then smallest first."""
    matches = (match for parcel in parcels if (match := parcel.find_match(point)))
    return sorted(
        matches, key=lambda match: (get_status_rank(match.status), match.shape.area, match.id)
    )
