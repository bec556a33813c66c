"""The Celery application. MySQL is the queue of record; a task only says where to look."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task, signals

from skydure.logs import configure_logging
from skydure.redis_client import REDIS_TIMEOUT_SECONDS
from skydure.settings import get_settings

DEFAULT_QUEUE = "default"
MESSAGES_QUEUE = "messages"
# A child keeps the memory of its largest import, so it is replaced after one that exceeds this.
MAX_CHILD_MEMORY_KILOBYTES = 400_000


def build_celery_config() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            # These three and task_publish_retry make .delay() fail at once without Redis.
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        "task_default_queue": DEFAULT_QUEUE,
        "task_acks_late": True,
        "task_reject_on_worker_lost": True,
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_max_memory_per_child": MAX_CHILD_MEMORY_KILOBYTES,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("skydure")
celery_app.add_defaults(build_celery_config)


def schedule_task(task: "Task[[], None]", interval: timedelta) -> None:
    """Adds task to beat's schedule. A run that no worker has started within interval is dropped."""
    seconds = interval.total_seconds()

    def add_to_schedule(sender: Celery, **_: object) -> None:
        sender.add_periodic_task(seconds, task.s(), expires=seconds)

    celery_app.on_after_finalize.connect(add_to_schedule, weak=False)


@signals.setup_logging.connect
def configure_worker_logging(**_: object) -> None:
    configure_logging()
