from enum import StrEnum

from lindero.schemas import ApiModel


class EventType(StrEnum):
    READY = "ready"
    QUOTA_CHANGED = "quota_changed"
    ENTITLEMENT_CHANGED = "entitlement_changed"
    ZONES_CHANGED = "zones_changed"


class ServerEvent(ApiModel):
    type: EventType


class AuthenticationMessage(ApiModel):
    token: str
