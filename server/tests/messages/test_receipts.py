from contextlib import closing

import pytest
import trustme
from sqlalchemy.exc import OperationalError

from skydure.messages.gateway import dispatcher
from skydure.messages.gateway.interface import GatewayConnectionError
from tests.messages.smsc import Smsc
from tests.messages.support import SteppedGateway, build_smpp_settings


@pytest.fixture
def due_message(parcel, queue_due_messages):
    queue_due_messages(parcel)


pytestmark = pytest.mark.usefixtures("due_message")


def receive_acknowledged(gateway, smsc, count):
    gateway.receive_until(lambda: len(smsc.list_acknowledged_ids()) == count)


@pytest.mark.parametrize(("timing", "receipt_count"), [("early", 1), ("repeated", 2)])
def test_early_or_repeated_receipt_delivers(api, smsc, gateway, timing, receipt_count):
    smsc.set_behavior(receiptTiming=timing)

    gateway.dispatch_all()
    receive_acknowledged(gateway, smsc, receipt_count)

    assert api.list_states() == ["delivered"]


def test_receipt_three_days_late_delivers_over_a_new_connection(api, smsc, connect_gateway, clock):
    smsc.set_behavior(receiptTiming="held")
    connect_gateway().dispatch_all()
    assert api.list_states() == ["sent"]
    smsc.drop_connections()
    clock.shift(3 * 24 * 3600)

    smsc.release_held()
    receive_acknowledged(connect_gateway(), smsc, 1)

    assert api.list_states() == ["delivered"]


@pytest.mark.parametrize(
    ("stat", "expected_state"),
    [
        ("ENROUTE", "sent"),
        ("ACCEPTD", "sent"),
        ("UNDELIV", "undelivered"),
        ("EXPIRED", "undelivered"),
    ],
)
def test_receipt_stat_decides_the_state(api, smsc, gateway, stat, expected_state):
    smsc.set_behavior(receiptStat=stat)

    gateway.dispatch_all()
    receive_acknowledged(gateway, smsc, 1)

    assert api.list_states() == [expected_state]


@pytest.mark.parametrize(
    ("provider_format", "setting", "expected_state"),
    [
        ("text", "same", "delivered"),
        ("decimal", "decimal", "delivered"),
        ("decimal", "same", "sent"),
    ],
)
def test_receipt_id_is_converted_only_by_setting(
    api, smsc, connect_gateway, provider_format, setting, expected_state
):
    smsc.set_behavior(receiptIdFormat=provider_format)
    gateway = connect_gateway(smpp_receipt_id_format=setting)

    gateway.dispatch_all()
    receive_acknowledged(gateway, smsc, 1)

    assert api.list_states() == [expected_state]


def test_receipt_that_was_not_stored_is_refused_and_redelivered(api, smsc, gateway, monkeypatch):
    def fail_once(session, receipt):
        monkeypatch.undo()
        raise OperationalError("INSERT", None, ConnectionResetError())

    monkeypatch.setattr(dispatcher, "record_receipt", fail_once)

    gateway.dispatch_all()
    receive_acknowledged(gateway, smsc, 1)

    assert api.list_states() == ["delivered"]


@pytest.fixture
def start_tls_smsc(tmp_path, monkeypatch):
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    def start(certificate_name):
        certificate = authority.issue_cert(certificate_name)
        certificate.private_key_and_cert_chain_pem.write_to_path(tmp_path / "smsc.pem")
        return Smsc(tmp_path, tmp_path / "smsc.pem")

    return start


def test_message_is_delivered_over_tls(api, start_tls_smsc):
    with (
        start_tls_smsc("127.0.0.1") as smsc,
        closing(SteppedGateway(build_smpp_settings(smsc))) as gateway,
    ):
        gateway.dispatch_all()
        receive_acknowledged(gateway, smsc, 1)

    assert api.list_states() == ["delivered"]


def test_certificate_of_another_host_is_refused(start_tls_smsc):
    with (
        start_tls_smsc("smsc.example.com") as smsc,
        pytest.raises(GatewayConnectionError, match="SSLCertVerificationError"),
    ):
        SteppedGateway(build_smpp_settings(smsc))
