from uuid import UUID

from sqlalchemy import and_, delete, exists, or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.gallery.models import GalleryPost
from waxwing.letters.models import Letter
from waxwing.moderation.models import ModerationCase, Report, ReportTargetType


async def erase_moderation_data(session: AsyncSession, user_id: UUID) -> None:
    """Delete the cases about user_id and the text of their reports. Erase their posts and letters first.

    The case of a letter or anonymous post that outlives the account stays, without an author.
    """
    is_target_kept = or_(
        and_(
            ModerationCase.target_type == ReportTargetType.LETTER,
            exists().where(Letter.id == ModerationCase.target_id),
        ),
        and_(
            ModerationCase.target_type == ReportTargetType.POST,
            exists().where(GalleryPost.id == ModerationCase.target_id),
        ),
    )
    await session.execute(delete(ModerationCase).where(ModerationCase.author_id == user_id, ~is_target_kept))
    await session.execute(
        update(ModerationCase).filter_by(author_id=user_id).values(author_id=None, suspension_reason=None)
    )
    await session.execute(update(Report).filter_by(reporter_id=user_id).values(details=""))
