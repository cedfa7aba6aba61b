from datetime import datetime

from pydantic import Field

from lindero.schemas import ApiModel


class Quota(ApiModel):
    used_count: int
    monthly_limit: int | None = Field(description="Null when unlimited.")
    remaining_count: int | None = Field(description="Null when unlimited.")
    resets_at: datetime
