from pydantic import Field

from lindero.models.accounts import Language
from lindero.schemas import ApiModel, StorableText


class SendCodeRequest(ApiModel):
    email: str
    language: Language = Field(
        default=Language.SPANISH, description="For a new account; an existing one keeps its own."
    )


class VerifyCodeRequest(ApiModel):
    email: str
    code: StorableText = Field(max_length=64)


class VerifyCodeResponse(ApiModel):
    token: str
