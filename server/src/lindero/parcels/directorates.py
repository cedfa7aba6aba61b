"""The regional survey directorate of each province. The province lists are unverified."""

import re
import unicodedata

_PROVINCES_BY_DIRECTORATE = {
    "Central": (
        "Azua",
        "Bahoruco",
        "Baoruco",
        "Barahona",
        "Distrito Nacional",
        "Elías Piña",
        "Independencia",
        "Monte Plata",
        "Pedernales",
        "Peravia",
        "San Cristóbal",
        "San José de Ocoa",
        "San Juan",
        "Santo Domingo",
    ),
    "Norte": (
        "Dajabón",
        "Espaillat",
        "La Vega",
        "Monseñor Nouel",
        "Monte Cristi",
        "Puerto Plata",
        "Santiago",
        "Santiago Rodríguez",
        "Valverde",
    ),
    "Noreste": (
        "Duarte",
        "Hermanas Mirabal",
        "María Trinidad Sánchez",
        "Samaná",
        "Sánchez Ramírez",
    ),
    "Este": ("El Seibo", "Hato Mayor", "La Altagracia", "La Romana", "San Pedro de Macorís"),
}


def _normalize_name(name: str) -> str:
    """Keep the letters only, without case or accents."""
    return re.sub("[^a-z]", "", unicodedata.normalize("NFD", name.casefold()))


_DIRECTORATE_BY_PROVINCE = {
    _normalize_name(province): directorate
    for directorate, provinces in _PROVINCES_BY_DIRECTORATE.items()
    for province in provinces
}


def derive_directorate(province: str | None) -> str | None:
    return _DIRECTORATE_BY_PROVINCE.get(_normalize_name(province)) if province else None
