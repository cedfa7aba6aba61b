from tests.helpers.fake_registry import registry

__all__ = ["registry"]
