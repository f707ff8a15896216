from waxwing.core.errors import ApiError


class InvalidPhoneError(ApiError):
    status_code = 422
    code = "invalid_phone"


class InvalidEmailError(ApiError):
    status_code = 422
    code = "invalid_email"


class WrongCodeError(ApiError):
    status_code = 422
    code = "wrong_code"


class ExpiredCodeError(ApiError):
    status_code = 422
    code = "expired_code"


class ContactTakenError(ApiError):
    status_code = 409
    code = "contact_taken"
