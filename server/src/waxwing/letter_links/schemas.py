from waxwing.core.schemas import ApiModel


class LetterLinkStatus(ApiModel):
    is_active: bool
    is_taken_down: bool
    # Given to the writer only.
    url: str | None
