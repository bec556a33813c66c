from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect

from skydure.auth.access_tokens import create_access_token
from skydure.live.signals import Signal, publish_signal
from tests.support import wait_until


@contextmanager
def connect_member(client, member):
    wait_until(lambda: client.app.state.live_hub.is_connected)
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"accessToken": create_access_token(member)})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def publish_project_signal(signal_type, project):
    publish_signal(Signal(type=signal_type, team_id=project.team_id, project_id=project.id))


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_signal_names_the_changed_project(client, operator, project):
    with connect_member(client, operator) as websocket:
        publish_project_signal("parcels", project)

        assert websocket.receive_json() == {"type": "parcels", "projectId": str(project.id)}


def test_other_teams_signal_is_not_sent(client, admin, project, other_project):
    with connect_member(client, admin) as websocket:
        publish_project_signal("parcels", other_project)
        publish_project_signal("parcels", project)

        assert websocket.receive_json()["projectId"] == str(project.id)


def test_collaborator_gets_no_signal_of_an_uninvited_project(
    client, factory, admin, collaborator, project
):
    with connect_member(client, collaborator) as websocket:
        publish_project_signal("parcels", factory.create_project(admin))
        publish_project_signal("parcels", project)

        assert websocket.receive_json()["projectId"] == str(project.id)


def test_collaborator_gets_no_message_signal(client, collaborator, project):
    with connect_member(client, collaborator) as websocket:
        publish_project_signal("messages", project)
        publish_project_signal("parcels", project)

        assert websocket.receive_json()["type"] == "parcels"


def test_deactivation_closes_an_open_socket(client, session, operator):
    with connect_member(client, operator) as websocket:
        operator.active = False
        session.commit()
        publish_signal(Signal(type="team", team_id=operator.team_id, project_id=None))

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize("frame", ["not JSON", "{}", '{"accessToken": "invalid"}'])
def test_first_frame_without_a_valid_token_closes_the_socket(client, frame):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(frame)

        assert receive_close_code(websocket) == 4401
