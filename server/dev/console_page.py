"""The page at /dev. Its controls call the routes of console.py and of the stand-ins."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment as TemplateEnvironment
from jinja2 import FileSystemLoader
from sqlalchemy import select

from dev.environment import Environment
from waxwing.context import DatabaseSession
from waxwing.users.models import User

router = APIRouter()

TEMPLATES = TemplateEnvironment(loader=FileSystemLoader(Path(__file__).parent), autoescape=True)
PREVIEW_URL = "http://localhost:8082"
MAX_LISTED_ITEMS = 12
CLOCK_STEPS = {"10 minutes": 600, "1 hour": 3600, "1 day": 86_400, "30 days": 2_592_000, "1 year": 31_557_600}


@router.get("/dev")
async def get_console_page(environment: Environment, session: DatabaseSession) -> HTMLResponse:
    users = select(User).where(User.nickname != "").order_by(User.created_at, User.nickname != "Lena", User.nickname)
    page = TEMPLATES.get_template("console.html").render(
        preview_url=PREVIEW_URL,
        users=await session.scalars(users.limit(MAX_LISTED_ITEMS)),
        now=environment.clock.now(),
        clock_steps=CLOCK_STEPS,
        messages=environment.inbox.messages[::-1][:MAX_LISTED_ITEMS],
        pushes=environment.push_service.messages[::-1][:MAX_LISTED_ITEMS],
        shipments=environment.fulfillment_provider.shipments.values(),
    )
    return HTMLResponse(page)
