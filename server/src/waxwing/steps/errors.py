from waxwing.core.errors import ApiError


class StepDateOutOfRangeError(ApiError):
    status_code = 422
    code = "step_date_out_of_range"
