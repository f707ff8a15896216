from fastapi import APIRouter
from sqlalchemy import select

from waxwing.context import DatabaseSession

router = APIRouter(prefix="/health", include_in_schema=False)


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Answers while the event loop runs."""


@router.get("/ready", status_code=204)
async def check_readiness(session: DatabaseSession) -> None:
    """Answers 503 while the database is unreachable."""
    await session.execute(select(1))
