"""Importing this package registers every table on `Base.metadata`."""

from lindero.models import accounts, auth, entitlements, parcels, quota, rate_limits, support, zones
from lindero.models.base import Base

__all__ = [
    "Base",
    "accounts",
    "auth",
    "entitlements",
    "parcels",
    "quota",
    "rate_limits",
    "support",
    "zones",
]
