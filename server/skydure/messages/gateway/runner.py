"""The gateway's thread: takes the lock, connects, dispatches, and starts over after any error."""

import time
from contextlib import closing
from threading import Event, Thread

import structlog

from skydure.clock import get_current_time
from skydure.database import open_transaction
from skydure.messages.expiry import fail_abandoned_attempts
from skydure.messages.gateway.dispatcher import Dispatcher, store_receipt
from skydure.messages.gateway.interface import ConnectGateway, GatewayConnectionError, SmsGateway
from skydure.messages.gateway.lock import GatewayLock, open_gateway_lock
from skydure.messages.heartbeat import HEARTBEAT_INTERVAL, clear_heartbeat, record_heartbeat

logger = structlog.get_logger()

POLL_INTERVAL_SECONDS = 0.5
LOCK_TIMEOUT_SECONDS = 1


class GatewayRunner(Thread):
    def __init__(
        self, connect_gateway: ConnectGateway, *, rate_per_second: float, reconnect_seconds: float
    ) -> None:
        super().__init__(name="sms-gateway", daemon=True)
        self.connect_gateway = connect_gateway
        self.rate_per_second = rate_per_second
        self.reconnect_seconds = reconnect_seconds
        self.stop_event = Event()

    def run(self) -> None:
        while not self.stop_event.is_set():
            try:
                with open_gateway_lock() as lock:
                    if self.wait_for_lock(lock):
                        self.connect_and_dispatch(lock)
            except GatewayConnectionError as error:
                logger.warning("gateway_unreachable", error=str(error))
            except Exception:
                logger.exception("gateway_failed")
            self.stop_event.wait(self.reconnect_seconds)

    def stop(self) -> None:
        """Returns once the message in flight has its result."""
        self.stop_event.set()
        self.join()

    def wait_for_lock(self, lock: GatewayLock) -> bool:
        while not self.stop_event.is_set():
            if lock.acquire(LOCK_TIMEOUT_SECONDS):
                return True
        return False

    def connect_and_dispatch(self, lock: GatewayLock) -> None:
        with open_transaction() as session:
            fail_abandoned_attempts(session, submitted_before=get_current_time())
        try:
            with closing(self.connect_gateway(store_receipt)) as gateway:
                logger.info("gateway_connected")
                self.dispatch_while_locked(gateway, lock)
        finally:
            with open_transaction() as session:
                clear_heartbeat(session)

    def dispatch_while_locked(self, gateway: SmsGateway, lock: GatewayLock) -> None:
        dispatcher = Dispatcher(gateway, rate_per_second=self.rate_per_second)
        next_heartbeat_time = time.monotonic()
        while not self.stop_event.is_set() and lock.is_held():
            if time.monotonic() >= next_heartbeat_time:
                with open_transaction() as session:
                    record_heartbeat(session)
                next_heartbeat_time = time.monotonic() + HEARTBEAT_INTERVAL.total_seconds()
            if dispatcher.dispatch_round() == 0:
                gateway.receive_receipts(POLL_INTERVAL_SECONDS)
