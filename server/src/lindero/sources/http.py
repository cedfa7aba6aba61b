"""HTTP access to a government source, with every failure mapped to a source error."""

import asyncio
from collections.abc import Mapping
from importlib.metadata import version
from typing import TypeVar

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from lindero.errors import SourceTimeoutError, SourceUnavailableError

ModelT = TypeVar("ModelT", bound=BaseModel)

# Below the 5 s after which common servers close an idle connection, which would fail its reuse.
KEEPALIVE_SECONDS = 4
# Enough for the text of a GeoServer exception, or an ArcGIS error or spatial reference.
LOGGED_BODY_BYTE_COUNT = 800

logger = structlog.get_logger()


class ResponseTooLargeError(SourceUnavailableError):
    """The response body exceeds `max_bytes`."""


def create_http_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(
        headers={"User-Agent": f"Lindero/{version('lindero')} (parcel lookup app)"},
        # httpx times each read separately, so `fetch_body` sets one deadline instead.
        timeout=None,
        limits=httpx.Limits(max_connections=None, keepalive_expiry=KEEPALIVE_SECONDS),
    )


async def fetch_body(
    client: httpx.AsyncClient,
    url: httpx.URL,
    parameters: Mapping[str, str | int],
    *,
    source_name: str,
    timeout_seconds: float,
    max_bytes: int,
) -> bytearray:
    body = bytearray()
    try:
        async with (
            asyncio.timeout(timeout_seconds),
            client.stream("GET", url.copy_merge_params(parameters)) as response,
        ):
            if response.status_code != httpx.codes.OK:
                raise SourceUnavailableError(
                    f"{source_name} returned status_code={response.status_code}"
                )
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > max_bytes:
                    raise ResponseTooLargeError(f"{source_name} exceeded max_bytes={max_bytes}")
    except (TimeoutError, httpx.TimeoutException) as error:
        raise SourceTimeoutError(
            f"{source_name} exceeded timeout_seconds={timeout_seconds:g}"
        ) from error
    except httpx.HTTPError as error:
        raise SourceUnavailableError(
            f"{source_name} request failed with {type(error).__name__}"
        ) from error
    return body


def parse_body(model: type[ModelT], body: bytearray, source_name: str) -> ModelT:
    """Parse a JSON body. Both sources send errors with HTTP 200, and those fail here."""
    try:
        return model.model_validate_json(body)
    except ValidationError as error:
        logger.warning(
            "source_response_rejected",
            source_name=source_name,
            body_start=body[:LOGGED_BODY_BYTE_COUNT].decode(errors="replace"),
        )
        first_error = error.errors(include_input=False)[0]
        location = ".".join(map(str, first_error["loc"])) or "body"
        raise SourceUnavailableError(
            f"{source_name} returned an error or a malformed response: "
            f"{location}: {first_error['msg']}"
        ) from error
