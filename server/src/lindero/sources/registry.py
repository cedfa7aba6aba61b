"""Client of the Registry's GeoServer WFS. A search is one request per layer, in parallel."""

import asyncio
from collections.abc import Awaitable, Iterable

import httpx

from lindero.clock import get_now
from lindero.concurrency import gather_or_cancel
from lindero.geometry.bounds import Bounds
from lindero.geometry.projection import UTM_19N_EPSG_CODE
from lindero.sources.http import ResponseTooLargeError, fetch_body
from lindero.sources.record_set import RecordSet
from lindero.sources.settings import RegistryLayer, SourceSettings
from lindero.sources.types import ParcelStatus
from lindero.sources.wfs_response import LayerResponse, parse_layer_response

# An annulled record can be drawn elsewhere than the approved record that it annuls.
ANNULMENT_MARGIN_M = 200


def _build_bounds_filter(layer: RegistryLayer, bounds: Bounds) -> str:
    ordinates = ",".join(f"{ordinate:.3f}" for ordinate in bounds)
    return f"BBOX({layer.geometry_attribute},{ordinates})"


def _build_designation_filter(layer: RegistryLayer, designation: str, bounds: Bounds | None) -> str:
    literal = designation.replace("'", "''")
    condition = f"{layer.attributes.designation} = '{literal}'"
    # An annulled layer is small enough to scan, so no annulment is missed for lying elsewhere.
    if bounds is None or layer.status is ParcelStatus.ANNULLED:
        return condition
    return f"{_build_bounds_filter(layer, bounds)} AND {condition}"


class RegistryClient:
    """Any failed layer fails the search, because a partial answer could hide an annulment."""

    def __init__(self, http_client: httpx.AsyncClient, settings: SourceSettings) -> None:
        self._http_client = http_client
        self._settings = settings
        self._url = httpx.URL(str(settings.registry_wfs_url))

    async def search_area(self, bounds: Bounds) -> RecordSet:
        layers = self._settings.registry_layers
        return await self._search(self._fetch_area(layer, bounds) for layer in layers)

    async def search_designation(self, designation: str, bounds: Bounds | None) -> RecordSet:
        """Without `bounds` the Registry scans every row, which takes about 11 s."""
        return await self._search(
            self._fetch_layer(layer, _build_designation_filter(layer, designation, bounds))
            for layer in self._settings.registry_layers
            if layer.attributes.designation
        )

    async def _search(self, requests: Iterable[Awaitable[LayerResponse]]) -> RecordSet:
        fetched_at = get_now()
        responses = await gather_or_cancel(requests)
        return await asyncio.to_thread(
            RecordSet.from_records,
            [record for response in responses for record in response.records],
            fetched_at,
            is_complete=all(r.is_complete and not r.may_be_capped for r in responses),
        )

    async def _fetch_area(self, layer: RegistryLayer, bounds: Bounds) -> LayerResponse:
        if layer.status is ParcelStatus.ANNULLED:
            bounds = bounds.expand(ANNULMENT_MARGIN_M)
        response = await self._fetch_layer(layer, _build_bounds_filter(layer, bounds))
        if not (response.is_complete and response.may_be_capped):
            return response

        # Nothing was cut if each half holds fewer records than the whole, and none that is new.
        # The halves run in series to keep a search at one open request per layer.
        documents = {record.model_dump_json() for record in response.records}
        for half_bounds in bounds.bisect():
            half = await self._fetch_layer(layer, _build_bounds_filter(layer, half_bounds))
            has_new_record = any(r.model_dump_json() not in documents for r in half.records)
            if has_new_record or not half.is_complete or len(half.records) >= len(response.records):
                return response
        return response._replace(may_be_capped=False)

    async def _fetch_layer(self, layer: RegistryLayer, cql_filter: str) -> LayerResponse:
        max_count = self._settings.registry_max_feature_count
        try:
            body = await fetch_body(
                self._http_client,
                self._url,
                {
                    "service": "WFS",
                    "version": "2.0.0",
                    "request": "GetFeature",
                    "typeNames": layer.name,
                    "outputFormat": "application/json",
                    "srsName": f"urn:ogc:def:crs:EPSG::{UTM_19N_EPSG_CODE}",
                    "count": max_count,
                    "CQL_FILTER": cql_filter,
                },
                source_name=layer.name,
                timeout_seconds=self._settings.registry_timeout_seconds,
                max_bytes=self._settings.registry_max_response_bytes,
            )
        except ResponseTooLargeError:
            # Like truncation, this can be the size of the area, and a narrower search may succeed.
            return LayerResponse(records=[], is_complete=False)
        return await asyncio.to_thread(parse_layer_response, body, layer, max_count)
