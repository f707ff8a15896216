from waxwing.core.errors import ApiError


class GiftUnavailableError(ApiError):
    status_code = 409
    code = "gift_unavailable"
