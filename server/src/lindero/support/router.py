from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Depends, Request

from lindero.auth.dependencies import CurrentUser
from lindero.dependencies import DatabaseDep
from lindero.rate_limits.dependencies import limit_per_user
from lindero.rate_limits.service import RateLimit
from lindero.support.form import read_support_form
from lindero.support.schemas import SupportForm, SupportTicketResponse
from lindero.support.service import create_ticket

SUPPORT_PATH = "/support"
SUPPORT_RATE_LIMIT = RateLimit("support", max_requests=20, window=timedelta(hours=1))

router = APIRouter(tags=["support"])


@router.post(
    SUPPORT_PATH,
    status_code=HTTPStatus.CREATED,
    dependencies=[Depends(limit_per_user(SUPPORT_RATE_LIMIT))],
    openapi_extra={
        "requestBody": {
            "required": True,
            "content": {"multipart/form-data": {"schema": SupportForm.model_json_schema()}},
        }
    },
)
async def create_support_ticket(
    request: Request, user: CurrentUser, database: DatabaseDep
) -> SupportTicketResponse:
    ticket = await create_ticket(database, user, await read_support_form(request))
    return SupportTicketResponse(id=ticket.id, priority=ticket.priority)
