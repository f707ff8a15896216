from waxwing.core.errors import ApiError


class MissingRecipientError(ApiError):
    status_code = 422
    code = "missing_recipient"


class UnreachableRecipientError(ApiError):
    status_code = 409
    code = "unreachable_recipient"


class EmptyLetterError(ApiError):
    status_code = 422
    code = "empty_letter"


class ScheduleTooSoonError(ApiError):
    status_code = 422
    code = "schedule_too_soon"


class ScheduleTooLateError(ApiError):
    status_code = 422
    code = "schedule_too_late"


class LetterAlreadyDeliveredError(ApiError):
    status_code = 409
    code = "letter_already_delivered"
