"""The link between configured zone layers and their stored copies."""

from collections.abc import Collection

from lindero.digest import compute_digest
from lindero.sources.settings import SourceSettings, ZoneLayer
from lindero.sources.types import ZoneType


def get_layers_by_key(settings: SourceSettings) -> dict[str, ZoneLayer]:
    """A key covers all of a layer's settings, so a changed or removed layer's copy is not read."""
    return {compute_digest(layer.model_dump_json()): layer for layer in settings.zone_layers}


def list_checked_types(
    layers_by_key: dict[str, ZoneLayer], loaded_keys: Collection[str]
) -> list[ZoneType]:
    """Return the types that have a layer and no layer still to load."""
    configured_types = {layer.zone_type for layer in layers_by_key.values()}
    incomplete_types = {
        layer.zone_type for key, layer in layers_by_key.items() if key not in loaded_keys
    }
    return [zone_type for zone_type in ZoneType if zone_type in configured_types - incomplete_types]
