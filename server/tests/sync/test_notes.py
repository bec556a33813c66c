from datetime import timedelta

from skydure.clock import get_current_time
from tests.sync.support import build_note, post_items


def test_fast_clock_does_not_let_a_note_supersede_the_next_one(client, factory, project, admin):
    parcel = factory.create_parcel(project)
    # The first device time is within MAX_CLOCK_LEAD of the sync, and the second is not.
    notes = [
        build_note(parcel, note, at=(get_current_time() + timedelta(minutes=lead)).isoformat())
        for note, lead in [("전선 주의", 9), ("전선 철거됨", 14)]
    ]

    *_, result = post_items(client, admin, *notes)

    assert (result["result"], result["parcel"]["note"]) == ("applied", "전선 철거됨")
