from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from lindero.auth.sessions import AuthenticatedUser, authenticate_token
from lindero.dependencies import get_database, get_settings
from lindero.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_user(request: Request, credentials: BearerCredentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    database, settings = await get_database(request), await get_settings(request)
    return await authenticate_token(database, settings.jwt_secret, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
