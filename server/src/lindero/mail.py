import smtplib
import ssl
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr

import anyio
from anyio import to_thread

from lindero.clock import get_now
from lindero.errors import EmailDeliveryError
from lindero.settings import Settings

MAX_CONCURRENT_DELIVERIES = 20


def create_message(recipient: str, subject: str, text: str) -> EmailMessage:
    """`EmailMessage` raises on a line break in a header, so no value can add a header."""
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = subject
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(text, cte="quoted-printable")
    return message


class Mailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._sender_domain = parseaddr(settings.smtp_sender)[1].rpartition("@")[2]
        self._tls_context = ssl.create_default_context()
        # A limiter of its own keeps a slow SMTP server from using up the shared worker threads.
        self._limiter = anyio.CapacityLimiter(MAX_CONCURRENT_DELIVERIES)

    async def send_message(self, message: EmailMessage, timeout_seconds: float) -> None:
        """Returns once the SMTP server has accepted `message`, or raises `EmailDeliveryError`."""
        message["From"] = self._settings.smtp_sender
        message["Date"] = format_datetime(get_now())
        message["Message-ID"] = make_msgid(domain=self._sender_domain)
        try:
            with anyio.fail_after(timeout_seconds):
                await to_thread.run_sync(
                    self._deliver_message,
                    message,
                    timeout_seconds,
                    abandon_on_cancel=True,
                    limiter=self._limiter,
                )
        except OSError as error:  # Includes SMTPException, SSLError and TimeoutError.
            # The server's reply can quote the recipient, so only its code is reported.
            smtp_code = getattr(error, "smtp_code", None)
            raise EmailDeliveryError(
                f"SMTP delivery failed with {type(error).__name__}, smtp_code={smtp_code}"
            ) from error

    def _connect(self, timeout_seconds: float) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host,
                port,
                self._sender_domain,
                timeout=timeout_seconds,
                context=self._tls_context,
            )
        return smtplib.SMTP(host, port, self._sender_domain, timeout=timeout_seconds)

    def _deliver_message(self, message: EmailMessage, timeout_seconds: float) -> None:
        settings = self._settings
        with self._connect(timeout_seconds) as smtp:
            if settings.smtp_security == "starttls":
                smtp.starttls(context=self._tls_context)
            if settings.smtp_username and settings.smtp_password:
                smtp.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            smtp.send_message(message)
