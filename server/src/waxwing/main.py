"""Production entry point of the API: `uvicorn waxwing.main:create_production_app --factory`."""

from fastapi import FastAPI

from waxwing.app import create_app
from waxwing.context import AppContext
from waxwing.core.settings import Settings
from waxwing.providers.production import create_production_providers


def create_production_context() -> AppContext:
    return AppContext(Settings(), create_production_providers())


def create_production_app() -> FastAPI:
    return create_app(create_production_context())
