from typing import Annotated

from fastapi import Depends, Request

from lindero.auth.dependencies import CurrentUser
from lindero.parcels.context import ParcelContext


async def get_parcel_context(request: Request, user: CurrentUser) -> ParcelContext:
    state = request.app.state
    return ParcelContext(
        user, state.database, state.registry, state.settings, request.is_disconnected
    )


ParcelContextDep = Annotated[ParcelContext, Depends(get_parcel_context)]
