"""A row of a Registry layer, and the location code in its designation."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum

from shapely.geometry import Point
from shapely.geometry.base import BaseGeometry

Attributes = dict[str, str | float | None]


class RegistryLayer(StrEnum):
    APPROVED = "Aprobados:Aprobados"
    APPROVED_BEFORE_2017 = "ResultantesSicyp:AprobadosAnterior2017"
    ANNULLED = "Anulados:Anulados"
    # The real name of the Law 1542 layer is unknown.
    HISTORICAL = "Historicos:Parcelas"


@dataclass(frozen=True)
class RegistryParcel:
    layer: RegistryLayer
    geometry: BaseGeometry
    """UTM 19N."""
    attributes: Attributes


def encode_designation(utm_point: Point) -> str:
    """Interleave the easting's six digits with the northing's last six."""
    easting = f"{int(utm_point.x):06d}"
    northing = f"{int(utm_point.y) % 1_000_000:06d}"
    return "".join(first + second for first, second in zip(easting, northing, strict=True))


def decode_designation(designation: str) -> Point:
    northing = int(designation[1::2])
    millions = 1_000_000 if northing >= 900_000 else 2_000_000
    return Point(int(designation[0::2]), millions + northing)


def format_registry_date(moment: datetime) -> str:
    """Return the Registry's day-first text, whose "p. m." holds a no-break space."""
    meridiem = "a.\u00a0m." if moment.hour < 12 else "p.\u00a0m."
    return f"{moment:%d/%m/%Y} {moment.hour % 12 or 12}:{moment:%M:%S} {meridiem}"
