import psycopg

from benchmarks.reads import list_read_requests
from benchmarks.seed import USER_NUMBERS, get_user_id, insert_rows
from tests.support.clients import ApiClient
from tests.support.statements import record_statements
from waxwing.core.pagination import MAX_PAGE_SIZE
from waxwing.users.sessions import create_session_token

SMALL_PAGE_SIZE = 2


async def test_no_list_runs_more_statements_for_a_larger_page(app, environment, database_url, begin_transaction):
    with psycopg.connect(database_url) as connection:
        insert_rows(connection, letter_count=4000, heavy_letter_count=400)
    user_id = get_user_id(USER_NUMBERS["heavy"])
    async with begin_transaction() as session:
        client = ApiClient(app, token=await create_session_token(session, environment.context.settings, user_id))

    async def count_statements(request, limit):
        with record_statements(environment.context.engine) as statements:
            items = await client.get_items(request.path, **request.query, limit=limit)
        assert len(items) >= min(limit, SMALL_PAGE_SIZE + 1), f"seed.sql has too few rows for {request.label}"
        return len(statements)

    requests = [
        request
        for request in list_read_requests(database_url, user_id)
        if request.is_paginated and request.label != "search_mailbox absent"
    ]
    small_page_counts = {request.label: await count_statements(request, SMALL_PAGE_SIZE) for request in requests}
    large_page_counts = {request.label: await count_statements(request, MAX_PAGE_SIZE) for request in requests}

    assert large_page_counts == small_page_counts
