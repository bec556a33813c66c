"""Paths to a full owner number beyond the one request per route that test_routes.py checks."""

import httpx2
import pytest

from skydure.imports.processing import process_job
from tests.authorization.calls import FULL_NUMBER_PATTERN, build_request
from tests.authorization.routes import ROUTES
from tests.processes import LOOPBACK_HOST, build_api_process

READ_ROUTES = [route for route in ROUTES if route.name.startswith("GET ")]


@pytest.mark.parametrize(
    ("column_map", "expected_state"),
    [
        ({"parcelNo": [0], "ownerName": 1, "ownerPhone": 2, "crop": 3, "address": 4}, "confirmed"),
        ({"parcelNo": [0], "ownerName": 2, "crop": 2, "address": 2}, "confirmed"),
        # Every row is rejected, so there is nothing to confirm.
        ({"parcelNo": [0, 2]}, "previewReady"),
    ],
    ids=["numbers in text cells", "phone column as text", "phone column in the key"],
)
def test_no_mapping_exposes_a_number_from_the_file(
    client, send_request, own, column_map, expected_state
):
    headers = own.get_headers("admin")
    response = client.put(f"/imports/{own.job_id}/column-map", json=column_map, headers=headers)
    assert response.is_success, response.text
    process_job(int(own.job_id))
    for route in READ_ROUTES:
        send_request(build_request(route, own), headers)

    client.post(f"/imports/{own.job_id}/confirm", json={}, headers=headers)
    process_job(int(own.job_id))

    assert client.get(f"/imports/{own.job_id}", headers=headers).json()["state"] == expected_state
    for route in READ_ROUTES:
        send_request(build_request(route, own), headers)


def test_outbox_search_does_not_confirm_the_hidden_digits(client, own):
    query = {"projectId": own.project_id, "search": "12344821"}

    response = client.get("/outbox", params=query, headers=own.get_headers("operator"))

    assert response.json()["messages"] == []


@pytest.mark.parametrize("phone", ["010-1234-48211", "010-1234-4821" * 2, ["010-1234-4821"]])
def test_refusal_does_not_repeat_the_number(send_request, own, phone):
    request = {
        "method": "PUT",
        "url": f"/parcels/{own.parcel_id}/owner-phone",
        "json": {"phone": phone},
    }

    assert send_request(request, own.get_headers("admin")).status_code == 422


def test_api_process_logs_no_number(own, capfd):
    searches = [
        "010-1234-4821",
        "010 1234 4821",
        "010.1234.4821",
        "+821012344821",
        "+82 10-1234-4821",
    ]
    with build_api_process({"LOG_LEVEL": "DEBUG"}) as process:
        base_url = f"http://{LOOPBACK_HOST}:{process.port}"
        with httpx2.Client(
            base_url=base_url, headers=own.get_headers("admin"), trust_env=False
        ) as api:
            capfd.readouterr()
            for search in searches:
                api.get("/outbox", params={"projectId": own.project_id, "search": search})
            api.put(f"/parcels/{own.parcel_id}/owner-phone", json={"phone": "010-5678-0937"})
        process.stop()

    log_lines = [
        line
        for line in "".join(capfd.readouterr()).splitlines()
        if "uvicorn" in line or "skydure" in line
    ]
    assert any("/owner-phone" in line for line in log_lines)
    assert [line for line in log_lines if FULL_NUMBER_PATTERN.search(line)] == []
