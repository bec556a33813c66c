"""One JSON object per log line, for the application and for its libraries."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

from skydure.settings import get_settings

MOBILE_NUMBER_PATTERN = re.compile(r"(?<!\d)(\+?82[- ]?|0)10[- ]?\d{4}[- ]?\d{4}(?!\d)")
QUERY_STRING_PATTERN = re.compile(r"\?\S*")


def redact_phone_numbers(logger: WrappedLogger, method_name: str, event: EventDict) -> EventDict:
    """Covers values that the application does not control, such as exception messages."""
    return {
        key: MOBILE_NUMBER_PATTERN.sub("[phone]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def remove_query_string(record: logging.LogRecord) -> bool:
    """Filters uvicorn's access log, where a search parameter holds an owner's name or number."""
    record.msg = QUERY_STRING_PATTERN.sub("", record.getMessage())
    record.args = ()
    return True


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=shared_processors,
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            redact_phone_numbers,
            structlog.processors.JSONRenderer(ensure_ascii=False),
        ],
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(handlers=[handler], level=get_settings().log_level, force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        uvicorn_logger = logging.getLogger(name)
        uvicorn_logger.handlers.clear()
        uvicorn_logger.propagate = True
        uvicorn_logger.setLevel(logging.NOTSET)
    logging.getLogger("uvicorn.access").addFilter(remove_query_string)
