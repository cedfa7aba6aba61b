from dataclasses import dataclass

from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.parcels.registry import Registry
from lindero.settings import Settings


@dataclass(frozen=True)
class ParcelContext:
    """What the parcel and map services need to serve one request."""

    user: AuthenticatedUser
    database: Database
    registry: Registry
    settings: Settings
