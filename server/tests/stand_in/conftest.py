"""These tests run the production source clients against the stand-in government server."""

from tests.helpers.source_server import settings, sources

__all__ = ["settings", "sources"]
