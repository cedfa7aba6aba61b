import socket
import ssl
import subprocess

import pytest
from pydantic import SecretStr

from lindero.errors import EmailDeliveryError
from lindero.mail import Mailer, create_message
from tests.helpers.smtp import FakeSmtpServer


@pytest.fixture(scope="module")
def certificate_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("tls") / "certificate.pem"
    options = "-x509 -newkey rsa:2048 -nodes -subj /CN=smtp -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(
        ["openssl", "req", *options.split(), "-keyout", path, "-out", path],
        check=True,
        capture_output=True,
    )
    return path


@pytest.fixture
def tls_context(certificate_path):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path)
    return context


async def send_message(settings, timeout_seconds=30, **overrides):
    credentials = {"smtp_username": "lindero", "smtp_password": SecretStr("password")}
    mailer = Mailer(settings.model_copy(update=credentials | overrides))
    await mailer.send_message(create_message("ana@example.com", "Hola", "Texto"), timeout_seconds)


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_mailer_logs_in_and_delivers_over_tls(
    settings, tls_context, certificate_path, monkeypatch, security
):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    async with FakeSmtpServer(tls_context, is_tls_implicit=security == "tls") as server:
        await send_message(settings, smtp_port=server.port, smtp_security=security)

    assert server.credentials == ["lindero", "password"]
    assert server.recipients == ["ana@example.com"]


async def test_mailer_refuses_an_untrusted_certificate(settings, tls_context):
    async with FakeSmtpServer(tls_context, is_tls_implicit=True) as server:
        with pytest.raises(EmailDeliveryError, match="SSLCertVerificationError"):
            await send_message(settings, smtp_port=server.port, smtp_security="tls")


async def test_mailer_sends_no_password_to_a_server_without_starttls(settings, smtp_server):
    with pytest.raises(EmailDeliveryError):
        await send_message(settings, smtp_security="starttls")

    assert smtp_server.credentials is None


async def test_mailer_times_out_on_a_server_that_never_answers(settings):
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(EmailDeliveryError):
        await send_message(settings, timeout_seconds=0.05, smtp_port=listener.getsockname()[1])
