from waxwing.core.errors import ApiError


class WorryResolvedError(ApiError):
    status_code = 409
    code = "worry_resolved"


class RewardsDisabledError(ApiError):
    status_code = 403
    code = "rewards_disabled"


class TooFewClaimantsError(ApiError):
    status_code = 422
    code = "too_few_claimants"
