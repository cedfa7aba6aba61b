from typing import Annotated, Self

from pydantic import Field, model_validator

from lindero.geometry.bounds import PolygonCoordinates, RingCoordinates
from lindero.schemas import ApiModel
from lindero.sources.types import ZoneType

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class GeoBounds(ApiModel):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.west >= self.east or self.south >= self.north:
            raise ValueError("west must be less than east, and south less than north")
        return self


class Outline(ApiModel):
    key: str = Field(description="Stable and opaque; not a parcel id.")
    rings: list[RingCoordinates] = Field(description="Closed [lon, lat] rings, exterior first.")


class OutlinesResponse(ApiModel):
    bounds: GeoBounds
    outlines: list[Outline]
    is_complete: bool


class MapZone(ApiModel):
    zone_type: ZoneType
    zone_name: str | None
    polygons: list[PolygonCoordinates] = Field(description="In [lon, lat], clipped near `bounds`.")


class MapZonesResponse(ApiModel):
    bounds: GeoBounds
    zones: list[MapZone]
    checked_zone_types: list[ZoneType]
