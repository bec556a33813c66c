from datetime import timedelta
from functools import partial
from typing import Any

from celery import bootsteps

from skydure.celery_app import MESSAGES_QUEUE, celery_app, schedule_task
from skydure.database import open_transaction
from skydure.messages.expiry import expire_old_records
from skydure.messages.gateway.runner import GatewayRunner
from skydure.messages.gateway.smpp import SmppGateway
from skydure.messages.settings import SmppSettings

EXPIRY_INTERVAL = timedelta(minutes=1)


def create_gateway_runner(settings: SmppSettings) -> GatewayRunner:
    return GatewayRunner(
        partial(SmppGateway, settings),
        rate_per_second=settings.smpp_rate_per_second,
        reconnect_seconds=settings.smpp_reconnect_seconds,
    )


class GatewayStep(bootsteps.StartStopStep):
    """Runs the gateway in the worker of the messages queue. It polls MySQL and needs no Redis."""

    def include_if(self, parent: Any) -> bool:  # noqa: ANN401
        return MESSAGES_QUEUE in parent.app.amqp.queues.consume_from

    def start(self, parent: object) -> None:
        # StartStopStep stops this attribute when the worker shuts down.
        self.obj = create_gateway_runner(SmppSettings())
        self.obj.start()


@celery_app.task
def expire_messages() -> None:
    with open_transaction() as session:
        expire_old_records(session)


schedule_task(expire_messages, EXPIRY_INTERVAL)
celery_app.steps["worker"].add(GatewayStep)
