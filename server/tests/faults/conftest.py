"""A deployment of real processes, on a MySQL and a Redis of its own."""

import os
import subprocess
import sys
from contextlib import contextmanager
from functools import cache, partial

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.faults.admin_client import AdminClient
from tests.faults.servers import build_mysql_process, build_redis_process
from tests.generated_zip import generate_zip
from tests.processes import (
    LOOPBACK_HOST,
    SERVER_DIRECTORY,
    build_api_process,
    build_beat_process,
    build_worker_process,
)
from tests.support import wait_until


@pytest.fixture(scope="session")
def mysql(tmp_path_factory):
    with build_mysql_process(tmp_path_factory.mktemp("mysql")) as process:
        yield process


@pytest.fixture(scope="session")
def engine(mysql):
    server_url = f"mysql+pymysql://root@{LOOPBACK_HOST}:{mysql.port}"
    with create_engine(server_url, poolclass=NullPool).connect() as connection:
        connection.execute(text("CREATE DATABASE skydure"))
    database_url = f"{server_url}/skydure"
    subprocess.check_call(
        [sys.executable, "-m", "alembic", "upgrade", "head"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
    )
    return create_engine(database_url, poolclass=NullPool)


@pytest.fixture
def redis(tmp_path):
    with build_redis_process(tmp_path) as process:
        yield process


@pytest.fixture
def environment(mysql, engine, redis, tmp_path):
    # A failed test can leave the shared server stopped.
    if not mysql.is_running:
        mysql.start()
    return {
        "DATABASE_URL": engine.url,
        "REDIS_URL": f"redis://{LOOPBACK_HOST}:{redis.port}",
        "FILE_STORE_DIRECTORY": tmp_path / "files",
        "PASSWORD_HASH_ROUNDS": 4,
        "LOG_LEVEL": "WARNING",
    }


@pytest.fixture
def worker(environment):
    with build_worker_process("default", environment) as process:
        yield process


@pytest.fixture
def beat(environment, tmp_path):
    with build_beat_process(tmp_path, environment) as process:
        yield process


@pytest.fixture
def api(environment):
    with build_api_process(environment) as process:
        yield process


@pytest.fixture
def admin(worker, beat, api):
    return AdminClient(api.port)


@pytest.fixture(scope="session")
def create_zip(tmp_path_factory):
    return cache(partial(generate_zip, tmp_path_factory.mktemp("zip")))


@pytest.fixture
def block_message_writes(engine):
    """Holds a transaction at its last write, when its parcels are written but not committed.

    The context manager yields a function that waits until a transaction has reached that point.
    """

    def has_blocked_statement():
        with engine.connect() as connection:
            states = connection.scalars(text("SELECT state FROM information_schema.processlist"))
            return "Waiting for table metadata lock" in states.all()

    @contextmanager
    def lock_table():
        with engine.connect() as connection:
            connection.execute(text("LOCK TABLES outgoing_messages READ"))
            yield lambda: wait_until(has_blocked_statement)
            # Closing the connection releases the lock, and also works after MySQL was killed.
            connection.invalidate()

    return lock_table
