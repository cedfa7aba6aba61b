"""The project's land polygon and gazetteer, in UTM 19N."""

import json
from dataclasses import dataclass
from pathlib import Path

import shapely
from pyproj import Transformer
from shapely.geometry import Point

_PROJECT_DIRECTORY = Path(__file__).parents[2]
_LAND_PATH = _PROJECT_DIRECTORY / "server/src/lindero/geometry/land.generated.json"
_PLACES_PATH = _PROJECT_DIRECTORY / "apps/mobile/utils/geo/data/places.generated.json"
_MAX_DISTRICT_NUMBER = 32

_convert_to_utm = Transformer.from_crs("EPSG:4326", "EPSG:32619", always_xy=True).transform


@dataclass(frozen=True)
class Municipality:
    name: str
    province: str
    district_number: int
    """A fictional cadastral district."""
    center: Point


_LAND = shapely.transform(
    shapely.from_geojson(_LAND_PATH.read_text()), _convert_to_utm, interleaved=False
)
shapely.prepare(_LAND)

_MUNICIPALITIES = [
    Municipality(
        name=place["name"],
        province=place["province"],
        district_number=index % _MAX_DISTRICT_NUMBER + 1,
        center=Point(_convert_to_utm(place["lon"], place["lat"])),
    )
    for index, place in enumerate(json.loads(_PLACES_PATH.read_text(encoding="utf-8")))
    if place["kind"] == "municipality"
]
_MUNICIPALITY_INDEX = shapely.STRtree([municipality.center for municipality in _MUNICIPALITIES])


def is_on_land(utm_point: Point) -> bool:
    return bool(_LAND.contains(utm_point))


def find_nearest_municipality(utm_point: Point) -> Municipality:
    return _MUNICIPALITIES[int(_MUNICIPALITY_INDEX.nearest(utm_point))]
