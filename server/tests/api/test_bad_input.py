"""No input gives a 5xx. Requests name real resources, so that they reach the services and the database."""

import json
from base64 import urlsafe_b64encode
from unittest.mock import AsyncMock
from urllib.parse import quote
from uuid import UUID, uuid4

import httpx
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.support.operations import OPENAPI_PATH, OPERATIONS, create_valid_bodies

GENERATED_CASE_COUNT = 4
BAD_TEXTS = ["", " \u200b", "a\x00b", "\ud800", "%_\\'\"{0}", "9" * 5000]
BAD_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
BAD_NUMBERS = [-1, 2**31, 2**63, 10**400, 1e308, float("nan")]
BAD_SORT_KEYS = [
    *([value, str(UUID(int=0))] for value in ["a\x00b", "\ud800", 2**63, *BAD_DATES[2:]]),
    *([value] for value in ["a\x00b", 2**63, 10**40]),
]
BAD_CURSORS = [urlsafe_b64encode(json.dumps(sort_key).encode()).decode() for sort_key in BAD_SORT_KEYS]
BAD_DOCUMENTS = [b"", b"{", b"null", b"\xff\xfe", b"[" * 100_000, b'{"a":' * 900 + b"1" + b"}" * 900, b"9" * 5000]
# The caller chooses the id of what these create, and a second use of an id would be refused early.
NEW_ID_PARAMETERS = {"save_draft": "letter_id", "add_intimate_entry": "entry_id", "send_room_message": "message_id"}

JSON_OPERATIONS = [operation for operation in OPERATIONS if operation.takes_json]
QUERY_OPERATIONS = [operation for operation in OPERATIONS if operation.query_names]


class RequestSender:
    """Sends requests as the owner of resources, and collects in `failures` those that crash."""

    def __init__(self, owner, resources):
        self.owner = owner
        self.resources = resources
        self.failures = []
        self.error_codes = {}

    async def send_request(self, operation, content=None, query="", **path_values):
        client = self.resources.moderator if operation.is_for_moderators else self.owner
        new_ids = {NEW_ID_PARAMETERS[operation.name]: uuid4()} if operation.name in NEW_ID_PARAMETERS else {}
        url = f"{operation.path.format_map(self.resources.path_values | new_ids | path_values)}?{query}"
        try:
            headers = {"Content-Type": "application/json"}
            response = await client.request(operation.method, url, content=content, headers=headers)
            # A 401 means that an earlier request ended the session, so that this one tested nothing.
            if response.is_server_error or response.status_code == httpx.codes.UNAUTHORIZED:
                response.raise_for_status()
            self.error_codes[operation.name] = response.json()["code"] if response.is_error else None
        except Exception as error:
            self.failures.append(f"{operation.name} query={query:.200} content={content!r:.1000}: {error!r:.200}")


@pytest.fixture
def sender(lena, resources, environment, monkeypatch):
    monkeypatch.setattr(environment.context.rate_limiter, "enforce_limit", AsyncMock())
    return RequestSender(lena, resources)


def list_bad_values(value):
    if isinstance(value, int | float):
        return BAD_NUMBERS
    return BAD_TEXTS + BAD_DATES if value is None or value[:4].isdigit() else BAD_TEXTS


def generate_mutations(value):
    """Yield copies of the JSON value in which one leaf is bad, or one list is empty or holds duplicates."""
    if isinstance(value, dict):
        for key, child in value.items():
            for mutation in generate_mutations(child):
                yield value | {key: mutation}
    elif isinstance(value, list):
        yield from ([], value * 2)
        for index, child in enumerate(value):
            for mutation in generate_mutations(child):
                yield [*value[:index], mutation, *value[index + 1 :]]
    else:
        yield from list_bad_values(value)


def encode_text(text):
    return quote(text, safe="", errors="surrogatepass")


def generate_cases(schema, operation):
    cases = []

    @settings(
        max_examples=GENERATED_CASE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(schema[operation.path][operation.method].as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


async def test_unmutated_bodies_pass_validation(sender, resources):
    """Otherwise every mutation of a body would be refused for one reason, and would test nothing."""
    bodies = create_valid_bodies(resources)
    invalid_bodies = []

    for operation in JSON_OPERATIONS:
        for body in bodies[operation.name]:
            await sender.send_request(operation, json.dumps(body))
            if sender.error_codes[operation.name] == "invalid_request":
                invalid_bodies.append(body)

    assert invalid_bodies == []


async def test_bad_value_in_any_body_field(sender, resources):
    bodies = create_valid_bodies(resources)

    for operation in JSON_OPERATIONS:
        for body in bodies[operation.name]:
            for mutation in generate_mutations(body):
                if isinstance(mutation.get("id"), str) and mutation["id"] == body["id"]:
                    mutation["id"] = str(uuid4())
                await sender.send_request(operation, json.dumps(mutation))

    assert sender.failures == []


async def test_malformed_or_deep_json(sender):
    for operation in JSON_OPERATIONS:
        for document in BAD_DOCUMENTS:
            await sender.send_request(operation, document)

    assert sender.failures == []


async def test_bad_value_in_any_query_parameter(sender):
    for operation in QUERY_OPERATIONS:
        for name in operation.query_names:
            for value in BAD_TEXTS + BAD_CURSORS if name == "cursor" else BAD_TEXTS:
                # Search requires `query`. The last value of a repeated name is the one that counts.
                await sender.send_request(operation, query=f"query=friend&{name}={encode_text(value)}")

    assert sender.failures == []


async def test_unknown_id_in_any_path(sender, resources):
    bodies = create_valid_bodies(resources)
    unknown_ids = {name: uuid4() for name in resources.path_values}

    for operation in OPERATIONS:
        if "{" in operation.path:
            content = json.dumps(bodies[operation.name][0]) if operation.takes_json else None
            await sender.send_request(operation, content, **unknown_ids)

    assert sender.failures == []


@pytest.mark.parametrize("path", ["/l/{}", "/l/assets/{}", "/l/{}/media/" + str(UUID(int=0))])
async def test_bad_text_in_a_link_path(anonymous, path):
    responses = [await anonymous.get(path.format(encode_text(text))) for text in BAD_TEXTS if text]

    assert [response.url for response in responses if not response.is_client_error] == []


@pytest.mark.parametrize("path", ["/webhooks/payments", "/webhooks/fulfillment"])
@pytest.mark.parametrize(
    ("timestamp", "signature"), [("9" * 400, "v1,AA=="), ("nan", "v1,AA=="), (None, "v1"), (None, "v1,A")]
)
async def test_malformed_webhook_signature(anonymous, clock, path, timestamp, signature):
    timestamp = timestamp or str(int(clock.now().timestamp()))
    headers = {"webhook-id": "1", "webhook-timestamp": timestamp, "webhook-signature": signature}

    responses = [await anonymous.post(path, content=body, headers=headers) for body in (b"{}", b"\xff")]

    assert [response.status_code for response in responses] == [401, 401]


async def test_body_generated_from_the_schema(sender):
    schema = schemathesis.openapi.from_path(OPENAPI_PATH)

    for operation in JSON_OPERATIONS:
        for case in generate_cases(schema, operation):
            await sender.send_request(operation, json.dumps(case.body))

    assert sender.failures == []
