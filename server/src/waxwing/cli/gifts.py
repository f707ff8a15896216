import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError

from waxwing.cli.runtime import run_transaction
from waxwing.core.errors import ApiError, InvalidRequestError
from waxwing.gifts import catalogue
from waxwing.main import create_production_context
from waxwing.media.models import MediaKind
from waxwing.media.service import ingest_media

commands = typer.Typer(name="gifts", help="Manage the gift catalogue.", no_args_is_help=True)

Sku = Annotated[str, typer.Argument(help="The fulfilment provider's identifier of the item.")]
PICTURE_OPTION = typer.Option(exists=True, dir_okay=False, help="A square JPEG or PNG.")


@contextmanager
def report_invalid_input() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        raise typer.BadParameter("; ".join(f"{issue['loc'][0]}: {issue['msg']}" for issue in error.errors())) from error
    except ApiError as error:
        raise typer.BadParameter(str(error)) from error


async def upload_picture(path: Path) -> UUID:
    context = create_production_context()
    try:
        media = await ingest_media(context, None, path)
    finally:
        await context.close()
    if media.kind is not MediaKind.IMAGE:
        raise InvalidRequestError(f"picture={path} has kind={media.kind}")
    return media.key


@commands.command("list")
def list_gifts() -> None:
    """Print each gift's SKU, price in cents, state and names, separated by tabs."""
    for gift in run_transaction(catalogue.list_all_gifts):
        state = "active" if gift.is_active else "inactive"
        typer.echo(f"{gift.sku}\t{gift.price_cents}\t{state}\t{gift.name_en}\t{gift.name_zh}")


@commands.command("add")
def add_gift(
    sku: Sku,
    name_en: Annotated[str, typer.Option()],
    name_zh: Annotated[str, typer.Option()],
    description_en: Annotated[str, typer.Option()],
    description_zh: Annotated[str, typer.Option()],
    price_cents: Annotated[int, typer.Option(help="The price with postage.")],
    picture: Annotated[Path, PICTURE_OPTION],
) -> None:
    """Add a gift and put it on sale."""
    with report_invalid_input():
        new_gift = catalogue.NewGift(
            sku=sku,
            name_en=name_en,
            name_zh=name_zh,
            description_en=description_en,
            description_zh=description_zh,
            price_cents=price_cents,
        )
        media_key = asyncio.run(upload_picture(picture))
        run_transaction(lambda session: catalogue.add_gift(session, new_gift, media_key, datetime.now(UTC)))
    typer.echo(f"Added {new_gift.sku}")


@commands.command("update")
def update_gift(
    sku: Sku,
    name_en: str | None = None,
    name_zh: str | None = None,
    description_en: str | None = None,
    description_zh: str | None = None,
    price_cents: int | None = None,
    picture: Annotated[Path | None, PICTURE_OPTION] = None,
    is_active: Annotated[bool | None, typer.Option("--active/--inactive", help="Whether it is on sale.")] = None,
) -> None:
    """Change the given fields of a gift."""
    with report_invalid_input():
        changes = catalogue.GiftChanges(
            name_en=name_en,
            name_zh=name_zh,
            description_en=description_en,
            description_zh=description_zh,
            price_cents=price_cents,
            is_active=is_active,
            image_media_key=asyncio.run(upload_picture(picture)) if picture else None,
        )
        run_transaction(lambda session: catalogue.update_gift(session, sku, changes))
    typer.echo(f"Updated {sku}")
