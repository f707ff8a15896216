from fastapi import APIRouter

from waxwing.account_deletion import preview, service
from waxwing.account_deletion.schemas import DeletionInput, DeletionPreview, DeletionResult
from waxwing.context import DatabaseSession, Now
from waxwing.users.dependencies import CurrentUser

router = APIRouter(prefix="/me/deletion", tags=["accountDeletion"])


@router.get("")
async def get_deletion_preview(user: CurrentUser, session: DatabaseSession) -> DeletionPreview:
    return await preview.get_preview(session, user.id)


@router.post("")
async def delete_own_account(
    body: DeletionInput, user: CurrentUser, session: DatabaseSession, now: Now
) -> DeletionResult:
    return DeletionResult(is_deleted=await service.delete_account(session, user, body, now))
