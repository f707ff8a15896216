import json
from datetime import timedelta

import httpx
import pytest
from prometheus_client import REGISTRY
from structlog.testing import capture_logs

from tests.support.clients import BASE_URL
from tests.support.letters import send_letter
from waxwing.core.logging import describe_exception
from waxwing.main import list_settings_errors
from waxwing.monitoring.backlog import measure_backlog
from waxwing.monitoring.middleware import RequestMonitor


@pytest.fixture
def monitored_client(app, environment):
    return httpx.AsyncClient(transport=httpx.ASGITransport(RequestMonitor(app)), base_url=BASE_URL)


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
async def test_health_check_needs_no_token(anonymous, path):
    assert (await anonymous.get(path)).status_code == 204


async def test_each_response_has_its_own_request_id(monitored_client):
    responses = [await monitored_client.get("/config") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2


async def test_request_log_names_the_route_and_not_the_path(monitored_client):
    with capture_logs() as events:
        await monitored_client.get("/l/secret-token?q=secret-text")

    assert [(event["route"], event["status_code"]) for event in events] == [("get_letter_page", 404)]
    assert "secret" not in json.dumps(events)


def test_logged_exception_omits_its_message():
    with pytest.raises(ValueError, match="ann") as caught:
        int("ann@example.com")

    event = describe_exception(None, "error", {"exc_info": caught.value})

    assert event["exception_type"] == "ValueError"
    assert "ann@example.com" not in json.dumps(event)


async def test_delivery_lag_is_the_wait_of_the_oldest_due_letter(environment, lena, mei, clock):
    await send_letter(lena, to=mei, send_at=clock.now() + timedelta(minutes=10))
    clock.advance_by(timedelta(minutes=30))

    await measure_backlog(environment.context)

    assert REGISTRY.get_sample_value("waxwing_delivery_lag_seconds") == pytest.approx(1200, abs=60)


def test_settings_errors_name_every_variable_and_no_value(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "too-short")
    monkeypatch.delenv("SMTP_HOST", raising=False)

    message = "\n".join(list_settings_errors())

    assert "SECRET_KEY" in message
    assert "SMTP_HOST" in message
    assert "too-short" not in message
