from waxwing.core.errors import ApiError


class UnsupportedMediaError(ApiError):
    status_code = 422
    code = "unsupported_media"


class MediaTooLargeError(ApiError):
    status_code = 413
    code = "media_too_large"


class MediaTooLongError(ApiError):
    status_code = 422
    code = "media_too_long"


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"


class StorageQuotaError(ApiError):
    status_code = 422
    code = "storage_quota_exceeded"
