from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext

from skydure.columns import UtcDateTime
from skydure.database import get_engine
from skydure.models import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Renders UtcDateTime as its SQL type, so that a migration imports no application code."""
    if kind == "type" and isinstance(item, UtcDateTime):
        autogen_context.imports.add("from sqlalchemy.dialects import mysql")
        return "mysql.DATETIME(fsp=6)"
    return False


with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
