import os

import pytest
from pydantic import ValidationError

from lindero.settings import Settings

REQUIRED_VARIABLES = {
    "LINDERO_DATABASE_URL": "postgresql://lindero@db.example.com/lindero?sslmode=require",
    "LINDERO_JWT_SECRET": "s" * 32,
    "LINDERO_REGISTRY_WFS_URL": "https://registry.example.com/ows",
    "LINDERO_SMTP_HOST": "smtp.example.com",
    "LINDERO_SMTP_SENDER": "no-reply@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name in [name for name in os.environ if name.startswith("LINDERO_")]:
        monkeypatch.delenv(name)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_five_variables_are_enough_and_smtp_is_encrypted():
    assert Settings().smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.removeprefix("LINDERO_").lower()):
        Settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///lindero"),
        ("JWT_SECRET", "s" * 31),
        ("SMTP_SENDER", "Lindero"),
        ("SMTP_SENDER", "a@example.com\nBcc: b@example.com"),
        ("SMTP_USERNAME", "user-without-password"),
    ],
)
def test_invalid_variable_is_rejected(monkeypatch, name, value):
    monkeypatch.setenv(f"LINDERO_{name}", value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()
