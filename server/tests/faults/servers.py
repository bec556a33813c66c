"""MySQL and Redis servers that belong to the fault tests, which may therefore kill them."""

import getpass
import os
import shutil
import subprocess

from tests.processes import LOOPBACK_HOST, ManagedProcess, find_free_port


def find_program(*names):
    # Debian installs database servers in /usr/sbin, which is only on root's PATH.
    search_path = os.pathsep.join([os.environ["PATH"], "/usr/sbin"])
    for name in names:
        if path := shutil.which(name, path=search_path):
            return path
    raise FileNotFoundError(f"The fault tests need {' or '.join(names)} on PATH.")


def build_mysql_process(directory):
    """Initialises a data directory for whichever of MySQL and MariaDB is installed."""
    program = find_program("mysqld", "mariadbd")
    options = ["--no-defaults", f"--user={getpass.getuser()}", f"--datadir={directory}/data"]
    if "MariaDB" in subprocess.check_output([program, "--version"], text=True):
        initializer = find_program("mariadb-install-db")
        subprocess.check_call([initializer, *options, "--auth-root-authentication-method=normal"])
    else:
        subprocess.check_call([program, *options, "--initialize-insecure"])
        options += ["--mysqlx=OFF", "--skip-log-bin"]
    port = find_free_port()
    # A relative socket path stays under the length limit of Unix sockets.
    options += [f"--bind-address={LOOPBACK_HOST}", f"--port={port}", "--socket=mysql.sock"]
    return ManagedProcess([program, *options], port=port)


def build_redis_process(directory):
    port = find_free_port()
    command = [find_program("redis-server"), "--bind", LOOPBACK_HOST, "--port", port, "--save", ""]
    return ManagedProcess(command, directory=directory, port=port)
