import asyncio

import pytest
from typer.testing import CliRunner

from dev.sample_data.gift_catalogue import render_picture
from tests.support.clients import get_error_code
from tests.support.goods import create_gift, create_gift_item, send_with_order
from tests.support.letters import create_draft
from tests.support.money import create_order, get_order, post_order
from waxwing.cli import cli
from waxwing.context import AppContext

ADD_OPTIONS = ["--name-en=Tea", "--name-zh=茶", "--description-en=Green", "--description-zh=绿茶"]


@pytest.fixture
def run_gifts_command(environment, database_url, monkeypatch):
    context = environment.context
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setattr(
        "waxwing.cli.gifts.create_production_context", lambda: AppContext(context.settings, context.providers)
    )
    return lambda *arguments: asyncio.to_thread(CliRunner().invoke, cli, ["gifts", *arguments])


@pytest.fixture
def picture_option(tmp_path):
    path = tmp_path / "tea.jpg"
    path.write_bytes(render_picture("jasmine-tea"))
    return f"--picture={path}"


async def test_catalogue_lists_the_cheapest_gift_first(environment, lena):
    expensive_gift, cheap_gift = await create_gift(environment, 1), await create_gift(environment, 0)

    assert [gift["id"] for gift in await lena.get_items("/gifts")] == [str(cheap_gift.id), str(expensive_gift.id)]


async def test_added_gift_is_on_sale(run_gifts_command, picture_option, lena):
    await run_gifts_command("add", "tea", *ADD_OPTIONS, "--price-cents=6800", picture_option)

    assert [(gift["nameZh"], gift["priceCents"]) for gift in await lena.get_items("/gifts")] == [("茶", 6800)]


async def test_add_names_an_invalid_price(run_gifts_command, picture_option):
    result = await run_gifts_command("add", "tea", *ADD_OPTIONS, "--price-cents=0", picture_option)

    assert result.exit_code == 2
    assert "price_cents" in result.output


async def test_add_refuses_a_duplicate_sku(environment, run_gifts_command, picture_option):
    gift = await create_gift(environment)

    result = await run_gifts_command("add", gift.sku, *ADD_OPTIONS, "--price-cents=1", picture_option)

    assert result.exit_code == 2


async def test_list_includes_an_inactive_gift(environment, run_gifts_command):
    gift = await create_gift(environment)
    await run_gifts_command("update", gift.sku, "--inactive")

    assert f"{gift.sku}\t{gift.price_cents}\tinactive" in (await run_gifts_command("list")).output


async def test_inactive_gift_leaves_the_catalogue(environment, run_gifts_command, lena):
    await run_gifts_command("update", (await create_gift(environment)).sku, "--inactive")

    assert await lena.get_items("/gifts") == []


async def test_inactive_gift_cannot_be_ordered(environment, run_gifts_command, lena):
    gift = await create_gift(environment)
    await run_gifts_command("update", gift.sku, "--inactive")

    response = await post_order(lena, create_gift_item(await create_draft(lena), gift))

    assert get_error_code(response) == "gift_unavailable"


async def test_price_change_leaves_an_existing_order(environment, run_gifts_command, lena):
    gift = await create_gift(environment)
    order = await create_order(lena, create_gift_item(await create_draft(lena), gift))

    await run_gifts_command("update", gift.sku, "--price-cents=1")

    assert (await get_order(lena, order))["amountCents"] == gift.price_cents


async def test_recipient_sees_the_gift_without_its_price(environment, lena, mei):
    gift = await create_gift(environment)
    order = await send_with_order(environment, lena, gift, to=mei)

    attachments = await mei.get_json(f"/letters/{order['letterId']}/attachments")

    assert attachments["gift"]["nameEn"] == gift.name_en
    assert "priceCents" not in attachments["gift"]
