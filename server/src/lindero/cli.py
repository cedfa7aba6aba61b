import json
from pathlib import Path

import typer

from lindero.api import build_openapi

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)


@cli.callback()
def describe_cli() -> None:
    """Operate the Lindero server."""


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI description to OUTPUT_PATH."""
    output_path.write_text(json.dumps(build_openapi(), indent=2) + "\n", encoding="utf-8")
