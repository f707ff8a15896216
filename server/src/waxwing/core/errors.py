from typing import ClassVar

ErrorParams = dict[str, str | int | float]


class ApiError(Exception):
    """An error response. `code` is stable, and the app translates it with `params` as placeholder values.

    The message is for developers and holds no personal data.
    """

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **params: str | int | float) -> None:
        super().__init__(message)
        self.params: ErrorParams = params


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"


class TextTooLongError(ApiError):
    status_code = 422
    code = "text_too_long"


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    """The resource is absent, or the caller may not see it. The response does not say which."""

    status_code = 404
    code = "not_found"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def list_error_codes(base: type[ApiError] = ApiError) -> set[str]:
    """Return the codes of all imported subclasses of base."""
    return {code for subclass in base.__subclasses__() for code in (subclass.code, *list_error_codes(subclass))}
