from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from lindero.geometry.bounds import PolygonCoordinates
from lindero.quota.schemas import Quota
from lindero.schemas import ApiModel, StorableText
from lindero.sources.types import LegalLayer, ParcelStatus, ZoneType
from lindero.zones.schemas import Risk

# Room for a shared map link with its accompanying text.
MAX_INPUT_LENGTH = 8000

LookupInput = Annotated[StorableText, Field(max_length=MAX_INPUT_LENGTH)]


class PointLookupRequest(ApiModel):
    method: Literal["tap", "coords", "link", "utm"]
    input: LookupInput
    lat: float = Field(ge=-90, le=90, strict=True)
    lon: float = Field(ge=-180, le=180, strict=True)


class DesignationLookupRequest(ApiModel):
    method: Literal["designation"]
    input: LookupInput
    designation: Annotated[str, Field(pattern=r"^[0-9]{12}$")]


LookupRequest = PointLookupRequest | DesignationLookupRequest


class LatLon(ApiModel):
    lat: float
    lon: float


class Vertex(LatLon):
    number: int
    easting: float
    northing: float


class Ring(ApiModel):
    part_index: int
    is_hole: bool
    vertices: list[Vertex] = Field(description="Clockwise from the northernmost; not closed.")


class Side(ApiModel):
    from_: int = Field(alias="from")
    to: int
    length_m: float = Field(description="Geodesic.")
    grid_length_m: float
    bearing_deg: float = Field(description="UTM grid azimuth, from 0 up to but excluding 360.")


class PolygonGeometry(ApiModel):
    type: Literal["Polygon"] = "Polygon"
    coordinates: PolygonCoordinates


class MultiPolygonGeometry(ApiModel):
    type: Literal["MultiPolygon"] = "MultiPolygon"
    coordinates: list[PolygonCoordinates]


class Parcel(ApiModel):
    id: str
    status: ParcelStatus
    designation: str | None
    parcel_number: str | None
    district_code: str | None
    case_number: str | None
    operation_type: str | None
    official_area_m2: float | None
    computed_area_m2: float = Field(description="Planar, in UTM 19N.")
    polygon: PolygonGeometry | MultiPolygonGeometry = Field(description="GeoJSON, in WGS84.")
    rings: list[Ring] = Field(description="Each part's exterior precedes its holes.")
    sides: list[Side]
    interior_point: LatLon
    province: str | None
    municipality: str | None
    section: str | None
    locality: str | None
    references: str | None
    registration_date: date | None
    operation_date: date | None
    legal_layer: LegalLayer
    directorate: str | None
    is_directorate_derived: bool = Field(description="Inferred from the province, not published.")
    title_registry_office: str | None
    fetched_at: datetime = Field(description="The time of the Registry request.")


class ParcelMatch(ApiModel):
    parcel: Parcel
    risk: Risk | None


class LookupResponse(ApiModel):
    status: Literal["found", "not_found", "outside"]
    parcel: Parcel | None = None
    risk: Risk | None = None
    other_matches: list[ParcelMatch] = Field(default_factory=list)
    quota: Quota


class RefreshResponse(ApiModel):
    status: Literal["found", "gone"]
    parcel: Parcel | None = None
    risk: Risk | None = None
    other_matches: list[ParcelMatch]


class RiskResponse(ApiModel):
    risk: Risk | None


class UtmBounds(ApiModel):
    min_easting: float
    min_northing: float
    max_easting: float
    max_northing: float


class ZoneShape(ApiModel):
    zone_type: ZoneType
    zone_name: str | None
    polygons: list[PolygonCoordinates]


class Surroundings(ApiModel):
    """Polygons are closed UTM 19N rings, exterior first, clipped to `bounds`."""

    bounds: UtmBounds
    neighbors: list[PolygonCoordinates]
    has_all_neighbors: bool
    zones: list[ZoneShape]
    checked_zone_types: list[ZoneType]
    fetched_at: datetime
