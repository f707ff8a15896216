async def request_deletion(client, should_delete_posts=False, forfeited_cents=0):
    body = {"shouldDeletePosts": should_delete_posts, "forfeitedCents": forfeited_cents}
    return await client.post("/me/deletion", json=body)


async def delete_account(client, **options):
    assert (await request_deletion(client, **options)).json() == {"isDeleted": True}
