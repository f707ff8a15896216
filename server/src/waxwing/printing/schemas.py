from waxwing.core.pagination import Page
from waxwing.core.schemas import ApiModel


class PreviewPage(ApiModel):
    page_number: int
    # A JPEG as a data URI.
    image_uri: str


class PrintPreview(Page[PreviewPage]):
    page_count: int
    # The first few characters of the letter that no print font has. Each prints as an empty box.
    unprintable_characters: list[str]
    has_recordings: bool
