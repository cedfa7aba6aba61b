from datetime import datetime

from pydantic import Field

from lindero.schemas import ApiModel
from lindero.sources.types import ZoneType


class ZoneTypeTotal(ApiModel):
    zone_type: ZoneType
    affected_m2: float
    affected_pct: float = Field(description="Of the computed parcel area, rounded to 0.1.")


class ZoneOverlap(ZoneTypeTotal):
    zone_name: str | None


class Risk(ApiModel):
    overlaps: list[ZoneOverlap]
    totals: list[ZoneTypeTotal] = Field(description="The union of each type that overlaps.")
    checked_zone_types: list[ZoneType] = Field(
        description="The types with every layer loaded. Another type can have unlisted overlaps."
    )
    zone_data_updated_at: datetime = Field(description="Of the oldest loaded layer.")
    computed_at: datetime
