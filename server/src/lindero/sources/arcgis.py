"""Client that downloads a whole polygon layer from an ArcGIS REST service."""

import asyncio
from collections.abc import Mapping
from itertools import count
from typing import Literal

import httpx
from pydantic import BaseModel, ConfigDict, PositiveInt
from pydantic.alias_generators import to_camel
from shapely.geometry.base import BaseGeometry

from lindero.errors import SourceUnavailableError
from lindero.geometry.country import COUNTRY_BOUNDS
from lindero.geometry.projection import UTM_19N_EPSG_CODE
from lindero.geometry.ring_nesting import assemble_rings
from lindero.geometry.shapes import get_bounds
from lindero.sources.http import ModelT, fetch_body, parse_body
from lindero.sources.records import ZoneRecord
from lindero.sources.settings import SourceSettings, ZoneLayer
from lindero.sources.values import SourcePosition, parse_text

MAX_PAGE_SIZE = 200
MAX_PAGE_COUNT = 5000


class _EsriModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class _Field(_EsriModel):
    name: str
    type: str


class _LayerMetadata(_EsriModel):
    geometry_type: Literal["esriGeometryPolygon"] = "esriGeometryPolygon"
    max_record_count: PositiveInt = MAX_PAGE_SIZE
    fields: list[_Field]


class _SpatialReference(_EsriModel):
    wkid: int | None = None
    latest_wkid: int | None = None


class _Geometry(_EsriModel):
    rings: list[list[SourcePosition]]


class _Feature(_EsriModel):
    attributes: dict[str, str | int | float | None]
    geometry: _Geometry | None = None


class _Page(_EsriModel):
    features: list[_Feature]
    spatial_reference: _SpatialReference = _SpatialReference()
    exceeded_transfer_limit: bool = False


def _build_shape(feature: _Feature) -> BaseGeometry:
    rings = feature.geometry.rings if feature.geometry else []
    return assemble_rings([[(xy[0], xy[1]) for xy in ring] for ring in rings])


def _build_records(page: _Page, name_field: str | None) -> list[ZoneRecord]:
    return [
        ZoneRecord(
            name=parse_text(feature.attributes.get(name_field)) if name_field else None,
            shape=_build_shape(feature),
        )
        for feature in page.features
    ]


class ZoneLayerClient:
    def __init__(
        self, http_client: httpx.AsyncClient, settings: SourceSettings, layer: ZoneLayer
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._layer = layer
        self._source_name = f"{layer.zone_type} zone layer"

    async def download_zones(self) -> list[ZoneRecord]:
        """Return every zone of the layer. A partial or empty layer raises a source error."""
        metadata = await self._fetch(_LayerMetadata, "", {"f": "json"})
        id_field, name_field = self._find_id_field(metadata), self._find_name_field(metadata)
        records: list[ZoneRecord] = []
        object_ids: set[object] = set()
        for page_number in count(1):
            page = await self._fetch_page(metadata, id_field, name_field, offset=len(object_ids))
            page_ids = {feature.attributes.get(id_field) for feature in page.features}
            # A server without paging support ignores the offset and repeats its first page.
            if len(page_ids - object_ids) < len(page.features):
                raise self._build_error(f"repeated a {id_field} value on page {page_number}")
            object_ids |= page_ids
            records += await asyncio.to_thread(_build_records, page, name_field)
            if not page.exceeded_transfer_limit:
                break
            if not page.features or page_number == MAX_PAGE_COUNT:
                raise self._build_error(f"still reports more features after page {page_number}")

        if not any(get_bounds(record.shape).intersects(COUNTRY_BOUNDS) for record in records):
            raise self._build_error("has no polygon in the Dominican Republic")
        return records

    def _find_id_field(self, metadata: _LayerMetadata) -> str:
        for field in metadata.fields:
            if field.type == "esriFieldTypeOID":
                return field.name
        raise self._build_error("has no field of type esriFieldTypeOID")

    def _find_name_field(self, metadata: _LayerMetadata) -> str | None:
        name_attribute = self._layer.name_attribute
        if name_attribute is None:
            return None
        for field in metadata.fields:
            if field.name.casefold() == name_attribute.casefold():
                return field.name
        raise self._build_error(f"has no field name_attribute={name_attribute!r}")

    async def _fetch_page(
        self, metadata: _LayerMetadata, id_field: str, name_field: str | None, offset: int
    ) -> _Page:
        parameters: dict[str, str | int] = {
            "f": "json",
            "where": "1=1",
            "outFields": f"{id_field},{name_field}" if name_field else id_field,
            "returnGeometry": "true",
            "outSR": UTM_19N_EPSG_CODE,
            "orderByFields": id_field,
            "resultOffset": offset,
            "resultRecordCount": min(metadata.max_record_count, MAX_PAGE_SIZE),
        }
        page = await self._fetch(_Page, "/query", parameters)
        reference = page.spatial_reference
        if page.features and UTM_19N_EPSG_CODE not in (reference.wkid, reference.latest_wkid):
            raise self._build_error(f"returned wkid={reference.wkid} for outSR={UTM_19N_EPSG_CODE}")
        return page

    async def _fetch(
        self, model: type[ModelT], path: str, parameters: Mapping[str, str | int]
    ) -> ModelT:
        layer_url = httpx.URL(str(self._layer.url))
        body = await fetch_body(
            self._http_client,
            layer_url.copy_with(path=layer_url.path.rstrip("/") + path),
            parameters,
            source_name=self._source_name,
            timeout_seconds=self._settings.zone_timeout_seconds,
            max_bytes=self._settings.zone_max_response_bytes,
        )
        return await asyncio.to_thread(parse_body, model, body, self._source_name)

    def _build_error(self, problem: str) -> SourceUnavailableError:
        return SourceUnavailableError(f"{self._source_name} {problem}")
