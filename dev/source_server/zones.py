"""Fictional environmental zones: small ones over the fixed parcels, and large ones elsewhere."""

import math
from dataclasses import dataclass
from typing import Literal

from shapely.geometry import LineString, Polygon, box
from shapely.geometry.base import BaseGeometry

from dev.source_server.grid import convert_frame_to_utm

ZoneType = Literal["protected", "buffer", "flood"]

ZONE_TYPES: tuple[ZoneType, ...] = ("protected", "buffer", "flood")
"""A type's index is its ArcGIS layer id."""

_PARK_BUFFER_WIDTH_M = 300
_RIVER_HALF_WIDTH_M = 90


@dataclass(frozen=True)
class Zone:
    zone_type: ZoneType
    name: str | None
    geometry: BaseGeometry
    """UTM 19N."""


def _create_park(name: str, easting: float, northing: float, radius_m: float) -> list[Zone]:
    angles = [math.tau * index / 240 for index in range(240)]
    radii = [
        radius_m * (1 + 0.2 * math.sin(3 * a + easting) + 0.06 * math.sin(8 * a)) for a in angles
    ]
    park = Polygon(
        (easting + 1.4 * radius * math.cos(angle), northing + radius * math.sin(angle))
        for angle, radius in zip(angles, radii, strict=True)
    )
    ring = park.buffer(_PARK_BUFFER_WIDTH_M, join_style="mitre").difference(park)
    return [Zone("protected", name, park), Zone("buffer", f"Entorno del {name}", ring)]


def _create_flood_plain(name: str, easting: float, northing: float, length_m: int) -> Zone:
    river = LineString(
        (easting + 400 * math.sin(distance_m / 700), northing + distance_m)
        for distance_m in range(0, length_m, 100)
    )
    return Zone("flood", name, river.buffer(_RIVER_HALF_WIDTH_M))


def _create_local_zone(zone_type: ZoneType, name: str | None, frame_polygon: Polygon) -> Zone:
    return Zone(zone_type, name, convert_frame_to_utm(frame_polygon))


# The edge from the second vertex to the third cuts exactly 250 m2 off parcel 401234567890.
_RESERVE = Polygon(
    [(-8, 52), (29, 64 - 268 / 31), (60, 56), (96, 72), (122, 104), (120, 170), (-6, 170)]
)
_STREAM = Polygon(
    [
        (-8, -66),
        (29, -63.2),
        (58, -63.2),
        (140, -80),
        (260, -70),
        (250, -120),
        (60, -112),
        (-8, -98),
    ]
)

SAMPLE_ZONES: tuple[Zone, ...] = (
    _create_local_zone("protected", "Reserva de muestra", _RESERVE),
    _create_local_zone("buffer", "Entorno de la Reserva de muestra", box(-6, 170, 120, 200)),
    _create_local_zone("flood", "Cañada de muestra", _STREAM),
    _create_local_zone("flood", None, Polygon([(70, 140), (122, 140), (122, 180), (76, 176)])),
    *_create_park("Parque de muestra Cordillera", 290_000, 2_110_000, 16_000),
    *_create_park("Parque de muestra Bahía", 430_000, 2_098_000, 7_000),
    *_create_park("Parque de muestra Sierra", 235_000, 2_012_000, 9_000),
    *_create_park("Parque de muestra Oriental", 530_000, 2_045_000, 4_000),
    *_create_park("Parque de muestra Mirador", 398_500, 2_047_500, 700),
    _create_flood_plain("Río de muestra Sur", 406_500, 2_044_000, 14_000),
    _create_flood_plain("Río de muestra Cibao", 319_000, 2_143_000, 16_000),
)
