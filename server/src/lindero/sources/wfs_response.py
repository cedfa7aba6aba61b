"""Parsing of a GeoServer GetFeature response."""

from collections.abc import Callable
from typing import Annotated, Any, Literal, NamedTuple

from pydantic import BaseModel, Field

from lindero.errors import SourceUnavailableError
from lindero.geometry.bounds import PolygonCoordinates
from lindero.geometry.country import COUNTRY_BOUNDS
from lindero.geometry.projection import UTM_19N_EPSG_CODE
from lindero.sources.http import parse_body
from lindero.sources.records import ParcelAttributes, RegistryRecord
from lindero.sources.settings import RegistryLayer
from lindero.sources.values import (
    SourcePosition,
    parse_area,
    parse_date,
    parse_designation,
    parse_text,
)

# Administrators set a feature limit to a round number.
SERVER_LIMIT_MULTIPLE = 50

_PARSER_BY_FIELD: dict[str, Callable[[object], Any]] = {
    "designation": parse_designation,
    "official_area_m2": parse_area,
    "registration_date": parse_date,
    "operation_date": parse_date,
}


class _Polygon(BaseModel):
    type: Literal["Polygon"]
    coordinates: list[list[SourcePosition]]


class _MultiPolygon(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[list[list[SourcePosition]]]


class _NonPolygon(BaseModel):
    type: Literal["Point", "MultiPoint", "LineString", "MultiLineString"]


class _Feature(BaseModel):
    geometry: Annotated[_Polygon | _MultiPolygon | _NonPolygon, Field(discriminator="type")] | None
    properties: dict[str, object]


class _CrsProperties(BaseModel):
    name: str = Field(pattern=rf"\b{UTM_19N_EPSG_CODE}$")


class _Crs(BaseModel):
    properties: _CrsProperties


class _FeatureCollection(BaseModel):
    features: list[_Feature]
    crs: _Crs | None = None
    number_matched: int | str | None = Field(None, alias="numberMatched")
    total_features: int | str | None = Field(None, alias="totalFeatures")


class LayerResponse(NamedTuple):
    records: list[RegistryRecord]
    is_complete: bool
    # Whether a lower limit of the server's own may have cut a response that looks complete.
    may_be_capped: bool = False


def _list_polygons(feature: _Feature) -> list[PolygonCoordinates]:
    match feature.geometry:
        case _Polygon(coordinates=rings):
            polygons = [rings]
        case _MultiPolygon(coordinates=parts):
            polygons = parts
        case _:
            polygons = []
    return [[[(xy[0], xy[1]) for xy in ring] for ring in rings] for rings in polygons]


def _build_record(
    feature: _Feature, layer: RegistryLayer, attribute_by_field: dict[str, str]
) -> RegistryRecord:
    values = {
        field: _PARSER_BY_FIELD.get(field, parse_text)(feature.properties.get(attribute))
        for field, attribute in attribute_by_field.items()
    }
    record = RegistryRecord(
        status=layer.status,
        legal_layer=layer.legal_layer,
        attributes=ParcelAttributes(**values),
        published_polygons=_list_polygons(feature),
    )
    bounds = record.bounds
    if bounds and not bounds.intersects(COUNTRY_BOUNDS):
        raise SourceUnavailableError(f"{layer.name} returned coordinates outside UTM 19N: {bounds}")
    return record


def parse_layer_response(body: bytearray, layer: RegistryLayer, max_count: int) -> LayerResponse:
    """Parse the response to a request for at most `max_count` features."""
    collection = parse_body(_FeatureCollection, body, layer.name)
    attribute_by_field = layer.attributes.model_dump(exclude_none=True)
    records = [_build_record(feature, layer, attribute_by_field) for feature in collection.features]

    # Truncation is silent. A full page reveals it, and so does a total when one is reported.
    reported_totals = (collection.number_matched, collection.total_features)
    totals = [total for total in reported_totals if isinstance(total, int)]
    count = len(records)
    return LayerResponse(
        records,
        is_complete=count < max_count and all(total <= count for total in totals),
        may_be_capped=not totals and count > 0 and count % SERVER_LIMIT_MULTIPLE == 0,
    )
