from datetime import timedelta

from waxwing.context import AppContext
from waxwing.core.blocked_words import check_blocked_words
from waxwing.core.rate_limits import RateLimit
from waxwing.users.models import User
from waxwing.users.service import check_not_suspended

PUBLIC_POSTS_PER_USER = RateLimit("public_posts", max_requests=60, window=timedelta(minutes=10))


async def check_public_posting(context: AppContext, author: User, text: str) -> None:
    """Refuse text if author is suspended or over the rate limit, or if text contains a blocked word."""
    check_not_suspended(author)
    await context.rate_limiter.enforce_limit(PUBLIC_POSTS_PER_USER, author.id)
    check_blocked_words(text, context.settings.blocked_words)
