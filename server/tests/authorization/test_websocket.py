import pytest

from skydure.live.signals import Signal, publish_signal
from tests.support import wait_until

READY_FRAME = '{"type":"ready"}'


@pytest.fixture
def websocket(client):
    wait_until(lambda: client.app.state.live_hub.is_connected)
    with client.websocket_connect("/live") as websocket:
        yield websocket


def authenticate_websocket(websocket, headers):
    """Returns the first frame's text, or the close code."""
    websocket.send_json({"accessToken": headers.get("Authorization", "").removeprefix("Bearer ")})
    message = websocket.receive()
    return message.get("text") or message["code"]


@pytest.mark.parametrize(
    ("actor", "expected_reply"),
    [
        ("anonymous", 4401),
        ("no_team", 4403),
        ("deactivated", 4401),
        ("collaborator", READY_FRAME),
        ("operator", READY_FRAME),
        ("admin", READY_FRAME),
    ],
)
def test_only_active_members_are_subscribed(own, websocket, actor, expected_reply):
    assert authenticate_websocket(websocket, own.get_headers(actor)) == expected_reply


def test_other_teams_admin_gets_only_their_own_signals(own, foreign, websocket):
    authenticate_websocket(websocket, foreign.get_headers("admin"))

    for scenario in (own, foreign):
        publish_signal(
            Signal(type="parcels", team_id=scenario.team_id, project_id=scenario.project_id)
        )

    assert websocket.receive_json() == {"type": "parcels", "projectId": str(foreign.project_id)}
