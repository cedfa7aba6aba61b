from pydantic import Field

from lindero.schemas import ApiModel, StorableText

MAX_URL_LENGTH = 4000


class ResolveLinkRequest(ApiModel):
    url: StorableText = Field(max_length=MAX_URL_LENGTH)


class ResolveLinkResponse(ApiModel):
    url: str
