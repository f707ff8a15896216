from waxwing.core.errors import ApiError


class InvalidDueDateError(ApiError):
    status_code = 422
    code = "invalid_due_date"


class AccountClosedError(ApiError):
    status_code = 409
    code = "intimate_account_closed"


class AccountNotClosedError(ApiError):
    status_code = 409
    code = "intimate_account_not_closed"


class AccountActivatedError(ApiError):
    status_code = 409
    code = "intimate_account_activated"


class AccountNotActivatedError(ApiError):
    status_code = 409
    code = "intimate_account_not_activated"


class WrongActivationCodeError(ApiError):
    status_code = 422
    code = "wrong_activation_code"


class UsedActivationCodeError(ApiError):
    status_code = 409
    code = "used_activation_code"


class ExpiredActivationCodeError(ApiError):
    status_code = 422
    code = "expired_activation_code"


class OwnActivationCodeError(ApiError):
    status_code = 422
    code = "own_activation_code"


class UndoExpiredError(ApiError):
    status_code = 409
    code = "activation_undo_expired"


class HeartLimitError(ApiError):
    status_code = 409
    code = "heart_limit_reached"
