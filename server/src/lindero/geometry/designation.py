"""The location that a positional designation encodes."""

from lindero.geometry.bounds import UtmPoint


def decode_designation(designation: str) -> UtmPoint:
    """Return the point that 12 digits encode. It is a search hint: some designations break it.

    The digits interleave the easting with the last six digits of the northing.
    """
    easting = int(designation[0::2])
    northing_suffix = int(designation[1::2])
    northing_prefix = 1_000_000 if northing_suffix >= 900_000 else 2_000_000
    return UtmPoint(easting, northing_prefix + northing_suffix)
