from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI

from waxwing.account_deletion.router import router as account_deletion_router
from waxwing.auth.router import router as auth_router
from waxwing.blocking.router import router as blocking_router
from waxwing.context import AppContext
from waxwing.core import limits
from waxwing.core.body_limit import BodyLimitErrorMiddleware
from waxwing.core.error_handlers import ErrorResponse, add_error_handlers
from waxwing.core.regions import list_regions
from waxwing.delivery.router import router as delivery_router
from waxwing.exports.router import router as exports_router
from waxwing.friends.router import router as friends_router
from waxwing.fulfillment.router import router as fulfillment_router
from waxwing.gallery.router import router as gallery_router
from waxwing.gifts.router import router as gifts_router
from waxwing.important_days.router import router as important_days_router
from waxwing.intimate_accounts.router import router as intimate_accounts_router
from waxwing.letter_links.router import router as letter_links_router
from waxwing.letters.draft_router import router as drafts_router
from waxwing.letters.router import router as letters_router
from waxwing.media.router import router as media_router
from waxwing.media_access.router import router as media_access_router
from waxwing.moderation.router import router as moderation_router
from waxwing.monitoring.router import router as monitoring_router
from waxwing.orders.router import router as orders_router
from waxwing.payments.router import router as payments_router
from waxwing.printing.router import router as printing_router
from waxwing.profiles.router import router as profiles_router
from waxwing.push.router import router as push_router
from waxwing.realtime.router import router as realtime_router
from waxwing.red_envelopes.router import router as red_envelopes_router
from waxwing.rooms.router import router as rooms_router
from waxwing.steps.router import router as steps_router
from waxwing.wallet.router import router as wallet_router
from waxwing.worries.router import router as worries_router

ROUTERS = [
    account_deletion_router,
    auth_router,
    blocking_router,
    delivery_router,
    drafts_router,
    exports_router,
    friends_router,
    fulfillment_router,
    gallery_router,
    gifts_router,
    important_days_router,
    intimate_accounts_router,
    letter_links_router,
    letters_router,
    media_router,
    media_access_router,
    moderation_router,
    monitoring_router,
    orders_router,
    payments_router,
    printing_router,
    profiles_router,
    push_router,
    realtime_router,
    red_envelopes_router,
    rooms_router,
    steps_router,
    wallet_router,
    worries_router,
]


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    yield
    await context.close()


def create_api() -> FastAPI:
    """Return the routes and error handlers, without the resources that serve requests."""
    app = FastAPI(
        title="Waxwing",
        version=version("waxwing"),
        lifespan=lifespan,
        openapi_url=None,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
        separate_input_output_schemas=False,
        # FastAPI's telemetry logs would record the input of failed validations.
        telemetry={"logs": False},
    )
    add_error_handlers(app)
    app.add_middleware(BodyLimitErrorMiddleware)
    for router in ROUTERS:
        # A limit on the app itself would answer from outside BodyLimitErrorMiddleware.
        app.include_router(router, max_body_size=limits.MAX_JSON_BODY_BYTES)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    return app


def create_openapi_document() -> dict[str, Any]:
    limit_values = {name: value for name, value in vars(limits).items() if name.isupper()}
    return {**create_api().openapi(), "x-limits": limit_values, "x-regions": list_regions()}
