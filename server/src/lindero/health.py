from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from lindero.dependencies import DatabaseDep
from lindero.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(database: DatabaseDep) -> HealthResponse:
    async with database.autocommit() as session:
        await session.execute(select(1))
    return HealthResponse(status="ok")
