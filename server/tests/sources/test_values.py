from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lindero.sources.values import parse_area, parse_date, parse_designation, parse_text


@pytest.mark.parametrize(
    ("value", "expected_date"),
    [
        ("15/06/2018 3:10:00 p.\u00a0m.", date(2018, 6, 15)),
        ("3/4/2019", date(2019, 4, 3)),
        ("2019-04-03Z", date(2019, 4, 3)),
        ("06/15/2018", None),
        ("15/06/18", None),
        ("30/12/1899 12:00:00 a. m.", None),
        ("", None),
    ],
)
def test_parse_date_reads_the_day_first(value, expected_date):
    assert parse_date(value) == expected_date


@pytest.mark.parametrize(
    ("value", "expected_area_m2"),
    [
        (1000, 1000),
        (312.456, 312.456),
        (" 1,250.50 ", 1250.5),
        ("1,250", None),
        (0, None),
        (-5, None),
        (float("nan"), None),
        (True, None),
    ],
)
def test_parse_area_accepts_only_an_unambiguous_positive_number(value, expected_area_m2):
    assert parse_area(value) == expected_area_m2


@pytest.mark.parametrize(
    ("value", "expected_designation"),
    [("309466754512 ", "309466754512"), (309466754512.0, "309466754512"), ("0", None)],
)
def test_parse_designation_accepts_only_12_digits(value, expected_designation):
    assert parse_designation(value) == expected_designation


@pytest.mark.parametrize(("value", "expected_text"), [(" LA\x00\nVEGA ", "LA VEGA"), (" ", None)])
def test_parse_text_gives_one_trimmed_line(value, expected_text):
    assert parse_text(value) == expected_text


@given(st.dates(min_value=date(1920, 1, 1)))
def test_parse_date_round_trips(expected_date):
    assert parse_date(f"{expected_date:%d/%m/%Y} 9:00:00 a. m.") == expected_date
