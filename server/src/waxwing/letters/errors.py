from waxwing.core.errors import ApiError


class DraftConflictError(ApiError):
    status_code = 409
    code = "draft_conflict"


class LetterAlreadySentError(ApiError):
    status_code = 409
    code = "letter_already_sent"


class InvalidRecipientError(ApiError):
    status_code = 422
    code = "invalid_recipient"


class TooManyPhotosError(ApiError):
    status_code = 422
    code = "too_many_photos"


class AudioTooLongError(ApiError):
    status_code = 422
    code = "audio_too_long"


class VideoTooLongError(ApiError):
    status_code = 422
    code = "video_too_long"


class LetterTooLargeError(ApiError):
    status_code = 422
    code = "letter_too_large"
