from decimal import Decimal

import pytest

from skydure.dashboard.progress import calculate_progress_percent
from tests.support import load_vectors


@pytest.mark.parametrize("vector", load_vectors("progress"), ids=lambda vector: vector["name"])
def test_progress_matches_vector(vector):
    percent = calculate_progress_percent(
        completed_area_m2=Decimal(vector["completedAreaM2"]),
        total_area_m2=Decimal(vector["totalAreaM2"]),
        open_parcel_count=vector["openParcelCount"],
    )

    assert str(percent) == vector["expected"]
