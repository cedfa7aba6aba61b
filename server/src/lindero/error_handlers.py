"""Converts every error to an `ErrorResponse` with its HTTP status."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from lindero.errors import ErrorCode, LinderoError, RateLimitedError
from lindero.schemas import ErrorResponse

logger = structlog.get_logger()

MAX_REPORTED_VALIDATION_ERRORS = 5

STATUS_BY_ERROR_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CODE: HTTPStatus.UNAUTHORIZED,
    ErrorCode.QUOTA_EXCEEDED: HTTPStatus.PAYMENT_REQUIRED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_EMAIL: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_ATTACHMENT: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RECEIPT_REJECTED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.LINK_NOT_ALLOWED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SOURCE_UNAVAILABLE: HTTPStatus.BAD_GATEWAY,
    ErrorCode.LINK_UNRESOLVED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.EMAIL_DELIVERY_FAILED: HTTPStatus.BAD_GATEWAY,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SOURCE_TIMEOUT: HTTPStatus.GATEWAY_TIMEOUT,
}


def build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    status = STATUS_BY_ERROR_CODE[code]
    response = JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status)
    if status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


async def handle_lindero_error(_request: Request, error: LinderoError) -> JSONResponse:
    response = build_error_response(error.code, str(error))
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.warning("dependency_failed", error_code=error.code, reason=str(error))
    return response


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    """Reports the invalid fields without echoing their values."""
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    return build_error_response(ErrorCode.INVALID_REQUEST, message)


async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
    """Keeps the status of the framework's own errors, such as 404 and 405."""
    code_by_status = {
        HTTPStatus.NOT_FOUND.value: ErrorCode.NOT_FOUND,
        HTTPStatus.REQUEST_ENTITY_TOO_LARGE.value: ErrorCode.PAYLOAD_TOO_LARGE,
    }
    code = code_by_status.get(error.status_code, ErrorCode.INVALID_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_integrity_error(_request: Request, error: IntegrityError) -> JSONResponse:
    """Answers a request whose account was deleted after the request had been authenticated."""
    constraint_name = getattr(error.driver_exception, "constraint_name", None) or ""
    if not constraint_name.endswith("_user_id_users"):
        raise error
    return build_error_response(ErrorCode.UNAUTHORIZED, "account has been deleted")


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(LinderoError)(handle_lindero_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_exception)
    app.exception_handler(IntegrityError)(handle_integrity_error)
