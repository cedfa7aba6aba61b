"""The rules that give Registry records their parcel ids. No I/O."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from shapely.geometry.base import BaseGeometry

from lindero.digest import compute_digest
from lindero.geometry.shapes import compute_overlap_ratio
from lindero.sources.records import RegistryRecord
from lindero.sources.types import ParcelStatus

# Ratios of intersection to union: two drawings of one boundary, and a corrected boundary.
SAME_BOUNDARY_RATIO = 0.95
CORRECTED_BOUNDARY_RATIO = 0.5
# More than the sliver that adjacent parcels share.
MIN_OVERLAP_RATIO = 0.05

_STATUS_RANKS = {status: rank for rank, status in enumerate(ParcelStatus)}


@dataclass(frozen=True)
class KnownParcel:
    shape: BaseGeometry
    is_annulled: bool


def get_status_rank(status: ParcelStatus) -> int:
    return _STATUS_RANKS[status]


def _compute_geometry_id(record: RegistryRecord) -> str:
    # A set of positions in centimeters depends on neither winding nor starting vertex.
    positions = {
        (round(easting * 100), round(northing * 100))
        for rings in record.published_polygons
        for ring in rings
        for easting, northing in ring
    }
    attributes = record.attributes
    return compute_digest(attributes.designation, attributes.case_number, sorted(positions))


def compute_base_id(record: RegistryRecord) -> str:
    """Return the record's id, unless another parcel with the same attributes holds that id.

    Without a designation the geometry is included, because one case can create many parcels.
    """
    if record.attributes.designation is None:
        return _compute_geometry_id(record)
    return compute_digest(record.attributes.designation, record.attributes.case_number)


def _is_annulled_copy(annulled: RegistryRecord, record: RegistryRecord) -> bool:
    return (
        record.attributes.case_number == annulled.attributes.case_number
        and record.has_boundary
        and record.shape.intersects(annulled.shape)
        and compute_overlap_ratio(record.shape, annulled.shape) >= SAME_BOUNDARY_RATIO
    )


def group_by_base_id(records: Sequence[RegistryRecord]) -> dict[str, list[RegistryRecord]]:
    """An annulled record without a designation joins the records that it redraws.

    Its own id includes its vertices, which can differ from theirs by centimeters.
    """
    live_records = [r for r in records if r.attributes.designation is None and not r.is_annulled]
    groups: dict[str, list[RegistryRecord]] = defaultdict(list)
    for record in records:
        originals = []
        if record.is_annulled and record.attributes.designation is None:
            originals = [live for live in live_records if _is_annulled_copy(record, live)]
        for base_id in {compute_base_id(original) for original in originals or [record]}:
            groups[base_id].append(record)
    return groups


def _find_closest_id(
    shape: BaseGeometry, shapes_by_id: Mapping[str, BaseGeometry], min_ratio: float
) -> str | None:
    if shape.is_empty:
        return None
    ratios = {id_: compute_overlap_ratio(shape, other) for id_, other in shapes_by_id.items()}
    closest_id = max(ratios, key=ratios.__getitem__, default=None)
    return closest_id if closest_id and ratios[closest_id] >= min_ratio else None


def _group_by_boundary(records: Sequence[RegistryRecord]) -> list[list[RegistryRecord]]:
    """Group the rows that repeat one boundary, in an order that ignores the response's."""
    groups: list[list[RegistryRecord]] = []
    for record in sorted(records, key=lambda record: get_status_rank(record.status)):
        for group in groups:
            if compute_overlap_ratio(record.shape, group[0].shape) >= SAME_BOUNDARY_RATIO:
                group.append(record)
                break
        else:
            groups.append([record])
    return sorted(groups, key=lambda group: group[0].shape.bounds)


def _match_known_ids(
    shapes: Sequence[BaseGeometry], known_shapes: Mapping[str, BaseGeometry]
) -> dict[int, str]:
    """Pair indexes of `shapes` with known ids, unchanged boundaries first."""
    ids_by_index: dict[int, str] = {}
    unmatched_shapes = dict(known_shapes)
    for min_ratio in (SAME_BOUNDARY_RATIO, CORRECTED_BOUNDARY_RATIO):
        for index, shape in enumerate(shapes):
            if index in ids_by_index:
                continue
            if known_id := _find_closest_id(shape, unmatched_shapes, min_ratio):
                ids_by_index[index] = known_id
                del unmatched_shapes[known_id]
    return ids_by_index


def _choose_new_id(
    base_id: str, record: RegistryRecord, shapes_by_id: Mapping[str, BaseGeometry]
) -> str:
    """Return `base_id` for a record that matches no boundary, unless it may be another parcel.

    Parcels can share a designation, so without a case number only an overlap links two records.
    """
    if (
        record.attributes.case_number is None
        and record.has_boundary
        and base_id in shapes_by_id
        and compute_overlap_ratio(record.shape, shapes_by_id[base_id]) < MIN_OVERLAP_RATIO
    ):
        return _compute_geometry_id(record)
    return base_id


def assign_ids(
    base_id: str, records: Sequence[RegistryRecord], known_parcels: Mapping[str, KnownParcel]
) -> dict[str, list[RegistryRecord]]:
    """Split records that share `base_id` into parcels, each with its annulled records last.

    A boundary keeps the id that it is known by. The first new one takes `base_id` if that is
    free, and the others get an id that includes their geometry. An annulled record belongs to
    the parcel that it overlaps, and otherwise to `base_id`. `_choose_new_id` has the exception.
    """
    known_shapes = {parcel_id: known.shape for parcel_id, known in known_parcels.items()}
    groups = _group_by_boundary([r for r in records if not r.is_annulled and r.has_boundary])
    ids_by_index = _match_known_ids([group[0].shape for group in groups], known_shapes)

    records_by_id: dict[str, list[RegistryRecord]] = {}
    for index, group in enumerate(groups):
        if index not in ids_by_index:
            new_id = _choose_new_id(base_id, group[0], known_shapes)
            is_free = new_id not in ids_by_index.values()
            ids_by_index[index] = new_id if is_free else _compute_geometry_id(group[0])
        records_by_id[ids_by_index[index]] = group

    shapes_by_id = known_shapes | {id_: group[0].shape for id_, group in records_by_id.items()}
    for record in records:
        if record.is_annulled:
            closest_id = _find_closest_id(record.shape, shapes_by_id, CORRECTED_BOUNDARY_RATIO)
            parcel_id = closest_id or _choose_new_id(base_id, record, shapes_by_id)
            records_by_id.setdefault(parcel_id, []).append(record)
            if record.has_boundary:
                shapes_by_id.setdefault(parcel_id, record.shape)
    return records_by_id


def contradicts_known_parcels(
    records: Sequence[RegistryRecord], known_parcels: Mapping[str, KnownParcel]
) -> bool:
    """Whether `records`, which cover one area only, are too few to assign ids from.

    A new boundary can be a known parcel that moved or another parcel with the same attributes,
    and a known annulment can lie outside the area.
    """
    known_shapes = {parcel_id: known.shape for parcel_id, known in known_parcels.items()}
    has_annulment = any(record.is_annulled for record in records)
    for record in records:
        if known_parcels and not record.is_annulled and record.has_boundary:
            known_id = _find_closest_id(record.shape, known_shapes, SAME_BOUNDARY_RATIO)
            if known_id is None or (known_parcels[known_id].is_annulled and not has_annulment):
                return True
    return False
