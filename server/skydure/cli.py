"""Server commands: `python -m skydure.cli --help`."""

import json
from pathlib import Path

import typer

from skydure.api import build_api
from skydure.messages.commands import commands as message_commands

cli = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(message_commands)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    document = json.dumps(build_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
