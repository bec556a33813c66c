"""smpplib's client, with its gaps filled."""

import logging
import select
import socket
import ssl

from smpplib import command, consts
from smpplib.client import Client

LOGGER_NAME = "smpplib.client"

# Its debug lines hold whole PDUs, with phone numbers and the password.
logging.getLogger(LOGGER_NAME).setLevel(logging.ERROR)

# Parsing raises KeyError for a standard TLV that the PDU class does not declare.
for pdu_class in (command.DeliverSM, command.SubmitSMResp):
    for tlv_name in consts.OPTIONAL_PARAMS:
        pdu_class.params.setdefault(tlv_name, command.Param(type=command.ostr))


class SmppClient(Client):  # type: ignore[misc]
    def __init__(self, *, host: str, port: int, use_tls: bool, timeout_seconds: float) -> None:
        super().__init__(
            host, port, timeout_seconds, logger_name=LOGGER_NAME, allow_unknown_opt_params=True
        )
        self.use_tls = use_tls

    def _create_socket(self) -> socket.socket:
        """The base class passes no server_hostname, so it cannot verify a certificate."""
        tcp_socket: socket.socket = super()._create_socket()
        tcp_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        if not self.use_tls:
            return tcp_socket
        return ssl.create_default_context().wrap_socket(tcp_socket, server_hostname=self.host)

    def wait_until_readable(self, timeout_seconds: float) -> bool:
        # select does not see bytes that the TLS layer has already decrypted.
        if self.use_tls and self._socket.pending():
            return True
        readable_sockets, _, _ = select.select([self._socket], [], [], max(timeout_seconds, 0))
        return bool(readable_sockets)
