from waxwing.core.errors import ApiError


class LetterNotDeliveredError(ApiError):
    status_code = 409
    code = "letter_not_delivered"


class PublicationBarredError(ApiError):
    status_code = 409
    code = "publication_barred"
