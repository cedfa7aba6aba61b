"""Stand-in for the Registry (GeoServer WFS) and the environment ministry (ArcGIS REST)."""
