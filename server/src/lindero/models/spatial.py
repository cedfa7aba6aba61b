"""Geometry columns and their index, with core PostgreSQL only."""

from typing import Any

import shapely
from shapely.geometry.base import BaseGeometry
from sqlalchemy import ColumnElement, Float, Index, bindparam, func, text
from sqlalchemy.orm import Mapped

from lindero.geometry.shapes import get_bounds


class ShapeColumns:
    """A valid UTM 19N polygon as WKB, with its `Bounds`."""

    wkb: Mapped[bytes]
    min_easting: Mapped[float]
    min_northing: Mapped[float]
    max_easting: Mapped[float]
    max_northing: Mapped[float]

    @property
    def shape(self) -> BaseGeometry:
        return shapely.from_wkb(self.wkb)

    @classmethod
    def intersects_bound_parameters(cls) -> ColumnElement[bool]:
        """Compare with the rectangle that `build_bounds_parameters` binds."""
        row_box = func.box(
            func.point(cls.min_easting, cls.min_northing),
            func.point(cls.max_easting, cls.max_northing),
        )
        parameter_box = func.box(
            func.point(bindparam("west", type_=Float), bindparam("south", type_=Float)),
            func.point(bindparam("east", type_=Float), bindparam("north", type_=Float)),
        )
        return row_box.bool_op("&&")(parameter_box)


def build_bounds_parameters(bounds: tuple[float, float, float, float]) -> dict[str, Any]:
    return dict(zip(("west", "south", "east", "north"), bounds, strict=True))


def build_shape_values(shape: BaseGeometry) -> dict[str, Any]:
    """Return the `ShapeColumns` values of `shape`."""
    return {"wkb": shape.wkb, **get_bounds(shape)._asdict()}


def create_bounds_index(table_name: str) -> Index:
    return Index(
        f"ix_{table_name}_bounds",
        text("box(point(min_easting, min_northing), point(max_easting, max_northing))"),
        postgresql_using="gist",
    )
