from waxwing.core.errors import ApiError


class WorryResolvedError(ApiError):
    status_code = 409
    code = "worry_resolved"
