import asyncio
import json
from collections.abc import Awaitable, Callable
from datetime import datetime
from pathlib import Path
from typing import Annotated, NoReturn, TypeVar

import typer
from pydantic import ValidationError

from lindero.api import build_openapi
from lindero.auth.addresses import normalize_email
from lindero.database import Database, open_database
from lindero.entitlements import service as entitlement_service
from lindero.errors import LinderoError
from lindero.logs import configure_logging
from lindero.models.entitlements import Plan
from lindero.settings import DatabaseSettings, Settings
from lindero.worker import run_worker
from lindero.zones.sync import sync_zone_layers

ResultT = TypeVar("ResultT")
SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)

cli = typer.Typer(
    help="Operate the Lindero server.",
    add_completion=False,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def _load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        _exit_with_error(f"{error}\nEach setting is read from the variable LINDERO_<NAME>.")


def _run_with_database(
    settings: DatabaseSettings, operation: Callable[[Database], Awaitable[ResultT]]
) -> ResultT:
    async def run_operation() -> ResultT:
        async with open_database(settings) as database:
            return await operation(database)

    try:
        return asyncio.run(run_operation())
    except LinderoError as error:
        _exit_with_error(str(error))


@cli.command("worker")
def start_worker() -> None:
    """Run the background jobs until interrupted."""
    settings = _load_settings(Settings)
    configure_logging(settings.log_level)
    asyncio.run(run_worker(settings))


@cli.command()
def sync_zones() -> None:
    """Download every configured zone layer now. A layer that fails keeps its previous copy."""
    settings = _load_settings(Settings)
    configure_logging(settings.log_level)
    failed_layer_count = _run_with_database(
        settings, lambda database: sync_zone_layers(database, settings)
    )
    layer_count = len(settings.zone_layers)
    if failed_layer_count:
        _exit_with_error(f"{failed_layer_count} of {layer_count} zone layers failed")
    typer.echo(f"synchronized {layer_count} zone layers")


@cli.command()
def grant_plan(
    email: str,
    plan: Plan,
    period_end: Annotated[
        datetime | None,
        typer.Option(formats=["%Y-%m-%d"], help="Last day of the plan. Required for a paid plan."),
    ] = None,
) -> None:
    """Set the plan of the account with EMAIL, effective at once."""
    last_day = period_end.date() if period_end else None
    entitlement = _run_with_database(
        _load_settings(DatabaseSettings),
        lambda database: entitlement_service.grant_plan(
            database, normalize_email(email), plan, last_day
        ),
    )
    typer.echo(
        f"plan={entitlement.plan} status={entitlement.status} period_end={entitlement.period_end}"
    )


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi(), indent=2) + "\n", encoding="utf-8")
