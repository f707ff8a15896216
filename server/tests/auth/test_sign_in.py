import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.clients import get_error_code
from waxwing.auth.models import SignInCode

EMAIL = {"kind": "email", "value": "ann@example.com"}
BRITISH_PHONES = [
    {"kind": "phone", "value": value, "region": "GB"}
    for value in ("07400 123456", "+44 07400 123456", "0044 7400-123456", "\u202a+44 7400 123456\u202c")
]


@pytest.fixture
def request_code(anonymous, environment):
    async def request_and_read_code(contact):
        (await anonymous.post("/auth/code", json={"contact": contact})).raise_for_status()
        return re.search(r"\d{6}", environment.inbox.messages[-1].body).group()

    return request_and_read_code


async def verify_code(client, contact, code):
    return await client.post("/auth/verify", json={"contact": contact, "code": code})


def alter_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


async def test_verified_code_grants_working_token(anonymous, request_code):
    grant = (await verify_code(anonymous, EMAIL, await request_code(EMAIL))).json()

    response = await anonymous.get("/me", headers={"Authorization": f"Bearer {grant['token']}"})

    assert response.json()["email"] == "ann@example.com"


async def test_phone_spellings_share_one_account(anonymous, request_code):
    responses = [await verify_code(anonymous, phone, await request_code(phone)) for phone in BRITISH_PHONES]

    assert len({response.json()["userId"] for response in responses}) == 1


async def test_phone_spellings_share_one_rate_limit(anonymous, request_code):
    for phone in [*BRITISH_PHONES, BRITISH_PHONES[0]]:
        await request_code(phone)

    response = await anonymous.post("/auth/code", json={"contact": BRITISH_PHONES[1]})

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_code_requests_are_limited_per_ip_address(anonymous, request_code):
    for index in range(30):
        await request_code({"kind": "email", "value": f"user{index}@example.com"})

    assert get_error_code(await anonymous.post("/auth/code", json={"contact": EMAIL})) == "rate_limited"


async def test_email_ignores_case_and_surrounding_space(anonymous, request_code):
    code = await request_code({"kind": "email", "value": "Ann@Example.com "})

    assert (await verify_code(anonymous, EMAIL, code)).status_code == 200


async def test_code_ignores_spaces(anonymous, request_code):
    code = await request_code(EMAIL)

    assert (await verify_code(anonymous, EMAIL, f" {code[:3]} {code[3:]}")).status_code == 200


@pytest.mark.parametrize(
    ("contact", "expected_code"),
    [
        ({"kind": "phone", "value": "12", "region": "US"}, "invalid_phone"),
        ({"kind": "phone", "value": "call me"}, "invalid_phone"),
        ({"kind": "email", "value": "ann@example"}, "invalid_email"),
    ],
)
async def test_invalid_contact_names_the_cause(anonymous, contact, expected_code):
    assert get_error_code(await anonymous.post("/auth/code", json={"contact": contact})) == expected_code


async def test_code_is_stored_hashed(request_code, begin_transaction):
    code = await request_code(EMAIL)

    async with begin_transaction() as session:
        code_hash = await session.scalar(select(SignInCode.code_hash))

    assert code_hash.startswith("$pbkdf2-sha256$")
    assert code not in code_hash


async def test_code_is_single_use(anonymous, request_code):
    code = await request_code(EMAIL)
    await verify_code(anonymous, EMAIL, code)

    assert get_error_code(await verify_code(anonymous, EMAIL, code)) == "expired_code"


async def test_code_expires_after_ten_minutes(anonymous, request_code, clock):
    code = await request_code(EMAIL)
    clock.advance_by(timedelta(minutes=10))

    assert get_error_code(await verify_code(anonymous, EMAIL, code)) == "expired_code"


async def test_new_code_replaces_old_code(anonymous, request_code, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 111111)
    old_code = await request_code(EMAIL)
    monkeypatch.setattr("secrets.randbelow", lambda _bound: 222222)
    await request_code(EMAIL)

    assert get_error_code(await verify_code(anonymous, EMAIL, old_code)) == "wrong_code"


async def test_five_wrong_attempts_end_the_code(anonymous, request_code):
    code = await request_code(EMAIL)
    for _ in range(5):
        await verify_code(anonymous, EMAIL, alter_code(code))

    assert get_error_code(await verify_code(anonymous, EMAIL, code)) == "expired_code"


async def test_provider_outage_returns_service_unavailable(anonymous, environment):
    environment.inbox.is_available = False

    assert get_error_code(await anonymous.post("/auth/code", json={"contact": EMAIL})) == "service_unavailable"


async def test_revoked_session_is_unauthorized(lena):
    await lena.delete("/auth/session")

    assert (await lena.get("/me")).status_code == 401


async def test_verified_phone_is_added_to_the_account(lena, request_code):
    phone = BRITISH_PHONES[0]

    await lena.put("/auth/contact", json={"contact": phone, "code": await request_code(phone)})

    assert (await lena.get_json("/me"))["phone"] == "+447400123456"


async def test_contact_of_another_user_cannot_be_added(lena, mei, request_code):
    contact = {"kind": "email", "value": mei.user.email}

    response = await lena.put("/auth/contact", json={"contact": contact, "code": await request_code(contact)})

    assert get_error_code(response) == "contact_taken"
