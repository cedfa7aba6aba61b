"""Plausible Registry attributes for a parcel."""

from datetime import UTC, datetime, timedelta
from random import Random

from shapely.geometry.base import BaseGeometry

from dev.source_server.geodata import find_nearest_municipality
from dev.source_server.parcel import (
    Attributes,
    RegistryLayer,
    encode_designation,
    format_registry_date,
)

_OPERATION_TYPES = ("DESLINDE", "DESLINDE", "SUBDIVISION", "REFUNDICION")
_SECTIONS = ("EL CARRIL", "LA CEIBA", "LOS RANCHOS", "PALO VERDE", "SABANA GRANDE")
_LOCALITIES = ("LOS PRADOS", "EL VERGEL", "LAS PALMAS", "VILLA OLGA", "LOS JARDINES", "EL MILLÓN")
_STREETS = ("DUARTE", "MELLA", "SÁNCHEZ", "RESTAURACIÓN", "LAS CARRERAS", "SALOMÉ UREÑA")
_YEAR_RANGES = {
    RegistryLayer.APPROVED: (2017, 2025),
    RegistryLayer.APPROVED_BEFORE_2017: (2009, 2015),
    RegistryLayer.ANNULLED: (2017, 2022),
    RegistryLayer.HISTORICAL: (1962, 2004),
}


def create_attributes(layer: RegistryLayer, geometry: BaseGeometry, random: Random) -> Attributes:
    """Return every attribute that the stand-in publishes, a superset of the real Registry's."""
    interior_point = geometry.representative_point()
    municipality = find_nearest_municipality(interior_point)
    year = random.randint(*_YEAR_RANGES[layer])
    operated_at = datetime(year, 1, 1, 9, tzinfo=UTC) + timedelta(
        days=random.randrange(360), minutes=random.randrange(480)
    )
    registered_at = operated_at + timedelta(days=random.randint(30, 180))
    attributes: Attributes = {
        "Expediente": f"663{year}{random.randrange(100_000):05d}",
        "Area": round(geometry.area, 2),
        "Operacion": random.choice(_OPERATION_TYPES),
        "Provincia": municipality.province.upper(),
        "Municipio": municipality.name.upper(),
        "FechaInsc": format_registry_date(registered_at),
        "FechaOper": format_registry_date(operated_at),
        "Parcela": f"{random.randint(1, 480)}-{random.choice('ABCD')}-{random.randint(1, 60)}",
        "DC": str(municipality.district_number),
        "Seccion": _SECTIONS[int(interior_point.x // 5000) % len(_SECTIONS)],
        "Lugar": _LOCALITIES[int(interior_point.y // 1000) % len(_LOCALITIES)],
        "Referencias": f"CALLE {random.choice(_STREETS)} NO. {random.randint(1, 140)}",
        "RegistroTitulos": f"REGISTRO DE TÍTULOS DE {municipality.province.upper()}",
    }
    if layer is not RegistryLayer.HISTORICAL:
        attributes["Posicional"] = encode_designation(interior_point)
    return attributes
