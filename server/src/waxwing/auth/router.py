from datetime import timedelta

from fastapi import APIRouter, Request

from waxwing.auth import codes, service
from waxwing.auth.schemas import CodeReceipt, CodeRequest, CodeVerification, SessionGrant
from waxwing.context import Context, DatabaseSession, Now
from waxwing.core.rate_limits import RateLimit, get_client_ip
from waxwing.users.dependencies import CurrentUser, UserSessionId
from waxwing.users.sessions import create_session_token

router = APIRouter(prefix="/auth", tags=["auth"])

CODES_PER_CONTACT = RateLimit("codes_per_contact", max_requests=5, window=timedelta(minutes=15))
DAILY_CODES_PER_CONTACT = RateLimit("daily_codes_per_contact", max_requests=20, window=timedelta(days=1))
CODES_PER_IP = RateLimit("codes_per_ip", max_requests=30, window=timedelta(minutes=15))
VERIFICATIONS_PER_IP = RateLimit("verifications_per_ip", max_requests=100, window=timedelta(minutes=15))


@router.post("/code")
async def request_code(body: CodeRequest, request: Request, context: Context) -> CodeReceipt:
    contact = body.contact.to_contact()
    await context.rate_limiter.enforce_limit(CODES_PER_IP, get_client_ip(request))
    await context.rate_limiter.enforce_limit(CODES_PER_CONTACT, contact.value)
    await context.rate_limiter.enforce_limit(DAILY_CODES_PER_CONTACT, contact.value)
    await codes.send_code(context, contact, body.language)
    return CodeReceipt(normalized_contact=contact.value)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, request: Request, context: Context, session: DatabaseSession, now: Now
) -> SessionGrant:
    contact = body.contact.to_contact()
    await context.rate_limiter.enforce_limit(VERIFICATIONS_PER_IP, get_client_ip(request))
    await codes.consume_code(session, contact, body.code, now)
    user = await service.get_or_create_user(session, contact, now)
    return SessionGrant(token=await create_session_token(session, context.settings, user.id), user_id=user.id)


@router.put("/contact", status_code=204)
async def change_contact(body: CodeVerification, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    contact = body.contact.to_contact()
    await codes.consume_code(session, contact, body.code, now)
    await service.set_contact(session, user, contact)


@router.delete("/session", status_code=204)
async def revoke_session(user: CurrentUser, user_session_id: UserSessionId, session: DatabaseSession) -> None:
    await service.revoke_session(session, user.id, user_session_id)
