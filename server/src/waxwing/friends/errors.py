from waxwing.core.errors import ApiError


class UnknownPublicIdError(ApiError):
    status_code = 404
    code = "unknown_public_id"


class OwnPublicIdError(ApiError):
    status_code = 422
    code = "own_public_id"


class BlockedByCallerError(ApiError):
    status_code = 409
    code = "blocked_by_caller"
