"""A re-upload while a message of the parcel is queued."""

import pytest

from tests.imports.conftest import Importer
from tests.imports.layers import build_record, build_zip


@pytest.fixture
def importer(api, client, session, admin, project, clock):
    importer = Importer(client, session, admin, project)
    api.save_template("{owner}님 {parcel}", "received")
    importer.import_zip(build_zip([build_record(1, "박순자", "010-5550-0001")]))
    clock.shift(30)
    return importer


def test_queued_message_goes_to_the_new_owner_only(importer, smsc, gateway):
    importer.import_zip(build_zip([build_record(1, "정만수", "010-5550-0002")]))

    gateway.dispatch_all()

    received = [(message["to"], message["body"]) for message in smsc.list_messages()]
    assert received == [("821055500002", "정만수님 412-1")]


def test_new_owner_without_a_number_fails_the_message(api, importer, smsc, gateway):
    importer.import_zip(build_zip([build_record(1, "정만수", "")]))
    assert api.list_states() == ["invalid number"]

    gateway.dispatch_all()

    assert smsc.list_messages() == []


def test_removed_parcel_gets_no_message(api, importer, smsc, gateway, clock):
    job = importer.preview_zip(build_zip([build_record(2, "정만수", "010-5550-0002")]))
    importer.confirm_job(job, removeMissing=True)
    assert api.list_states() == ["cancelled", "queued"]

    clock.shift(30)
    gateway.dispatch_all()

    assert smsc.list_bodies() == ["정만수님 412-2"]
