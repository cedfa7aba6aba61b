"""Settings of the Registry's WFS and the environment ministry's ArcGIS layers."""

from typing import Annotated, Self

from pydantic import BaseModel, ConfigDict, Field, HttpUrl, model_validator

from lindero.sources.types import LegalLayer, ParcelStatus, ZoneType

# Attribute names are interpolated into CQL, so they are restricted to identifiers.
CqlIdentifier = Annotated[str, Field(pattern=r"^[A-Za-z_]\w*$")]

# A search is one request per layer. Lookups, map traffic and attribute scans each need a share.
MIN_CONCURRENT_SEARCH_COUNT = 4


class LayerSettings(BaseModel):
    # A misspelled key would otherwise leave a parcel field empty without any error.
    model_config = ConfigDict(extra="forbid", frozen=True)


class RegistryAttributes(LayerSettings):
    """The layer's attribute name for each parcel field; None when the layer lacks it."""

    designation: CqlIdentifier | None = None
    case_number: str | None = None
    parcel_number: str | None = None
    district_code: str | None = None
    official_area_m2: str | None = None
    operation_type: str | None = None
    province: str | None = None
    municipality: str | None = None
    section: str | None = None
    locality: str | None = None
    references: str | None = None
    registration_date: str | None = None
    operation_date: str | None = None
    directorate: str | None = None
    title_registry_office: str | None = None


class RegistryLayer(LayerSettings):
    name: str = Field(min_length=1)
    status: ParcelStatus
    legal_layer: LegalLayer
    attributes: RegistryAttributes
    geometry_attribute: CqlIdentifier = "the_geom"


class ZoneLayer(LayerSettings):
    zone_type: ZoneType
    url: HttpUrl
    name_attribute: str | None = None


DEFAULT_REGISTRY_LAYERS = (
    RegistryLayer(
        name="Aprobados:Aprobados",
        status=ParcelStatus.APPROVED,
        legal_layer=LegalLayer.LAW_108_05,
        attributes=RegistryAttributes(
            designation="Posicional",
            case_number="Expediente",
            official_area_m2="Area",
            operation_type="Operacion",
            province="Provincia",
            municipality="Municipio",
            registration_date="FechaInsc",
        ),
    ),
    RegistryLayer(
        name="ResultantesSicyp:AprobadosAnterior2017",
        status=ParcelStatus.APPROVED,
        legal_layer=LegalLayer.LAW_108_05,
        attributes=RegistryAttributes(
            designation="Posicional",
            case_number="Expediente",
            official_area_m2="Area",
            province="Provincia",
            municipality="Municipio",
        ),
    ),
    RegistryLayer(
        name="Anulados:Anulados",
        status=ParcelStatus.ANNULLED,
        legal_layer=LegalLayer.LAW_108_05,
        attributes=RegistryAttributes(
            designation="Posicional",
            case_number="Expediente",
            official_area_m2="Area",
            operation_type="Operacion",
            registration_date="FechaInsc",
        ),
    ),
)


class SourceSettings(BaseModel):
    registry_wfs_url: HttpUrl
    registry_layers: tuple[RegistryLayer, ...] = Field(DEFAULT_REGISTRY_LAYERS, min_length=1)
    registry_timeout_seconds: float = Field(15, gt=0)
    registry_max_concurrent_requests: int = 36
    registry_max_feature_count: int = Field(1000, ge=2)
    registry_max_response_bytes: int = Field(16 * 1024 * 1024, gt=0)
    registry_cache_ttl_seconds: float = Field(24 * 60 * 60, ge=0)
    registry_miss_ttl_seconds: float = Field(5 * 60, ge=0)

    zone_layers: tuple[ZoneLayer, ...] = ()
    zone_timeout_seconds: float = Field(120, gt=0)
    zone_max_response_bytes: int = Field(128 * 1024 * 1024, gt=0)

    @property
    def covers_law_1542(self) -> bool:
        return any(layer.legal_layer is LegalLayer.LAW_1542 for layer in self.registry_layers)

    @model_validator(mode="after")
    def check_request_cap(self) -> Self:
        minimum = MIN_CONCURRENT_SEARCH_COUNT * len(self.registry_layers)
        if self.registry_max_concurrent_requests < minimum:
            raise ValueError(
                f"registry_max_concurrent_requests must be at least {minimum} "
                f"for {len(self.registry_layers)} registry_layers"
            )
        return self
