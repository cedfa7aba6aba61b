"""The result of a Registry search, in the form in which it is cached."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Self

import numpy as np
from numpy.typing import NDArray

from lindero.geometry.bounds import Bounds
from lindero.sources.records import RegistryRecord

# Every comparison with NaN is false, so a record without a boundary intersects nothing.
_NO_BOUNDS = (np.nan,) * 4


@dataclass(frozen=True)
class RecordSet:
    """Serialized records with an index, so that a lookup parses only its candidates."""

    fetched_at: datetime
    is_complete: bool
    documents: Sequence[str]
    designations: Sequence[str | None]
    packed_bounds: bytes

    @classmethod
    def from_records(
        cls, records: Sequence[RegistryRecord], fetched_at: datetime, is_complete: bool
    ) -> Self:
        return cls(
            fetched_at=fetched_at,
            is_complete=is_complete,
            documents=[record.model_dump_json(exclude_none=True) for record in records],
            designations=[record.attributes.designation for record in records],
            packed_bounds=np.array([r.bounds or _NO_BOUNDS for r in records], "<f8").tobytes(),
        )

    @property
    def record_bounds(self) -> NDArray[np.float64]:
        """One row of `Bounds` values per record."""
        return np.frombuffer(self.packed_bounds, "<f8").reshape(-1, 4)

    def find_indexes(self, bounds: Bounds) -> list[int]:
        """Return the indexes of the records whose bounds intersect `bounds`."""
        minimums, maximums = self.record_bounds[:, :2], self.record_bounds[:, 2:]
        is_match = ((minimums <= bounds[2:]) & (maximums >= bounds[:2])).all(axis=1)
        return [int(index) for index in np.flatnonzero(is_match)]

    def parse_records(self, indexes: Iterable[int]) -> list[RegistryRecord]:
        return [RegistryRecord.model_validate_json(self.documents[index]) for index in indexes]

    def list_records(self) -> list[RegistryRecord]:
        return self.parse_records(range(len(self.documents)))

    def list_related_records(self, bounds: Bounds) -> list[RegistryRecord]:
        """Return the records near `bounds` and those that share a designation with them.

        The latter can annul the former from another position.
        """
        indexes = set(self.find_indexes(bounds))
        designations = {self.designations[index] for index in indexes} - {None}
        return self.parse_records(
            index
            for index, designation in enumerate(self.designations)
            if index in indexes or designation in designations
        )


def list_nearest_records(record_sets: Iterable[RecordSet], bounds: Bounds) -> list[RegistryRecord]:
    """Return the records near `bounds`, nearest to its center first and once across cells."""
    distances_by_document = {}
    for record_set in record_sets:
        centers = record_set.record_bounds.reshape(-1, 2, 2).mean(axis=1)
        distances = np.linalg.norm(centers - bounds.center, axis=1).tolist()
        for index in record_set.find_indexes(bounds):
            distances_by_document[record_set.documents[index]] = distances[index]
    documents = sorted(distances_by_document, key=distances_by_document.__getitem__)
    return [RegistryRecord.model_validate_json(document) for document in documents]
