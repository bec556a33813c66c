from functools import cache
from pathlib import Path

from skydure.settings import EnvironmentSettings


class ImportSettings(EnvironmentSettings):
    # The API and the workers of the default queue must share it.
    file_store_directory: Path


@cache
def get_import_settings() -> ImportSettings:
    return ImportSettings()
