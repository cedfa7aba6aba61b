import re

from lindero.auth.sessions import AuthenticatedUser
from lindero.database import Database
from lindero.errors import InvalidAttachmentError
from lindero.models.entitlements import Plan
from lindero.models.support import SupportAttachment, SupportTicket
from lindero.support.schemas import SupportForm

SIGNATURE_BY_IMAGE_FORMAT = {
    "jpeg": re.compile(rb"\xff\xd8\xff"),
    "png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
    "heic": re.compile(rb".{4}ftyp(heic|heix|mif1)", re.DOTALL),
}


def _detect_image_format(content: bytes) -> str:
    """Reads the format from the content; the client's file name and media type are ignored."""
    for image_format, signature in SIGNATURE_BY_IMAGE_FORMAT.items():
        if signature.match(content):
            return image_format
    raise InvalidAttachmentError(
        f"attachment is not an image in one of the formats {', '.join(SIGNATURE_BY_IMAGE_FORMAT)}"
    )


async def create_ticket(
    database: Database, user: AuthenticatedUser, form: SupportForm
) -> SupportTicket:
    """Stores the ticket for the worker to deliver."""
    ticket = SupportTicket(
        user_id=user.id,
        message=form.message,
        priority=user.entitlement.effective_plan is Plan.PROFESSIONAL,
        attachments=[
            SupportAttachment(
                number=number, image_format=_detect_image_format(content), content=content
            )
            for number, content in enumerate(form.attachments, start=1)
        ],
    )
    async with database.begin() as session:
        session.add(ticket)
    return ticket
