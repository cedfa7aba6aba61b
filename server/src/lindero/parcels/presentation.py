"""Building the API's parcel, with its numbered vertices, sides and risk, from a match."""

import asyncio
from collections.abc import Sequence

from lindero.database import Database
from lindero.geometry.bounds import PolygonCoordinates, RingCoordinates
from lindero.geometry.projection import convert_to_wgs84
from lindero.geometry.survey import measure_sides, order_vertices
from lindero.parcels.directorates import derive_directorate
from lindero.parcels.matches import Match
from lindero.parcels.schemas import (
    LatLon,
    MultiPolygonGeometry,
    Parcel,
    ParcelMatch,
    PolygonGeometry,
    Ring,
    Side,
    Vertex,
)
from lindero.sources.settings import SourceSettings
from lindero.zones.risk import assess_risk

# Both are about 0.1 mm.
DEGREE_DECIMAL_COUNT = 9
METER_DECIMAL_COUNT = 4
BEARING_DECIMAL_COUNT = 6

# Up to this size, building a parcel is quicker than a thread switch.
MAX_INLINE_VERTEX_COUNT = 100


def _build_vertices(
    utm_ring: RingCoordinates, wgs84_ring: RingCoordinates, first_number: int
) -> list[Vertex]:
    return [
        Vertex(
            number=number,
            easting=easting,
            northing=northing,
            lat=round(lat, DEGREE_DECIMAL_COUNT),
            lon=round(lon, DEGREE_DECIMAL_COUNT),
        )
        for number, ((easting, northing), (lon, lat)) in enumerate(
            zip(utm_ring, wgs84_ring, strict=True), start=first_number
        )
    ]


def _build_sides(
    utm_ring: RingCoordinates, wgs84_ring: RingCoordinates, first_number: int
) -> list[Side]:
    return [
        Side(
            from_=first_number + index,
            to=first_number + (index + 1) % len(utm_ring),
            length_m=round(side.geodesic_length_m, METER_DECIMAL_COUNT),
            grid_length_m=round(side.grid_length_m, METER_DECIMAL_COUNT),
            bearing_deg=round(side.grid_azimuth_deg, BEARING_DECIMAL_COUNT) % 360,
        )
        for index, side in enumerate(measure_sides(utm_ring, wgs84_ring))
    ]


def _build_geojson(rings: Sequence[Ring]) -> PolygonGeometry | MultiPolygonGeometry:
    parts: list[PolygonCoordinates] = []
    for ring in rings:
        clockwise_ring = [(vertex.lon, vertex.lat) for vertex in (*ring.vertices, ring.vertices[0])]
        # RFC 7946 winds exteriors counterclockwise and holes clockwise.
        if ring.is_hole:
            parts[-1].append(clockwise_ring)
        else:
            parts.append([clockwise_ring[::-1]])
    if len(parts) == 1:
        return PolygonGeometry(coordinates=parts[0])
    return MultiPolygonGeometry(coordinates=parts)


def build_parcel(match: Match) -> Parcel:
    rings: list[Ring] = []
    sides: list[Side] = []
    for part_index, utm_rings in enumerate(order_vertices(match.record.polygons)):
        for ring_index, utm_ring in enumerate(utm_rings):
            wgs84_ring, first_number = convert_to_wgs84(utm_ring), len(sides) + 1
            vertices = _build_vertices(utm_ring, wgs84_ring, first_number)
            rings.append(Ring(part_index=part_index, is_hole=ring_index > 0, vertices=vertices))
            sides += _build_sides(utm_ring, wgs84_ring, first_number)

    [(lon, lat)] = convert_to_wgs84(match.shape.point_on_surface().coords)
    attributes = match.record.attributes
    directorate = attributes.directorate or derive_directorate(attributes.province)
    return Parcel(
        **attributes.model_dump(exclude={"directorate"}),
        id=match.id,
        status=match.status,
        legal_layer=match.record.legal_layer,
        directorate=directorate,
        is_directorate_derived=directorate != attributes.directorate,
        computed_area_m2=round(match.shape.area, METER_DECIMAL_COUNT),
        polygon=_build_geojson(rings),
        rings=rings,
        sides=sides,
        interior_point=LatLon(lat=lat, lon=lon),
        fetched_at=match.fetched_at,
    )


async def present_match(database: Database, settings: SourceSettings, match: Match) -> ParcelMatch:
    vertex_count = sum(len(ring) for rings in match.record.polygons for ring in rings)
    if vertex_count <= MAX_INLINE_VERTEX_COUNT:
        parcel = build_parcel(match)
    else:
        parcel = await asyncio.to_thread(build_parcel, match)
    return ParcelMatch(parcel=parcel, risk=await assess_risk(database, settings, match.shape))
