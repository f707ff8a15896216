"""One-time codes that prove ownership of a phone number or e-mail address."""

import asyncio
import secrets
from datetime import datetime, timedelta

from passlib.hash import pbkdf2_sha256
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.auth.contacts import Contact, ContactKind
from waxwing.auth.errors import ExpiredCodeError, WrongCodeError
from waxwing.auth.models import SignInCode
from waxwing.context import AppContext
from waxwing.core.codes import normalize_code
from waxwing.core.limits import MAX_SIGN_IN_CODE_ATTEMPTS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES
from waxwing.core.text import Language, LocalizedText

CODE_SUBJECT = LocalizedText(en="{code} is your Waxwing code", zh="{code} 是你的 Waxwing 验证码")
CODE_BODY = LocalizedText(
    en="{code} is your Waxwing code. It works for {minutes} minutes. If you didn't ask for it, ignore this message.",
    zh="你的 Waxwing 验证码是 {code}，{minutes} 分钟内有效。如非本人操作，请忽略。",
)


async def send_code(context: AppContext, contact: Contact, language: Language) -> None:
    """Replace the code of contact and send the new one. No connection is held while the provider answers."""
    code = f"{secrets.randbelow(10**SIGN_IN_CODE_LENGTH):0{SIGN_IN_CODE_LENGTH}d}"
    values = {
        "code_hash": await asyncio.to_thread(pbkdf2_sha256.hash, code),
        "attempt_count": 0,
        "expires_at": context.providers.clock.now() + timedelta(minutes=SIGN_IN_CODE_TTL_MINUTES),
    }
    async with context.session_factory.begin() as session:
        await session.execute(
            insert(SignInCode)
            .values(contact=contact.value, **values)
            .on_conflict_do_update(index_elements=[SignInCode.contact], set_=values)
        )

    body = CODE_BODY.render(language, code=code, minutes=SIGN_IN_CODE_TTL_MINUTES)
    if contact.kind is ContactKind.PHONE:
        await context.providers.sms_sender.send_sms(contact.value, body)
    else:
        await context.providers.email_sender.send_email(contact.value, CODE_SUBJECT.render(language, code=code), body)


async def consume_code(session: AsyncSession, contact: Contact, typed_code: str, now: datetime) -> None:
    """Delete the code of contact if typed_code matches it. Otherwise commit the failed attempt and raise."""
    stored_code = await session.get(SignInCode, contact.value, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= now or stored_code.attempt_count >= MAX_SIGN_IN_CODE_ATTEMPTS:
        raise ExpiredCodeError("contact has no active code")
    if not await asyncio.to_thread(pbkdf2_sha256.verify, normalize_code(typed_code), stored_code.code_hash):
        stored_code.attempt_count += 1
        await session.commit()
        remaining_count = MAX_SIGN_IN_CODE_ATTEMPTS - stored_code.attempt_count
        if remaining_count == 0:
            raise ExpiredCodeError(f"attempt_count reached limit={MAX_SIGN_IN_CODE_ATTEMPTS}")
        raise WrongCodeError(f"code does not match, remaining_count={remaining_count}", count=remaining_count)
    await session.delete(stored_code)


async def delete_expired_codes(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.expires_at <= context.providers.clock.now()))
