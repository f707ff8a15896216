import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException

from waxwing.core import errors
from waxwing.core.schemas import ApiModel

logger = structlog.get_logger()

ERRORS_BY_HTTP_STATUS: dict[int, type[errors.ApiError]] = {
    404: errors.NotFoundError,
    413: errors.BodyTooLargeError,
}


class ErrorResponse(ApiModel):
    code: str = Field(json_schema_extra=lambda schema: schema.update(enum=[*sorted(errors.list_error_codes())]))
    message: str
    params: errors.ErrorParams


def create_error_response(error: errors.ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), params=error.params)
    headers = {"Retry-After": str(error.params["seconds"])} if isinstance(error, errors.RateLimitedError) else None
    return JSONResponse(body.model_dump(), error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(errors.ApiError)
    async def handle_api_error(_request: Request, error: errors.ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return create_error_response(errors.InvalidRequestError(f"{location}: {first_error['msg']}"))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        error_class = ERRORS_BY_HTTP_STATUS.get(error.status_code, errors.InvalidRequestError)
        response = create_error_response(error_class(error.detail))
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(database_errors.DataError)
    async def handle_unstorable_value(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(errors.InvalidRequestError("a value is outside the range of its column type"))

    @app.exception_handler(database_errors.OperationalError)
    @app.exception_handler(database_errors.TimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return create_error_response(errors.ServiceUnavailableError("the database is unavailable"))
