from uuid import uuid4

from dev.factories import create_draft_content, create_friend_recipient, create_text_element


def create_content(to=None, text="Dear friend,", elements=None, recipient=None, **options):
    """Return draft content as JSON. `to` is the client of a friend; `recipient` is any other Recipient."""
    if to:
        recipient = create_friend_recipient(to.user)
    content = create_draft_content(recipient, [create_text_element(text)] if elements is None else elements, **options)
    return content.model_dump(mode="json")


async def put_draft(client, content, letter_id=None, base_revision=0):
    return await client.put(f"/drafts/{letter_id or uuid4()}", json={"baseRevision": base_revision, "content": content})


async def create_draft(client, **content_options):
    return (await put_draft(client, create_content(**content_options))).raise_for_status().json()


async def send_draft(client, draft):
    return await client.post(f"/letters/{draft['id']}/send", json={"revision": draft["revision"]})


async def send_letter(client, **content_options):
    """Create and send a letter, and return its id."""
    draft = await create_draft(client, **content_options)
    (await send_draft(client, draft)).raise_for_status()
    return draft["id"]
