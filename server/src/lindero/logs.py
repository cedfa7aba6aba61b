"""One JSON object per line on standard error, for this package and its libraries alike."""

import logging.config

import structlog
from structlog.typing import Processor


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "json": {
                    "()": structlog.stdlib.ProcessorFormatter,
                    "processor": structlog.processors.JSONRenderer(),
                    "foreign_pre_chain": shared_processors,
                }
            },
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # Libraries stay at WARNING: below it they log URLs, headers and WebSocket frames.
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "lindero": {"level": level},
                # It warns at every interval while a long job is still running.
                "apscheduler": {"level": "ERROR"},
                "uvicorn": {"handlers": [], "propagate": True},
                "uvicorn.error": {"level": "INFO" if level == "DEBUG" else level},
                # RequestContextMiddleware writes the access log, with the request id.
                "uvicorn.access": {"handlers": [], "propagate": False},
            },
        }
    )
