from typing import Annotated

import typer
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from waxwing.cli.runtime import run_transaction
from waxwing.core.codes import normalize_code
from waxwing.moderation.models import ModerationAction
from waxwing.users.models import Role, User

commands = typer.Typer()


@commands.command("set-role")
def set_user_role(public_id: Annotated[str, typer.Argument(help="The ID on the user's Me tab.")], role: Role) -> None:
    """Grant or revoke the moderator role."""

    async def update_role(session: AsyncSession) -> str | None:
        statement = update(User).filter_by(public_id=normalize_code(public_id), deleted_at=None).values(role=role)
        return await session.scalar(statement.returning(User.nickname))

    nickname = run_transaction(update_role)
    if nickname is None:
        raise typer.BadParameter(f"no user has public_id={public_id}")
    typer.echo(f"{nickname} now has role={role}")


@commands.command("moderation-log")
def print_moderation_log(limit: Annotated[int, typer.Option(min=1)] = 50) -> None:
    """Print the latest moderator actions: time, moderator's public ID, action and target."""

    async def load_lines(session: AsyncSession) -> list[str]:
        statement = select(ModerationAction, User.public_id).join(User).order_by(ModerationAction.created_at.desc())
        return [
            f"{action.created_at:%Y-%m-%d %H:%M %Z} {public_id} {action.kind} {action.target_type} {action.target_id}"
            for action, public_id in await session.execute(statement.limit(limit))
        ]

    for line in run_transaction(load_lines):
        typer.echo(line)
