"""Importing this package registers every table on `Base.metadata`."""

from lindero.models import accounts, auth, entitlements, rate_limits, support
from lindero.models.base import Base

__all__ = ["Base", "accounts", "auth", "entitlements", "rate_limits", "support"]
