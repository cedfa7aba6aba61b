from lindero.sources.records import ZoneRecord
from lindero.sources.settings import ZoneLayer
from lindero.zones.layers import get_layers_by_key
from lindero.zones.sync import replace_layer


def add_zone_layers(settings, *zone_types):
    layers = [
        ZoneLayer(zone_type=zone_type, url=f"http://zones.test/MapServer/{index}")
        for index, zone_type in enumerate(zone_types)
    ]
    return settings.model_copy(update={"zone_layers": tuple(layers)})


async def store_zones(database, settings, layer_index, *named_shapes):
    """Loads a configured layer with (name, shape) pairs."""
    key = list(get_layers_by_key(settings))[layer_index]
    await replace_layer(database, key, [ZoneRecord(*pair) for pair in named_shapes])
