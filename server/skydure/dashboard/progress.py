from decimal import ROUND_DOWN, Decimal

MAX_INCOMPLETE_PERCENT = Decimal("99.9")


def calculate_progress_percent(
    *, completed_area_m2: Decimal, total_area_m2: Decimal, open_parcel_count: int
) -> Decimal:
    """Rounds down to one decimal place, and returns 100.0 only when no parcel is open."""
    if total_area_m2 == 0:
        return Decimal("0.0")
    if open_parcel_count == 0:
        return Decimal("100.0")
    percent = (completed_area_m2 * 100 / total_area_m2).quantize(Decimal("0.1"), ROUND_DOWN)
    return min(percent, MAX_INCOMPLETE_PERCENT)
