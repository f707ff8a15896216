from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import console, console_page
from dev.environment import DevEnvironment
from dev.fakes import storage
from waxwing.app import create_app

LOOPBACK_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"


def create_dev_app(environment: DevEnvironment) -> FastAPI:
    """Return the production app with the routes of the stand-ins added."""
    app = create_app(environment.context)
    app.state.environment = environment
    app.include_router(console_page.router, include_in_schema=False)
    app.include_router(console.router, include_in_schema=False)
    app.include_router(storage.router, include_in_schema=False)
    environment.payment_service.mount_on(app)
    environment.fulfillment_provider.mount_on(app)
    # The browser preview has an origin of its own. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origin_regex=LOOPBACK_ORIGIN_PATTERN, allow_methods=["*"], allow_headers=["*"]
    )
    return app
