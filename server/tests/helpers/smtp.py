import asyncio
import base64
import email
import email.policy
import re


class FakeSmtpServer:
    """A loopback SMTP server that records what it receives."""

    def __init__(self, tls_context=None, is_tls_implicit=False):
        self.messages = []
        self.recipients = []
        self.credentials = None
        self.is_available = True
        self._implicit_tls_context = tls_context if is_tls_implicit else None
        self._starttls_context = None if is_tls_implicit else tls_context

    async def __aenter__(self):
        self._server = await asyncio.start_server(
            self._serve_client, "127.0.0.1", 0, ssl=self._implicit_tls_context, limit=2**25
        )
        self.port = self._server.sockets[0].getsockname()[1]
        return self

    async def __aexit__(self, *_exception):
        self._server.close()

    def get_last_text(self):
        return self.messages[-1].get_body("plain").get_content()

    def get_last_code(self):
        return re.search(r"\d{6}", self.get_last_text()).group()

    async def _serve_client(self, reader, writer):
        writer.write(b"220 ready\r\n" if self.is_available else b"421 unavailable\r\n")
        try:
            while line := await reader.readline():
                await self._handle_command(line.decode().strip(), reader, writer)
        finally:
            writer.close()

    async def _handle_command(self, line, reader, writer):
        verb, _, argument = line.partition(" ")
        match verb.upper():
            case "EHLO":
                starttls = b"250-STARTTLS\r\n" if self._starttls_context else b""
                writer.write(b"250-fake\r\n" + starttls + b"250 AUTH PLAIN\r\n")
            case "STARTTLS":
                writer.write(b"220 ready\r\n")
                await writer.start_tls(self._starttls_context)
            case "AUTH":
                self.credentials = base64.b64decode(argument.split()[1]).decode().split("\0")[1:]
                writer.write(b"235 accepted\r\n")
            case "RCPT":
                self.recipients.append(re.search("<(.*)>", argument).group(1))
                writer.write(b"250 ok\r\n")
            case "DATA":
                writer.write(b"354 continue\r\n")
                content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                self.messages.append(email.message_from_bytes(content, policy=email.policy.default))
                writer.write(b"250 queued\r\n")
            case "QUIT":
                writer.write(b"221 bye\r\n")
            case _:
                writer.write(b"250 ok\r\n")
