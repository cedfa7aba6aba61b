"""The subset of CQL that the stand-in evaluates: spatial and equality terms joined by AND."""

import re
from dataclasses import dataclass, field

import shapely
from shapely.geometry import box
from shapely.geometry.base import BaseGeometry

from dev.source_server.parcel import RegistryParcel

_BBOX_TERM = re.compile(r"BBOX\(\s*the_geom\s*,(?P<bounds>[^)]+)\)", re.IGNORECASE)
_INTERSECTS_TERM = re.compile(r"INTERSECTS\(\s*the_geom\s*,(?P<wkt>.+)\)", re.IGNORECASE)
_EQUALITY_TERM = re.compile(r"(?P<name>\w+)\s*=\s*'(?P<value>(?:[^']|'')*)'")


class FilterError(Exception):
    """The filter is invalid, or outside the supported subset."""


@dataclass
class Filter:
    area: BaseGeometry | None = None
    required_values: dict[str, str] = field(default_factory=dict)

    def matches(self, parcel: RegistryParcel) -> bool:
        return all(
            parcel.attributes.get(name) == value for name, value in self.required_values.items()
        ) and (self.area is None or self.area.intersects(parcel.geometry))


def parse_bounds(text: str) -> BaseGeometry:
    """Parse `minE,minN,maxE,maxN`, ignoring a trailing CRS."""
    try:
        min_easting, min_northing, max_easting, max_northing = map(float, text.split(",")[:4])
    except ValueError as error:
        raise FilterError(f"Could not parse bounding box: {text}") from error
    return box(min_easting, min_northing, max_easting, max_northing).convex_hull


def parse_cql(text: str) -> Filter:
    parsed = Filter()
    for term in re.split(r"\s+AND\s+", text.strip(), flags=re.IGNORECASE):
        if match := _BBOX_TERM.fullmatch(term):
            parsed.area = parse_bounds(match["bounds"])
        elif (match := _INTERSECTS_TERM.fullmatch(term)) and (
            area := shapely.from_wkt(match["wkt"], on_invalid="ignore")
        ):
            parsed.area = area
        elif match := _EQUALITY_TERM.fullmatch(term):
            parsed.required_values[match["name"]] = match["value"].replace("''", "'")
        else:
            raise FilterError(f"Could not parse CQL filter list: {term}")
    return parsed
