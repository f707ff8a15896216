"""Walks every route, so that a new one is refused by default or has to be listed here."""

from collections import defaultdict
from uuid import uuid4

from fastapi.routing import iter_route_contexts
from sqlalchemy import select

from tests.support.operations import OPERATIONS, create_valid_bodies
from waxwing.app import create_api
from waxwing.core.database import Base
from waxwing.core.rate_limits import RateLimitCounter

PUBLIC_ROUTES = {"request_code", "verify_code", "get_config", "check_liveness", "check_readiness", "get_page_asset"}
# The token in the path is the credential, and an unknown one gets 404.
LINK_ROUTES = {"get_letter_page", "redirect_to_letter_media", "open_linked_letter"}
# Any signed-in user may do these to another user's profile, post or worry.
COMMUNITY_OPERATIONS = {
    *("block_user", "unblock_user", "get_author", "list_author_posts", "follow_author", "unfollow_author"),
    *("get_post", "like_post", "unlike_post", "list_comments", "create_comment"),
    *("get_worry", "hide_worry", "list_answers", "create_answer", "list_worry_rewards"),
}
# These act only on the caller's own rows, and succeed with an empty answer when there are none.
CALLER_SCOPED_ANSWERS = {
    "delete_friend_request": {(204, "")},
    "remove_friend": {(204, "")},
    "list_letter_orders": {(200, "[]")},
}

RESTRICTED_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if ("{" in operation.path or operation.is_for_moderators) and operation.name not in COMMUNITY_OPERATIONS
]


async def call_restricted_operations(client, resources):
    """Return the answers other than 403 and 404, by operation name. Operations on a letter also run on a draft."""
    bodies = create_valid_bodies(resources)
    answers = defaultdict(set)
    for operation in RESTRICTED_OPERATIONS:
        body = bodies[operation.name][0] if operation.takes_json else None
        draft_values = resources.path_values | {"letter_id": resources.draft["id"]}
        for path in {operation.path.format_map(values) for values in (resources.path_values, draft_values)}:
            response = await client.request(operation.method, path, json=body)
            if response.status_code not in (403, 404):
                answers[operation.name].add((response.status_code, response.text))
    return answers


async def read_all_rows(begin_transaction):
    tables = [table for table in Base.metadata.sorted_tables if table is not RateLimitCounter.__table__]
    async with begin_transaction() as session:
        return {table.name: sorted(map(repr, await session.execute(select(table)))) for table in tables}


async def test_every_route_outside_the_public_list_refuses_an_anonymous_caller(anonymous):
    # Unlike the OpenAPI file, this includes webhooks and link pages. tests/realtime covers the WebSocket.
    routes = [route for route in iter_route_contexts(create_api().routes) if route.methods]
    status_codes = {}
    for route in routes:
        response = await anonymous.request(min(route.methods), route.path_format.format_map(defaultdict(uuid4)))
        status_codes[route.name] = response.status_code

    other_status_codes = {name: code for name, code in status_codes.items() if code != 401}
    assert status_codes.keys() >= {operation.name for operation in OPERATIONS}
    assert other_status_codes.keys() == PUBLIC_ROUTES | LINK_ROUTES
    assert {other_status_codes[name] for name in LINK_ROUTES} == {404}


async def test_every_restricted_operation_refuses_an_outsider(resources, outsider):
    assert await call_restricted_operations(outsider, resources) == CALLER_SCOPED_ANSWERS


async def test_outsider_changes_no_row(resources, outsider, begin_transaction):
    initial_rows = await read_all_rows(begin_transaction)

    await call_restricted_operations(outsider, resources)

    assert await read_all_rows(begin_transaction) == initial_rows


async def test_owner_can_read_what_an_outsider_cannot(resources, lena):
    paths = [
        operation.path.format_map(resources.path_values)
        for operation in RESTRICTED_OPERATIONS
        if operation.method == "GET" and not operation.is_for_moderators
    ]

    assert [path for path in paths if not (await lena.get(path)).is_success] == []
