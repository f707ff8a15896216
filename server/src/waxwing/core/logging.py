import logging
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger


def describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Replace exc_info with the exception's type and stack. Its message can quote a contact, address or letter."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else sys.exception() if exc_info is True else exc_info
    if isinstance(error, BaseException):
        cause = error.__cause__
        event["exception_type"] = type(error).__name__
        event["cause_type"] = type(cause).__name__ if cause else None
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}" for frame in traceback.extract_tb(error.__traceback__)
        ]
    return event


def configure_logging() -> None:
    """Write one JSON object a line to standard output, for the product and for its libraries' warnings."""
    processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        describe_exception,
    ]
    structlog.configure(processors=[*processors, structlog.processors.JSONRenderer()], cache_logger_on_first_use=True)
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    # APScheduler warns each second that a long task, such as an export, is still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
