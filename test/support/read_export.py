"""Prints an exported file as JSON, read by libraries that share no code with the app."""

import json
import re
import sys
from pathlib import Path

import pyogrio
import shapely
from ezdxf import recover
from ezdxf.entities.lwpolyline import LWPolyline
from ezdxf.entities.text import Text
from pypdf import PdfReader
from pyproj import Transformer

WGS84_TO_UTM_19N = Transformer.from_crs("EPSG:4326", "EPSG:32619", always_xy=True)


def read_dxf(path: Path) -> dict[str, object]:
    document, auditor = recover.readfile(path)
    modelspace = document.modelspace()
    view = document.viewports.get_config("*Active")[0].dxf
    return {
        "auditMessages": [entry.message for entry in (*auditor.errors, *auditor.fixes)],
        "units": document.header["$INSUNITS"],
        "view": {"center": [view.center.x, view.center.y], "height": view.height},
        "polylines": [
            {"layer": entity.dxf.layer, "isClosed": entity.closed, "ring": list(entity.vertices())}
            for entity in modelspace
            if isinstance(entity, LWPolyline)
        ],
        "texts": [
            {"layer": entity.dxf.layer, "text": entity.plain_text(), "height": entity.dxf.height}
            for entity in modelspace
            if isinstance(entity, Text)
        ],
    }


def read_kml_layer(path: Path, layer_name: str) -> list[dict[str, object]]:
    metadata, _, geometries, columns = pyogrio.raw.read(path, layer=layer_name)
    values = dict(zip((name.lower() for name in metadata["fields"]), columns, strict=True))
    return [
        {
            "name": name,
            "description": description,
            "utmGeometry": shapely.transform(
                shapely.from_wkb(geometry), WGS84_TO_UTM_19N.transform, interleaved=False
            ).__geo_interface__,
        }
        for name, description, geometry in zip(
            values["name"], values["description"], geometries, strict=True
        )
    ]


def read_kml(path: Path) -> dict[str, object]:
    return {name: read_kml_layer(path, name) for name, _ in pyogrio.list_layers(path)}


def read_pdf(path: Path) -> dict[str, object]:
    pages = PdfReader(path).pages
    font_names = re.findall(r"/BaseFont /(?:\w+\+)?([\w-]+)", path.read_text("latin-1"))
    return {
        "pageTexts": [page.extract_text() for page in pages],
        "pageSizes": [[page.mediabox.width, page.mediabox.height] for page in pages],
        "fontNames": sorted(set(font_names)),
    }


READERS = {".dxf": read_dxf, ".kml": read_kml, ".kmz": read_kml, ".pdf": read_pdf}

if __name__ == "__main__":
    export_path = Path(sys.argv[1])
    json.dump(READERS[export_path.suffix](export_path), sys.stdout)
