from waxwing.core.errors import ApiError


class InsufficientBalanceError(ApiError):
    status_code = 409
    code = "insufficient_balance"
