from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lindero.auth.addresses import normalize_email
from lindero.errors import InvalidEmailError
from lindero.mail import create_message


@pytest.mark.parametrize(
    "text",
    [
        " Ana@Example.COM\n",
        "\u202aana@example.com\u202c",
        "ana\u200b@example.com\u00a0",
        "ａｎａ＠example.com",
        "mailto:ana@example.com",
        "<ana@example.com>",
        "Ana Pérez <ana@example.com>",
        "ana@example.com.",
    ],
)
def test_pasted_address_equals_the_clean_address(text):
    assert normalize_email(text) == "ana@example.com"


def test_international_domain_becomes_ascii():
    assert normalize_email("ana@peña.do") == "ana@xn--pea-8ma.do"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "ana",
        "ana@example",
        "ana perez@example.com",
        "peña@example.com",
        "ana@example.com, luis@example.com",
        "ana@example.com\r\nBcc: luis@example.com",
        "=?utf-8?q?luis?=@example.com",
        "ana\x00@example.com",
        "ana\ud800@example.com",
        "a" * 400 + "@example.com",
    ],
)
def test_invalid_address_is_rejected(text):
    with pytest.raises(InvalidEmailError):
        normalize_email(text)


@given(st.emails() | st.text())
def test_accepted_address_is_the_only_recipient_of_its_message(text):
    with suppress(InvalidEmailError):
        email = normalize_email(text)
        recipients = create_message(email, "subject", "text")["To"].addresses

        assert [recipient.addr_spec for recipient in recipients] == [email]
