"""The development entry of the API, and the stand-ins that it hands in."""
