from waxwing.core.errors import ApiError


class AlreadyClaimedError(ApiError):
    status_code = 409
    code = "envelope_already_claimed"


class EnvelopeExhaustedError(ApiError):
    status_code = 409
    code = "envelope_exhausted"


class EnvelopeExpiredError(ApiError):
    status_code = 409
    code = "envelope_expired"


class TooManySharesError(ApiError):
    status_code = 422
    code = "too_many_shares"
