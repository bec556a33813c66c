import json
import time
from pathlib import Path

VECTORS_DIRECTORY = Path(__file__).parents[2] / "test-vectors"


def load_vectors(name):
    """Reads test cases that the app's test suite runs too."""
    return json.loads((VECTORS_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))


def wait_until(get_value, timeout_seconds=30):
    """Polls get_value and returns its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value} stayed falsy for {timeout_seconds} s")
        time.sleep(0.05)
    return value
