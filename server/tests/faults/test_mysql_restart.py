from tests.faults.admin_client import build_status_change


def test_sync_is_refused_during_a_mysql_outage_and_loses_nothing(admin, mysql, create_zip):
    first_item, second_item, _ = map(build_status_change, admin.import_zip(create_zip(3)))
    admin.sync_items([first_item])

    mysql.kill()
    responses = [
        admin.send_request("POST", "/sync", json=[second_item]),
        admin.send_request("GET", "/ready"),
        admin.send_request("GET", "/health"),
    ]
    mysql.start()

    assert [response.status_code for response in responses] == [503, 503, 200]
    assert admin.list_statuses() == ["scheduled", "received", "received"]
    assert admin.sync_items([second_item]) == ["applied"]


def test_confirm_interrupted_by_a_mysql_restart_resumes(
    admin, mysql, create_zip, block_message_writes
):
    admin.enable_received_template()
    job = admin.preview_zip(create_zip(3))

    with block_message_writes() as wait_for_blocked_write:
        admin.confirm_job(job)
        wait_for_blocked_write()
        mysql.kill()
    mysql.start()

    assert admin.wait_for_job(job)["state"] == "confirmed"
    assert admin.list_statuses() == ["received"] * 3
    assert admin.count_messages() == 3
