"""Reads the support form as a stream.

FastAPI's form parameters would buffer the whole body before authentication and any size check.
"""

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from lindero.errors import InvalidAttachmentError, InvalidRequestError, PayloadTooLargeError
from lindero.support.schemas import MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, SupportForm

MAX_TEXT_BYTES = 64 * 1024
MAX_FORM_BYTES = MAX_ATTACHMENT_COUNT * MAX_ATTACHMENT_BYTES + MAX_TEXT_BYTES
MAX_PART_COUNT = 10


class _StrictMultiPartParser(MultiPartParser):
    """Starlette's parser limits only text fields, and accepts a form that is cut short."""

    is_complete = False
    _part_bytes = 0

    def on_part_begin(self) -> None:
        self._part_bytes = 0
        super().on_part_begin()

    def on_part_data(self, data: bytes, start: int, end: int) -> None:
        self._part_bytes += end - start
        if self._part_bytes > MAX_ATTACHMENT_BYTES:
            raise PayloadTooLargeError(f"attachment exceeds max_bytes={MAX_ATTACHMENT_BYTES}")
        super().on_part_data(data, start, end)

    def on_end(self) -> None:
        self.is_complete = True


async def _parse_form(request: Request) -> FormData:
    if not request.headers.get("Content-Type", "").lower().startswith("multipart/form-data"):
        # A client may URL-encode a form that has no files.
        return await request.form(max_fields=MAX_PART_COUNT, max_part_size=MAX_TEXT_BYTES)
    parser = _StrictMultiPartParser(
        request.headers,
        request.stream(),
        max_files=MAX_PART_COUNT,
        max_fields=MAX_PART_COUNT,
        max_part_size=MAX_TEXT_BYTES,
    )
    form = await parser.parse()
    if not parser.is_complete:
        await form.close()
        raise MultiPartException("closing boundary is missing")
    return form


async def _read_attachments(form: FormData) -> list[bytes]:
    parts = form.getlist("attachments")
    files = [part for part in parts if not isinstance(part, str)]
    if len(files) != len(parts) or len(files) > MAX_ATTACHMENT_COUNT:
        raise InvalidAttachmentError(f"attachments must be at most {MAX_ATTACHMENT_COUNT} files")
    return [await file.read() for file in files]


async def read_support_form(request: Request) -> SupportForm:
    try:
        form = await _parse_form(request)
    except (MultiPartException, ClientDisconnect, UnicodeError) as error:
        raise InvalidRequestError(f"form is malformed or incomplete: {error}") from error
    try:
        message = form.get("message")
        return SupportForm.model_validate(
            {
                # Form encoding sends each line break as CRLF, which would count twice.
                "message": message.replace("\r\n", "\n") if isinstance(message, str) else None,
                "attachments": await _read_attachments(form),
            }
        )
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    finally:
        await form.close()
