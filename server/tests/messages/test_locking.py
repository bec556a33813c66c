"""The gateway takes no project lock, so other writers must not deadlock with its row lock."""

from sqlalchemy import select

from skydure.database import open_transaction
from skydure.messages.models import OutgoingMessage
from skydure.messages.outgoing import refresh_unsent_messages
from tests.messages.support import queue_messages


def test_reupload_does_not_wait_for_a_message_of_another_team(
    session, factory, project, other_project
):
    # Many failed messages and one queued make the index on state the cheapest plan.
    parcels = [factory.create_parcel(project, owner_phone=None) for _ in range(5)]
    for status in ("scheduled", "started", "completed"):
        queue_messages(session, project, parcels, status)
    queue_messages(session, other_project, [factory.create_parcel(other_project)])
    message_id = session.scalar(select(OutgoingMessage.id).filter_by(state="queued"))

    with open_transaction() as gateway_session:
        gateway_session.get_one(OutgoingMessage, message_id, with_for_update=True)
        refresh_unsent_messages(session, project=project)
        session.commit()

    assert session.get_one(OutgoingMessage, message_id).state == "queued"
