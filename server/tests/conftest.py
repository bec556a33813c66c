"""Each test process gets its own MySQL database, Redis key prefix and file store."""

import os
import secrets
import tempfile
from pathlib import Path

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, make_url, text
from sqlalchemy.orm import Session

from skydure.api import create_app
from skydure.database import get_engine
from skydure.models import metadata
from skydure.redis_client import get_redis
from tests.factories import Factory
from tests.processes import SERVER_DIRECTORY

RUN_NAME = f"skydure_test_{secrets.token_hex(4)}"
MYSQL_URL = make_url(os.environ.get("MYSQL_URL", "mysql+pymysql://root@127.0.0.1:3306"))

os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379")
os.environ.update(
    DATABASE_URL=MYSQL_URL.set(drivername="mysql+pymysql", database=RUN_NAME).render_as_string(
        hide_password=False
    ),
    REDIS_KEY_PREFIX=f"{RUN_NAME}:",
    SIGNING_SECRET=secrets.token_hex(32),
    PASSWORD_HASH_ROUNDS="4",
    TZ="UTC",
)


@pytest.fixture(scope="session", autouse=True)
def file_store_directory():
    with tempfile.TemporaryDirectory() as directory:
        os.environ["FILE_STORE_DIRECTORY"] = directory
        yield Path(directory)


@pytest.fixture(scope="session")
def alembic_config():
    return Config(SERVER_DIRECTORY / "alembic.ini")


@pytest.fixture(scope="session")
def migrated_database(alembic_config):
    engine = create_engine(MYSQL_URL.set(drivername="mysql+pymysql"), pool_pre_ping=True)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {RUN_NAME}"))
    command.upgrade(alembic_config, "head")
    yield
    get_engine().dispose()
    with engine.connect() as connection:
        connection.execute(text(f"DROP DATABASE {RUN_NAME}"))


@pytest.fixture
def empty_database(migrated_database):
    yield
    with get_engine().begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    for key in get_redis().scan_iter(f"{RUN_NAME}:*", count=10_000):
        get_redis().delete(key)


@pytest.fixture
def session(empty_database):
    """A session whose objects reload after each commit, so call session.commit() to see changes."""
    with Session(get_engine()) as session:
        yield session


@pytest.fixture(scope="session")
def running_app(migrated_database):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def client(running_app, empty_database):
    return running_app


@pytest.fixture
def factory(session):
    return Factory(session)


@pytest.fixture
def other_admin(factory):
    """The admin of a second team."""
    return factory.create_member(factory.create_team(name="부안 방제단"))


@pytest.fixture
def other_project(factory, other_admin):
    project = factory.create_project(other_admin, name="부안 사업")
    factory.create_parcel(project)
    return project


@pytest.fixture
def team(factory, other_project):
    """The team under test. A second team with data is always present."""
    return factory.create_team()


@pytest.fixture
def admin(factory, team):
    return factory.create_member(team)


@pytest.fixture
def operator(factory, team):
    return factory.create_member(team, role="operator", display_name="이준호")


@pytest.fixture
def collaborator(factory, team, project):
    member = factory.create_member(team, role="collaborator", display_name="죽산농약사")
    factory.invite_collaborator(project, member)
    return member


@pytest.fixture
def project(factory, admin):
    return factory.create_project(admin)
