from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from waxwing.core import limits
from waxwing.core.schemas import ApiModel
from waxwing.core.text import create_text_validator
from waxwing.gallery.models import PostKind
from waxwing.letters.schemas import LetterBody
from waxwing.letters.stationery import Stamp
from waxwing.users.schemas import UserSummary

Title = Annotated[str, create_text_validator(limits.MAX_TITLE_CHARACTERS)]


class GalleryFeed(StrEnum):
    CURATED = "curated"
    LATEST = "latest"
    FOLLOWING = "following"


class Attribution(ApiModel):
    author_name: str
    year: int
    source: str


class PostSummary(ApiModel):
    """What anyone may know about a post. It names neither the letter nor its recipient."""

    id: UUID
    kind: PostKind
    author: UserSummary | None
    attribution: Attribution | None
    title: str
    excerpt: str
    stamp: Stamp
    like_count: int
    comment_count: int
    is_liked: bool
    is_curated: bool
    is_under_review: bool
    published_at: datetime


class PostDetail(PostSummary):
    note: str
    body: LetterBody
    is_caller_recipient: bool


class PostInput(ApiModel):
    title: Title
    note: Annotated[str, create_text_validator(limits.MAX_SHORT_TEXT_CHARACTERS, is_multiline=True, is_required=False)]


class HistoricalLetterInput(ApiModel):
    title: Title
    author_name: Title
    year: int = Field(ge=1)
    source: Title
    text: Annotated[str, create_text_validator(limits.MAX_LETTER_CHARACTERS, is_multiline=True)]
    stamp: Stamp


class Publication(ApiModel):
    """The state of a letter in the gallery, for its writer or recipient."""

    post_id: UUID | None
    can_publish: bool


class CommentInput(ApiModel):
    # Chosen by the app, so that a retry after a lost response posts nothing.
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[str, create_text_validator(limits.MAX_SHORT_TEXT_CHARACTERS, is_multiline=True)]


class PostComment(ApiModel):
    id: UUID
    author: UserSummary
    text: str
    is_under_review: bool
    created_at: datetime


class AuthorProfile(ApiModel):
    user: UserSummary
    post_count: int
    follower_count: int
    is_followed: bool
    is_blocked_by_caller: bool
