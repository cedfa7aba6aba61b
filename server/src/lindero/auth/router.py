from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request

from lindero.auth import service
from lindero.auth.addresses import normalize_email
from lindero.auth.dependencies import CurrentUser
from lindero.auth.schemas import SendCodeRequest, VerifyCodeRequest, VerifyCodeResponse
from lindero.auth.sessions import revoke_session
from lindero.dependencies import DatabaseDep, SettingsDep
from lindero.rate_limits.dependencies import get_client_network
from lindero.rate_limits.service import RateLimit, enforce_rate_limit

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=HTTPStatus.NO_CONTENT)
async def send_code(
    body: SendCodeRequest, request: Request, database: DatabaseDep, settings: SettingsDep
) -> None:
    """Answers once the SMTP server has accepted the e-mail."""
    email = normalize_email(body.email)
    limit = RateLimit(
        "code_per_ip", settings.sign_in_rate_limit_per_ip_per_hour, timedelta(hours=1)
    )
    await enforce_rate_limit(database, limit, get_client_network(request))
    mailer = request.app.state.mailer
    await service.send_code(database, mailer, settings.jwt_secret, email, body.language)


@router.post("/verify")
async def verify_code(
    body: VerifyCodeRequest, request: Request, database: DatabaseDep, settings: SettingsDep
) -> VerifyCodeResponse:
    email = normalize_email(body.email)
    max_requests = settings.sign_in_rate_limit_per_ip_per_hour * service.MAX_ATTEMPTS
    limit = RateLimit("verify_per_ip", max_requests, timedelta(hours=1))
    await enforce_rate_limit(database, limit, get_client_network(request))
    token = await service.verify_code(database, settings.jwt_secret, email, body.code)
    return VerifyCodeResponse(token=token)


@router.post("/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(user: CurrentUser, database: DatabaseDep) -> None:
    """Revokes this token. The user's other devices stay signed in."""
    await revoke_session(database, user)
