"""Applies the configured latency and faults to a response."""

import asyncio
from collections.abc import AsyncIterator

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, StreamingResponse

from dev.source_server.state import Layer, Service, SourceState

_POLL_INTERVAL_SECONDS = 0.05
_OVERSIZED_BODY_MIB = 512


async def apply_behavior(
    state: SourceState,
    request: Request,
    *,
    service: Service,
    layer: Layer,
    response: Response,
    error_response: Response,
) -> Response:
    """Count the request, wait, and return `response` or what the layer's fault makes of it."""
    state.request_counts.update([service, layer])
    await asyncio.sleep(state.behavior.latency_seconds)
    # Clearing the fault releases the request, so a test can hold a loading state on screen.
    while state.get_fault(service, layer) == "timeout":
        if await request.is_disconnected():
            break
        await asyncio.sleep(_POLL_INTERVAL_SECONDS)

    match state.get_fault(service, layer):
        case "error_body":
            return error_response
        case "http_error":
            return HTMLResponse("<h1>503 Service Unavailable</h1>", status_code=503)
        case "truncated":
            return Response(response.body[: len(response.body) // 2], media_type="application/json")
        case "malformed":
            return Response('{"features":[{"geometry":7}]}', media_type="application/json")
        case "oversized":
            return StreamingResponse(_stream_padded_body(response), media_type="application/json")
        case _:
            return response


async def _stream_padded_body(response: Response) -> AsyncIterator[bytes]:
    """Pad with whitespace, so that size is the body's only defect."""
    padding = b" " * 2**20
    for _ in range(_OVERSIZED_BODY_MIB):
        yield padding
        await asyncio.sleep(0)
    yield bytes(response.body)
