import asyncio

from typer.testing import CliRunner

from tests.support.moderation import decide_first_case, post_report
from waxwing.cli import cli


async def run_command(database_url, *arguments):
    return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url})


async def test_set_role_accepts_the_id_as_the_app_shows_it(database_url, lena):
    public_id = lena.user.public_id.lower()

    await run_command(database_url, "set-role", f"{public_id[:4]}-{public_id[4:]}", "moderator")

    assert (await lena.get("/moderation/cases")).status_code == 200


async def test_set_role_fails_for_an_unknown_id(database_url, environment):
    result = await run_command(database_url, "set-role", "AAAA-AAAA", "moderator")

    assert result.exit_code == 2


async def test_moderation_log_names_the_moderator_action_and_target(database_url, outsider, moderator, post_id):
    await post_report(outsider, "post", post_id)
    await decide_first_case(moderator, "remove")

    result = await run_command(database_url, "moderation-log")

    assert result.stdout.endswith(f" {moderator.user.public_id} remove post {post_id}\n")
