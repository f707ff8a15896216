"""Production entry points of the API and worker processes."""

import asyncio
import gc

import uvicorn
from fastapi import FastAPI
from prometheus_client import start_http_server
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from waxwing.app import create_app
from waxwing.context import AppContext
from waxwing.core.logging import configure_logging
from waxwing.core.settings import Settings
from waxwing.monitoring.middleware import RequestMonitor
from waxwing.providers.production import PROVIDER_SETTINGS_CLASSES, create_production_providers
from waxwing.worker import SHUTDOWN_TIMEOUT_SECONDS, run_worker

MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class ProcessSettings(BaseSettings):
    bind_address: str = "127.0.0.1"
    # Comma-separated addresses or networks whose X-Forwarded-For header names the client.
    trusted_proxies: str = "127.0.0.1"
    metrics_port: int | None = None


def list_settings_errors() -> list[str]:
    """Return a line for each missing or invalid variable. The values are left out, since some are secrets."""
    lines = []
    for settings_class in (Settings, ProcessSettings, *PROVIDER_SETTINGS_CLASSES):
        try:
            settings_class()
        except ValidationError as error:
            lines += [f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()]
    return lines


def create_production_context() -> AppContext:
    if errors := list_settings_errors():
        raise SystemExit("\n".join(["Waxwing cannot start. Set these environment variables:", *errors]))
    return AppContext(Settings(), create_production_providers())


def start_process() -> AppContext:
    context = create_production_context()
    configure_logging()
    process_settings = ProcessSettings()
    if process_settings.metrics_port:
        start_http_server(process_settings.metrics_port, process_settings.bind_address)
    return context


def serve_api(app: FastAPI, port: int) -> None:
    app.add_middleware(RequestMonitor)
    process_settings = ProcessSettings()
    # Without it, each full garbage collection pauses all requests to scan the objects of the imported modules.
    gc.freeze()
    uvicorn.run(
        app,
        host=process_settings.bind_address,
        port=port,
        forwarded_allow_ips=process_settings.trusted_proxies,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # Without it, a request can inherit the request id of an earlier one on its connection.
        reset_contextvars=True,
        access_log=False,
        server_header=False,
        log_config=None,
    )


def run_api_process(port: int) -> None:
    serve_api(create_app(start_process()), port)


def run_worker_process() -> None:
    asyncio.run(run_worker(start_process()))
