"""The categories that source layers are configured with and the API reports."""

from enum import StrEnum


class ParcelStatus(StrEnum):
    """Members are declared in the order in which matching parcels are listed."""

    APPROVED = "approved"
    HISTORICAL = "historical"
    ANNULLED = "annulled"


class LegalLayer(StrEnum):
    LAW_108_05 = "law_108_05"
    LAW_1542 = "law_1542"


class ZoneType(StrEnum):
    PROTECTED = "protected"
    BUFFER = "buffer"
    FLOOD = "flood"
