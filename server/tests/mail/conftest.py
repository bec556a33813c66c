import email
import email.policy
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from skydure.mail import smtp
from skydure.mail.settings import MailSettings
from tests.processes import LOOPBACK_HOST, find_free_port


class MailSink:
    """An SMTP server's handler. recipient_reply is its answer to RCPT TO."""

    def __init__(self):
        self.recipient_reply = "250 OK"
        self.messages = []
        self.logins = []

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def mail_settings(monkeypatch):
    """Points the server at a free loopback port."""
    settings = MailSettings(
        smtp_host=LOOPBACK_HOST,
        smtp_port=find_free_port(),
        smtp_tls="none",
        mail_from="하늘두레 <no-reply@example.com>",
    )
    monkeypatch.setattr(smtp, "get_mail_settings", lambda: settings)
    return settings


@pytest.fixture
def start_sink(mail_settings, request):
    def start_controller(**options):
        sink = MailSink()
        controller = Controller(
            sink, LOOPBACK_HOST, mail_settings.smtp_port, authenticator=sink.record_login, **options
        )
        controller.start()
        request.addfinalizer(controller.stop)
        return sink

    return start_controller


@pytest.fixture
def tls_context(monkeypatch):
    """A server context whose certificate the mail client trusts."""
    authority = trustme.CA()
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(LOOPBACK_HOST).configure_cert(context)
    with authority.cert_pem.tempfile() as authority_path:
        monkeypatch.setenv("SSL_CERT_FILE", authority_path)
        yield context
