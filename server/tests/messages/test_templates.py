from datetime import datetime

import pytest

from skydure.messages.rendering import count_bytes, render_template
from skydure.parcels.status import ParcelStatus
from tests.messages.support import MessagesApi
from tests.support import load_vectors

VECTORS = load_vectors("messageBodies")


def parametrize_vectors(group_name):
    return pytest.mark.parametrize("vector", VECTORS[group_name], ids=lambda item: item["name"])


@parametrize_vectors("byteCounts")
def test_byte_count_matches_vector(vector):
    assert count_bytes(vector["body"]) == vector["expected"]


@parametrize_vectors("byteCounts")
def test_byte_count_is_the_length_that_the_carrier_receives(vector):
    body = render_template(
        "{owner}",
        owner=vector["body"],
        parcel="",
        status=ParcelStatus.STARTED,
        date=datetime.fromisoformat("2027-08-12T00:00Z"),
        team="",
    )

    assert len(body.encode("cp949")) == vector["expected"]


@parametrize_vectors("renderings")
def test_rendered_body_matches_vector(vector):
    values = vector["values"]
    parsed = {
        "status": ParcelStatus(values["status"]),
        "date": datetime.fromisoformat(values["date"]),
    }

    assert render_template(vector["template"], **values | parsed) == vector["expected"]


@parametrize_vectors("problems")
def test_saving_validates_the_body(api, vector):
    assert api.save_template(vector["template"]).json().get("code") == vector["expected"]


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        ("가" * 1000, None),
        ("가" * 1000 + ".", "templateTooLong"),
        ("a" * 8001, "invalidRequest"),
        ("완료 ✓", "unsupportedCharacter"),
    ],
    ids=["2000 bytes", "2001 bytes", "oversized", "outside CP949"],
)
def test_saving_enforces_carrier_limits(api, body, expected_code):
    assert api.save_template(body).json().get("code") == expected_code


def test_new_project_has_every_template_but_received_enabled(api):
    templates = api.get_resource("/templates").json()

    assert [(item["status"], item["enabled"], "{date}" in item["body"]) for item in templates] == [
        ("received", False, False),
        ("scheduled", True, False),
        ("started", True, True),
        ("completed", True, True),
    ]


def test_wording_belongs_to_one_project(api, client, factory, admin, parcel):
    second_project = factory.create_project(admin)
    second_api = MessagesApi(client, admin, second_project)

    api.save_template("{parcel} 끝", "completed")
    api.change_status(parcel, "received", "completed")
    second_api.change_status(factory.create_parcel(second_project), "received", "completed")

    assert api.get_message()["body"] == "죽산리 412-3 끝"
    assert second_api.get_message()["body"].endswith("방제를 8월 12일에 마쳤습니다.")


def test_disabled_template_creates_no_message(api, parcel):
    api.save_template("예정", "scheduled", enabled=False)

    api.change_status(parcel, "received", "scheduled")

    assert api.list_messages() == []


def test_edit_leaves_the_wording_of_queued_messages(api, parcel):
    api.save_template("12일 방제 예정", "scheduled")
    api.change_status(parcel, "received", "scheduled")

    api.save_template("13일 방제 예정", "scheduled")

    assert api.get_message()["body"] == "12일 방제 예정"


def test_context_has_a_sample_parcel_and_the_window(api, parcel):
    assert api.get_resource("/templates/context").json() == {
        "teamName": "김제 드론방제단",
        "sampleParcel": {
            "displayLabel": "죽산리 412-3",
            "ownerName": "박순자",
            "ownerPhoneMasked": "010-****-4821",
        },
        "hasSenderNumber": True,
        "windowStartHour": 7,
        "windowEndHour": 21,
    }


def test_another_team_cannot_save_a_template(client, other_admin, project):
    assert MessagesApi(client, other_admin, project).save_template("x").status_code == 404
