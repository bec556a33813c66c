"""Lists the warnings and changes of a plan, row by row."""

import re

from skydure.imports.merge import find_warning
from skydure.imports.plan import ImportPlan, Outcome, PlannedParcel
from skydure.imports.schemas import (
    AddedParcel,
    ColumnMap,
    ImportDetails,
    MissingParcel,
    RowWarning,
    UpdatedParcel,
)
from skydure.parcels.phones import mask_phone_like_values

LEADING_DIGIT_PATTERN = re.compile(r"\d(?=(?:\D*\d){4})")
MASKED_NUMBER_PATTERN = re.compile(r"\D*\d+-\*+-\d+\D*")
MAX_VALUE_LENGTH = 40


def build_details(plan: ImportPlan, column_map: ColumnMap) -> ImportDetails:
    warnings = (build_warning(planned, column_map) for planned in plan.parcels)
    return ImportDetails(
        warnings=list(filter(None, warnings)),
        added=[
            AddedParcel(row=planned.parcel.row, label=planned.values.display_label)
            for planned in ([] if plan.is_first_import else plan.list_parcels(Outcome.ADDED))
        ],
        updated=[
            UpdatedParcel(
                row=planned.parcel.row,
                label=planned.values.display_label,
                fields=planned.list_changed_fields(),
                moved_m=planned.measure_move(),
            )
            for planned in plan.list_parcels(Outcome.UPDATED)
        ],
        missing=[
            MissingParcel(
                label=stored.values.display_label, removable=stored.id in plan.removable_ids
            )
            for stored in plan.missing
        ],
    )


def build_warning(planned: PlannedParcel, column_map: ColumnMap) -> RowWarning | None:
    stored_values = planned.stored.values if planned.stored else None
    reason = find_warning(planned.parcel, stored_values, planned.values, column_map)
    if reason is None:
        return None
    return RowWarning(
        row=planned.parcel.row,
        label=planned.values.display_label,
        reason=reason,
        value=mask_phone_cell(planned.parcel.phone_text)[:MAX_VALUE_LENGTH],
    )


def mask_phone_cell(text: str) -> str:
    """A cell with a mistyped number, or with several, keeps only its last four digits."""
    masked_text = mask_phone_like_values(text)
    is_one_number = masked_text != text and MASKED_NUMBER_PATTERN.fullmatch(masked_text)
    return masked_text if is_one_number else LEADING_DIGIT_PATTERN.sub("*", text)
