"""The entry point of the Celery workers and beat: `celery --app skydure.worker`."""

import skydure.auth.tasks
import skydure.imports.tasks
import skydure.mail.tasks
import skydure.messages.tasks
import skydure.models
import skydure.teams.tasks  # noqa: F401
from skydure.celery_app import celery_app

__all__ = ["celery_app"]
