"""The backup and restore procedure in docs/deployment.md."""

import subprocess

from integration_tests.support import users
from integration_tests.support.servers import HttpClient
from integration_tests.support.services import find_postgres_program
from tests.support.letters import create_draft, send_draft
from tests.support.media import create_media_element, upload_media
from tests.support.money import claim_envelope, create_envelope_item, get_balance_cents


def copy_database(source_url, destination_url, dump_path):
    subprocess.run([find_postgres_program("pg_dump"), "--format=custom", "--file", dump_path, source_url], check=True)
    restore_options = ["--no-owner", "--single-transaction", "--dbname", destination_url]
    subprocess.run([find_postgres_program("pg_restore"), *restore_options, dump_path], check=True)


def copy_bucket(client, source_bucket, destination_bucket):
    client.create_bucket(Bucket=destination_bucket)
    for page in client.get_paginator("list_objects_v2").paginate(Bucket=source_bucket):
        for entry in page["Contents"]:
            source = {"Bucket": source_bucket, "Key": entry["Key"]}
            client.copy_object(CopySource=source, Bucket=destination_bucket, Key=entry["Key"])


async def test_restored_copy_serves_the_same_letter_photo_and_balance(deployment, lena, mei, tmp_path):
    photo = await upload_media(lena)
    draft = await create_draft(lena, to=mei, elements=[create_media_element(photo)])
    order = await users.create_paid_order(lena, create_envelope_item(draft))
    (await send_draft(lena, draft)).raise_for_status()
    (await claim_envelope(mei, order)).raise_for_status()
    restored_settings = {"DATABASE_URL": deployment.postgres.get_database_url("restored"), "S3_BUCKET": "restored"}

    await deployment.postgres.execute_sql("CREATE DATABASE restored")
    copy_database(deployment.postgres.get_database_url(), restored_settings["DATABASE_URL"], tmp_path / "dump")
    copy_bucket(deployment.storage.client, deployment.storage.settings.s3_bucket, restored_settings["S3_BUCKET"])
    await deployment.run_command("migrate", **restored_settings)
    await deployment.run_command("reconcile", **restored_settings)

    async with deployment.create_api(**restored_settings) as api:
        restored_mei = HttpClient(api, mei.token)
        letter_path = f"/letters/{draft['id']}"
        assert await restored_mei.get_json(letter_path) == await mei.get_json(letter_path)
        assert await users.download_photo(restored_mei, photo) == await users.download_photo(mei, photo)
        assert await get_balance_cents(restored_mei) == order["amountCents"]
