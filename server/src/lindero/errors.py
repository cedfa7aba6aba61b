"""Errors that the API reports to clients. `lindero.error_handlers` maps them to HTTP."""

from enum import StrEnum
from typing import ClassVar


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalid_request"
    INVALID_EMAIL = "invalid_email"
    UNAUTHORIZED = "unauthorized"
    INVALID_CODE = "invalid_code"
    RATE_LIMITED = "rate_limited"
    EMAIL_DELIVERY_FAILED = "email_delivery_failed"
    QUOTA_EXCEEDED = "quota_exceeded"
    NOT_FOUND = "not_found"
    SOURCE_TIMEOUT = "source_timeout"
    SOURCE_UNAVAILABLE = "source_unavailable"
    RECEIPT_REJECTED = "receipt_rejected"
    LINK_NOT_ALLOWED = "link_not_allowed"
    LINK_UNRESOLVED = "link_unresolved"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_ATTACHMENT = "invalid_attachment"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"


class LinderoError(Exception):
    """An expected failure. Its message is logged and sent to the client."""

    code: ClassVar[ErrorCode]


class InvalidRequestError(LinderoError):
    code = ErrorCode.INVALID_REQUEST


class InvalidEmailError(LinderoError):
    code = ErrorCode.INVALID_EMAIL


class UnauthorizedError(LinderoError):
    code = ErrorCode.UNAUTHORIZED


class InvalidCodeError(LinderoError):
    code = ErrorCode.INVALID_CODE


class RateLimitedError(LinderoError):
    code = ErrorCode.RATE_LIMITED

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class EmailDeliveryError(LinderoError):
    code = ErrorCode.EMAIL_DELIVERY_FAILED


class QuotaExceededError(LinderoError):
    code = ErrorCode.QUOTA_EXCEEDED


class NotFoundError(LinderoError):
    code = ErrorCode.NOT_FOUND


class SourceTimeoutError(LinderoError):
    code = ErrorCode.SOURCE_TIMEOUT


class SourceUnavailableError(LinderoError):
    code = ErrorCode.SOURCE_UNAVAILABLE


class ReceiptRejectedError(LinderoError):
    code = ErrorCode.RECEIPT_REJECTED


class LinkNotAllowedError(LinderoError):
    code = ErrorCode.LINK_NOT_ALLOWED


class LinkUnresolvedError(LinderoError):
    code = ErrorCode.LINK_UNRESOLVED


class PayloadTooLargeError(LinderoError):
    code = ErrorCode.PAYLOAD_TOO_LARGE


class InvalidAttachmentError(LinderoError):
    code = ErrorCode.INVALID_ATTACHMENT


class DatabaseUnavailableError(LinderoError):
    code = ErrorCode.SERVICE_UNAVAILABLE
