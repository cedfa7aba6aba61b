from uuid import UUID

from pydantic import Field

from lindero.schemas import ApiModel, StorableText

MAX_MESSAGE_LENGTH = 4000
MAX_ATTACHMENT_COUNT = 3
MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024


class SupportForm(ApiModel):
    message: StorableText = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)
    attachments: list[bytes] = Field(default=[], max_length=MAX_ATTACHMENT_COUNT)


class SupportTicketResponse(ApiModel):
    id: UUID
    priority: bool
