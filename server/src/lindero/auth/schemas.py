from pydantic import Field

from lindero.models.accounts import Language
from lindero.schemas import ApiModel, StorableText


class SendCodeRequest(ApiModel):
    email: str
    language: Language = Language.SPANISH


class VerifyCodeRequest(ApiModel):
    email: str
    code: StorableText = Field(max_length=64)


class VerifyCodeResponse(ApiModel):
    token: str
