"""GetFeature of WFS 2.0.0, with GeoServer's quirks."""

import asyncio
import uuid
from collections.abc import Iterator
from itertools import chain, islice
from xml.sax.saxutils import escape

import shapely
from fastapi import APIRouter, Request, Response
from fastapi.responses import JSONResponse
from shapely.geometry import mapping

from dev.source_server.cql import Filter, FilterError, parse_bounds, parse_cql
from dev.source_server.faults import apply_behavior
from dev.source_server.parcel import RegistryLayer, RegistryParcel
from dev.source_server.registry import iterate_designation_candidates, iterate_parcels_near
from dev.source_server.state import SourceState

WFS_PATH = "/geoserver/ows"

_UTM_CRS_NAME = "urn:ogc:def:crs:EPSG::32619"
_COORDINATE_DECIMALS = 4
_PUBLISHED_SPATIAL_LATENCY_SECONDS = 0.2
_PUBLISHED_TABLE_SCAN_LATENCY_SECONDS = {
    RegistryLayer.APPROVED: 11.1,
    RegistryLayer.APPROVED_BEFORE_2017: 4.6,
    RegistryLayer.ANNULLED: 0.2,
}


def create_wfs_router(state: SourceState) -> APIRouter:
    router = APIRouter()

    @router.get(WFS_PATH)
    async def get_features(request: Request) -> Response:
        # Parameter names are case-insensitive in WFS.
        parameters = {name.lower(): value for name, value in request.query_params.items()}
        type_names = parameters.get("typenames", "")
        if "," in type_names:
            return _build_exception_report("Join query must specify a filter", status_code=500)
        if type_names not in set(RegistryLayer):
            return _build_exception_report(f"Feature type {type_names} unknown", status_code=400)

        layer = RegistryLayer(type_names)
        try:
            feature_filter = _parse_filter(layer, parameters)
        except FilterError as error:
            return _build_exception_report(str(error))

        if state.behavior.has_published_latency:
            await asyncio.sleep(_get_published_latency_seconds(layer, feature_filter))
        max_count = state.behavior.max_feature_count
        count = min(int(parameters.get("count", max_count)), max_count)
        parcels = list(islice(_iterate_matches(state, layer, feature_filter), count))
        return await apply_behavior(
            state,
            request,
            service="registry",
            layer=layer,
            response=_build_feature_collection(parcels),
            error_response=_build_exception_report("Unable to obtain connection"),
        )

    return router


def _parse_filter(layer: RegistryLayer, parameters: dict[str, str]) -> Filter:
    if "bbox" in parameters and "cql_filter" in parameters:
        raise FilterError("bbox and cql_filter both specified but are mutually exclusive")
    if "startindex" in parameters and "sortby" not in parameters:
        raise FilterError("Cannot do natural order without a primary key")
    if "bbox" in parameters:
        return Filter(area=parse_bounds(parameters["bbox"]))

    feature_filter = parse_cql(parameters.get("cql_filter", ""))
    has_designation = "Posicional" in feature_filter.required_values
    if has_designation and layer is RegistryLayer.HISTORICAL:
        raise FilterError(f"Illegal property name: Posicional for feature type {layer}")
    if not has_designation and feature_filter.area is None:
        raise FilterError("The stand-in needs a spatial or Posicional filter")
    return feature_filter


def _get_published_latency_seconds(layer: RegistryLayer, feature_filter: Filter) -> float:
    if feature_filter.area is None:
        return _PUBLISHED_TABLE_SCAN_LATENCY_SECONDS[layer]
    return _PUBLISHED_SPATIAL_LATENCY_SECONDS


def _iterate_matches(
    state: SourceState, layer: RegistryLayer, feature_filter: Filter
) -> Iterator[RegistryParcel]:
    designation = feature_filter.required_values.get("Posicional")
    candidates = (
        iterate_parcels_near(feature_filter.area)
        if designation is None
        else iterate_designation_candidates(designation)
    )
    for candidate in chain(state.extra_parcels, candidates):
        change = state.parcel_changes.get(str(candidate.attributes.get("Posicional")))
        parcel = change.apply_to(candidate) if change else candidate
        if parcel and parcel.layer is layer and feature_filter.matches(parcel):
            yield parcel


def _build_feature_collection(parcels: list[RegistryParcel]) -> Response:
    # A layer without a primary key has unstable feature ids and no feature count.
    id_prefix = uuid.uuid4().hex[:8]
    features = [
        {
            "type": "Feature",
            "id": f"{parcel.layer.split(':')[1]}.fid-{id_prefix}_{index}",
            "geometry": mapping(
                shapely.transform(parcel.geometry, lambda xy: xy.round(_COORDINATE_DECIMALS))
            ),
            "geometry_name": "the_geom",
            "properties": parcel.attributes,
        }
        for index, parcel in enumerate(parcels)
    ]
    return JSONResponse(
        {
            "type": "FeatureCollection",
            "features": features,
            "totalFeatures": "unknown",
            "numberReturned": len(features),
            "crs": {"type": "name", "properties": {"name": _UTM_CRS_NAME}} if features else None,
        }
    )


def _build_exception_report(message: str, status_code: int = 200) -> Response:
    return Response(
        '<?xml version="1.0" encoding="UTF-8"?>'
        '<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/1.1" version="2.0.0">'
        '<ows:Exception exceptionCode="NoApplicableCode" locator="GetFeature">'
        f"<ows:ExceptionText>{escape(message)}</ows:ExceptionText>"
        "</ows:Exception></ows:ExceptionReport>",
        status_code=status_code,
        media_type="application/xml",
    )
