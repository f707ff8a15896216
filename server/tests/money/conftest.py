import pytest

from tests.support.letters import create_draft
from tests.support.money import create_envelope_item, create_order
from waxwing.payments.reconciliation import find_discrepancies


@pytest.fixture
async def draft(lena, mei):
    return await create_draft(lena, to=mei)


@pytest.fixture
async def pending_order(lena, draft):
    """An envelope of 520 cents on the draft."""
    return await create_order(lena, create_envelope_item(draft))


@pytest.fixture
async def reconciled_ledger(begin_transaction):
    """Fails the test if it leaves the ledger at odds with any other table."""
    yield
    async with begin_transaction() as session:
        assert await find_discrepancies(session) == []
