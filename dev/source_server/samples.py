"""The fixed parcels around E 402000, N 2042000. docs/development.md lists them."""

import math
from dataclasses import replace
from datetime import UTC, datetime
from random import Random

from shapely import affinity
from shapely.geometry import MultiPolygon, Polygon, box
from shapely.geometry.base import BaseGeometry

from dev.source_server.attributes import create_attributes
from dev.source_server.grid import BLOCK_DEPTH_M, Block, convert_frame_to_utm
from dev.source_server.parcel import RegistryLayer, RegistryParcel, format_registry_date

_REAL_REGISTRY_ATTRIBUTES = (
    "Posicional",
    "Expediente",
    "Area",
    "Operacion",
    "Provincia",
    "Municipio",
    "FechaInsc",
)


def _create_sample(
    frame_geometry: BaseGeometry,
    layer: RegistryLayer = RegistryLayer.APPROVED,
    **overrides: str | float | None,
) -> RegistryParcel:
    geometry = convert_frame_to_utm(frame_geometry)
    attributes = create_attributes(layer, geometry, Random(frame_geometry.wkt))
    location = {"Provincia": "DISTRITO NACIONAL", "Municipio": "SANTO DOMINGO DE GUZMÁN"}
    return RegistryParcel(layer, geometry, attributes | location | overrides)


def _keep_real_attributes(parcel: RegistryParcel) -> RegistryParcel:
    attributes = {name: parcel.attributes[name] for name in _REAL_REGISTRY_ATTRIBUTES}
    return replace(parcel, attributes=attributes)


def _create_riverside_lot(block: Block, vertex_count: int) -> Polygon:
    """Return the block's western part, with a meandering eastern side."""
    fractions = [index / (vertex_count - 3) for index in range(vertex_count - 2)]
    riverside = [
        (
            block.min_u + 70 + 7 * math.sin(9 * fraction) + 2 * math.sin(31 * fraction),
            block.min_v + BLOCK_DEPTH_M * fraction,
        )
        for fraction in fractions
    ]
    return Polygon(
        [(block.min_u, block.min_v), *riverside, (block.min_u, block.min_v + BLOCK_DEPTH_M)]
    )


_EAST_BLOCK = Block(1, 0)
_SOUTHWEST_BLOCK = Block(-1, -1)
_OVERLAPPED_LOT = _EAST_BLOCK.get_regular_lot(2, 1)

SAMPLE_PARCELS: dict[str, RegistryParcel] = {
    "protected": _create_sample(
        Polygon([(29, 32), (58, 32), (62.5, 46), (58, 64), (29, 64)]),
        Posicional="401234567890",
        Parcela="110-REF-7",
        DC="3",
        Operacion="DESLINDE",
        FechaInsc=format_registry_date(datetime(2018, 6, 15, 15, 10, tzinfo=UTC)),
        FechaOper=format_registry_date(datetime(2018, 3, 2, 9, 30, tzinfo=UTC)),
        Expediente="663201804417",
    ),
    "buffer": _create_sample(Block(0, 2).get_regular_lot(1, 1)),
    "flood": _create_sample(Block(0, -1).get_regular_lot(1, 0)),
    "all_zones": _create_sample(Block(0, 2).get_regular_lot(2, 0)),
    "no_zones": _create_sample(Block(0, 0).get_regular_lot(1, 0)),
    "law_1542": _create_sample(_EAST_BLOCK.get_regular_lot(0, 1), RegistryLayer.HISTORICAL),
    "annulled": _create_sample(_EAST_BLOCK.get_regular_lot(1, 1), RegistryLayer.ANNULLED),
    "overlapping": _create_sample(_OVERLAPPED_LOT),
    "overlapping_larger": _create_sample(
        affinity.translate(_OVERLAPPED_LOT, 10).union(_EAST_BLOCK.get_regular_lot(3, 1)).envelope,
        RegistryLayer.APPROVED_BEFORE_2017,
    ),
    "area_mismatch": _create_sample(_EAST_BLOCK.get_regular_lot(0, 0), Area=1200),
    "zero_area": _create_sample(_EAST_BLOCK.get_regular_lot(1, 0), Area=0),
    "real_attributes": _keep_real_attributes(_create_sample(_EAST_BLOCK.get_regular_lot(2, 0))),
    "markup": _create_sample(
        _EAST_BLOCK.get_regular_lot(3, 0),
        Municipio="PEÑA & <B>HIGÜEY</B>",
        Lugar="PEÑA & <B>HIGÜEY</B>",
        Referencias='A 200 M DEL CRUCE "LA OTRA BANDA", ENTRANDO POR EL CAMINO VECINAL QUE VA AL '
        "BATEY, FRENTE A LA ANTIGUA PROPIEDAD DE LOS SUCESORES DE PEÑA & <B>HIGÜEY</B>",
    ),
    "hole": _create_sample(box(-128, 0, -70, 64).difference(box(-104, 22, -84, 42))),
    "multipolygon": _create_sample(
        MultiPolygon([_SOUTHWEST_BLOCK.get_regular_lot(column, 1) for column in (0, 2)])
    ),
    "many_vertices": _create_sample(_create_riverside_lot(Block(-1, 1), vertex_count=500)),
}
