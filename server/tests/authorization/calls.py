"""Turns a row of the route table into a request, and inspects what the request exposed."""

import json
import re

from sqlalchemy import select

from skydure.database import get_engine
from skydure.models import metadata
from tests.authorization.scenario import build_archive

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")
SEPARATOR = r"(\D|%20)?"
FULL_NUMBER_PATTERN = re.compile(f"10{SEPARATOR}(1234{SEPARATOR}4821|5678{SEPARATOR}0937)")


def serialize_route(route):
    return json.dumps([route.name, route.query, route.body])


def list_id_names(route):
    names = PLACEHOLDER_PATTERN.findall(serialize_route(route))
    return sorted({name for name in names if name.endswith("_id")})


def build_request(route, scenario, **overrides):
    """Returns the arguments of client.request. overrides replace the scenario's values."""
    name, query, body = json.loads(
        PLACEHOLDER_PATTERN.sub(
            lambda match: str(overrides.get(match[1]) or getattr(scenario, match[1])),
            serialize_route(route),
        )
    )
    method, path = name.split()
    files = {"file": ("parcels.zip", build_archive())} if route.has_upload else None
    return {"method": method, "url": path, "params": query, "json": body, "files": files}


def dump_database():
    """Omits the stored results of sync items, which a rejected item adds to."""
    with get_engine().connect() as connection:
        return {
            table.name: connection.execute(select(table)).all()
            for table in metadata.sorted_tables
            if table.name != "processed_items"
        }
