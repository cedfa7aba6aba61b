from http import HTTPStatus

from fastapi import APIRouter

from lindero.accounts import service
from lindero.accounts.schemas import Account, UpdateAccountRequest
from lindero.auth.dependencies import CurrentUser
from lindero.dependencies import DatabaseDep, SettingsDep

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_account(user: CurrentUser, database: DatabaseDep, settings: SettingsDep) -> Account:
    return await service.get_account(database, settings, user)


@router.patch("")
async def update_account(
    body: UpdateAccountRequest, user: CurrentUser, database: DatabaseDep, settings: SettingsDep
) -> Account:
    updated_user = await service.update_language(database, user, body.language)
    return await service.get_account(database, settings, updated_user)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(user: CurrentUser, database: DatabaseDep) -> None:
    await service.delete_account(database, user)
