"""The base class and field types of every request and response body."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

from lindero.errors import ErrorCode


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain U+0000")
    return text


# PostgreSQL stores neither U+0000 nor lone surrogates. Pydantic rejects the latter in any
# constrained string.
StorableText = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(_reject_nul)]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
