"""Parsers for attribute values. An absent or unreadable value is None, never a guess."""

import math
import re
from datetime import date
from typing import Annotated

from pydantic import Field

# No UTM ordinate exceeds 10,000 km.
_Ordinate = Annotated[float, Field(ge=-1e7, le=1e7)]
# The z and m ordinates are dropped, so they can hold anything, null included.
SourcePosition = Annotated[
    tuple[_Ordinate, _Ordinate]
    | tuple[_Ordinate, _Ordinate, object]
    | tuple[_Ordinate, _Ordinate, object, object],
    Field(union_mode="left_to_right"),
]

# Database placeholders such as 30/12/1899 and 01/01/1900 precede the first land registry law.
MIN_YEAR = 1911

_CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\ufffe\uffff]")
_DESIGNATION = re.compile(r"[0-9]{12}")
_DECIMAL = re.compile(r"(?:\d+|\d{1,3}(?:,\d{3})+(?=\.))(?:\.\d+)?")
_DAY_FIRST_DATE = re.compile(r"(?P<day>\d{1,2})[/-](?P<month>\d{1,2})[/-](?P<year>\d{4})(?!\d)")
_ISO_DATE = re.compile(r"(?P<year>\d{4})-(?P<month>\d\d)-(?P<day>\d\d)")


def parse_text(value: object) -> str | None:
    """Return single-line text. A whole number reads the same as an integer or as a float."""
    if isinstance(value, str):
        return " ".join(_CONTROL_CHARACTERS.sub(" ", value).split()) or None
    if isinstance(value, float) and math.isfinite(value):
        return str(int(value) if value.is_integer() else value)
    return str(value) if type(value) is int else None


def parse_designation(value: object) -> str | None:
    text = parse_text(value)
    return text if text and _DESIGNATION.fullmatch(text) else None


def parse_area(value: object) -> float | None:
    """Return a positive area. "1,250" is None, because its comma may be a decimal mark."""
    text = parse_text(value)
    if text is None or not _DECIMAL.fullmatch(text):
        return None
    area_m2 = float(text.replace(",", ""))
    return area_m2 if 0 < area_m2 < math.inf else None


def parse_date(value: object) -> date | None:
    """Return the date of day-first text ("15/06/2018 3:10:00 p. m.") or of an ISO value."""
    text = parse_text(value) or ""
    match = _DAY_FIRST_DATE.match(text) or _ISO_DATE.match(text)
    if match is None or int(match["year"]) < MIN_YEAR:
        return None
    try:
        return date(int(match["year"]), int(match["month"]), int(match["day"]))
    except ValueError:
        return None
