"""Dependencies for the resources that live as long as the application.

They are coroutines because FastAPI runs a synchronous dependency in a worker thread.
"""

from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from lindero.database import Database
from lindero.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


SettingsDep = Annotated[Settings, Depends(get_settings)]
DatabaseDep = Annotated[Database, Depends(get_database)]
