from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.errors import InvalidRequestError
from lindero.parcels.registry import Registry
from lindero.settings import Settings


@dataclass(frozen=True)
class ParcelContext:
    """What the parcel and map services need to serve one request."""

    user: AuthenticatedUser
    database: Database
    registry: Registry
    settings: Settings
    is_disconnected: Callable[[], Awaitable[bool]]

    async def check_connection(self) -> None:
        """End the request if the client has cancelled it."""
        if await self.is_disconnected():
            raise InvalidRequestError("client disconnected before the response")
