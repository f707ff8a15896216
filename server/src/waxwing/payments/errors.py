from waxwing.core.errors import ApiError


class ItemAlreadyPaidError(ApiError):
    status_code = 409
    code = "item_already_paid"


class ItemAlreadySentError(ApiError):
    status_code = 409
    code = "item_already_sent"


class OrderNotPendingError(ApiError):
    status_code = 409
    code = "order_not_pending"


class PaymentPendingError(ApiError):
    status_code = 409
    code = "payment_pending"


class PaymentNeededError(ApiError):
    status_code = 409
    code = "payment_needed"


class EnvelopeRecipientError(ApiError):
    status_code = 422
    code = "envelope_recipient_invalid"


class PrintedCopyRequiredError(ApiError):
    status_code = 422
    code = "printed_copy_required"


class GoodsScheduleTooLateError(ApiError):
    status_code = 422
    code = "goods_schedule_too_late"
