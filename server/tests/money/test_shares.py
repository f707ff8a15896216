from random import Random
from statistics import mean

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from waxwing.core.limits import MAX_ENVELOPE_CENTS, MAX_ENVELOPE_SHARES
from waxwing.red_envelopes.shares import calculate_share_cents


def draw_shares(total_cents, share_count, rng):
    shares = []
    for remaining_count in range(share_count, 0, -1):
        shares.append(calculate_share_cents(total_cents - sum(shares), remaining_count, rng))
    return shares


@settings(derandomize=True, database=None, deadline=None)
@given(
    share_count=st.integers(1, MAX_ENVELOPE_SHARES),
    spare_cents=st.integers(0, MAX_ENVELOPE_CENTS - MAX_ENVELOPE_SHARES),
    rng=st.randoms(),
)
def test_shares_are_positive_and_add_up(share_count, spare_cents, rng):
    shares = draw_shares(share_count + spare_cents, share_count, rng)

    assert min(shares) >= 1
    assert sum(shares) == share_count + spare_cents


@pytest.mark.parametrize("total_cents", [7, 1000])
def test_claim_order_gives_no_advantage(total_cents):
    rng = Random(1)

    draws = [draw_shares(total_cents, 5, rng) for _ in range(20_000)]

    mean_shares = [mean(shares) for shares in zip(*draws, strict=True)]
    assert mean_shares == pytest.approx([total_cents / 5] * 5, rel=0.02)
