import subprocess
import sys

from tests.processes import SERVER_DIRECTORY

GENERATOR_PATH = SERVER_DIRECTORY.parent / "dev/seed/generate_zip.py"


def generate_zip(directory, parcel_count):
    """Returns the content of a valid zip from the development seed's generator."""
    path = directory / "parcels.zip"
    subprocess.check_call([sys.executable, GENERATOR_PATH, path, f"--count={parcel_count}"])
    return path.read_bytes()
