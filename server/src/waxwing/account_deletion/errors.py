from waxwing.core.errors import ApiError


class TransferInFlightError(ApiError):
    status_code = 409
    code = "transfer_in_flight"


class WalletNotEmptyError(ApiError):
    status_code = 409
    code = "wallet_not_empty"
