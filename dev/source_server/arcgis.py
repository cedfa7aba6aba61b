"""Layer metadata and `query` of ArcGIS REST, with its quirks."""

from typing import Annotated

import shapely
from fastapi import APIRouter, Path, Query, Request, Response
from fastapi.responses import JSONResponse

from dev.source_server.faults import apply_behavior
from dev.source_server.state import SourceState
from dev.source_server.zones import ZONE_TYPES, Zone

MAP_SERVER_PATH = "/arcgis/rest/services/Ambiente/MapServer"
NAME_ATTRIBUTE = "NOMBRE"

_UTM_WKID = 32619
# Lower than the sample layers' sizes, so that every download pages.
_MAX_RECORD_COUNT = 3
# Not the usual OBJECTID: a client has to read the name from the metadata.
_OBJECT_ID_ATTRIBUTE = "FID"
_FIELDS = [
    {"name": NAME_ATTRIBUTE, "type": "esriFieldTypeString", "length": 120},
    {"name": _OBJECT_ID_ATTRIBUTE, "type": "esriFieldTypeOID"},
]

_LayerId = Annotated[int, Path(ge=0, lt=len(ZONE_TYPES))]


def create_arcgis_router(state: SourceState) -> APIRouter:
    router = APIRouter(prefix=MAP_SERVER_PATH)

    async def respond(request: Request, layer_id: int, body: dict[str, object]) -> Response:
        return await apply_behavior(
            state,
            request,
            service="zones",
            layer=ZONE_TYPES[layer_id],
            response=JSONResponse(body),
            error_response=_build_error("Unable to complete operation."),
        )

    @router.get("/{layer_id}")
    async def get_layer_metadata(request: Request, layer_id: _LayerId) -> Response:
        metadata = {
            "id": layer_id,
            "type": "Feature Layer",
            "geometryType": "esriGeometryPolygon",
            "maxRecordCount": _MAX_RECORD_COUNT,
            "fields": _FIELDS,
        }
        return await respond(request, layer_id, metadata)

    @router.get("/{layer_id}/query")
    async def query_layer(
        request: Request,
        layer_id: _LayerId,
        offset: Annotated[int, Query(alias="resultOffset")] = 0,
        record_count: Annotated[int, Query(alias="resultRecordCount")] = _MAX_RECORD_COUNT,
    ) -> Response:
        parameters = request.query_params
        if parameters.get("f") != "json" or parameters.get("outSR") != str(_UTM_WKID):
            return _build_error("Invalid or missing input parameters.")

        zones = [zone for zone in state.zones if zone.zone_type == ZONE_TYPES[layer_id]]
        if parameters.get("returnCountOnly") == "true":
            return await respond(request, layer_id, {"count": len(zones)})

        end = offset + min(record_count, _MAX_RECORD_COUNT)
        page: dict[str, object] = {
            "geometryType": "esriGeometryPolygon",
            "hasZ": True,
            "spatialReference": {"wkid": _UTM_WKID, "latestWkid": _UTM_WKID},
            "fields": _FIELDS,
            "features": [
                _build_feature(zone, object_id)
                for object_id, zone in enumerate(zones[offset:end], start=offset + 1)
            ],
        }
        if end < len(zones):
            page["exceededTransferLimit"] = True
        return await respond(request, layer_id, page)

    return router


def _build_feature(zone: Zone, object_id: int) -> dict[str, object]:
    # One flat list of rings, with z, in whatever winding the geometry has.
    rings = shapely.get_rings(shapely.get_parts(shapely.force_3d(zone.geometry)))
    return {
        "attributes": {_OBJECT_ID_ATTRIBUTE: object_id, NAME_ATTRIBUTE: zone.name},
        "geometry": {"rings": [list(ring.coords) for ring in rings]},
    }


def _build_error(message: str) -> Response:
    return JSONResponse({"error": {"code": 400, "message": message, "details": []}})
