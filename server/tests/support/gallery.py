from tests.support.letters import send_letter
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient

GALLERY_RECIPIENT = Recipient(kind=RecipientKind.OPEN, id=None, name="")
HISTORICAL_LETTER = {
    "title": "The orchard is ours",
    "authorName": "Edda Brook",
    "year": 1962,
    "source": "From a family album",
    "text": "We signed this morning.\nIt has forty trees.",
    "stamp": "plum",
}


async def put_publication(client, letter_id, title="A letter", note=""):
    return await client.put(f"/letters/{letter_id}/publication", json={"title": title, "note": note})


async def create_post(client, **content_options):
    """Send an open letter, and return the id of its post."""
    letter_id = await send_letter(client, recipient=GALLERY_RECIPIENT, **content_options)
    return (await client.get_json(f"/letters/{letter_id}/publication"))["postId"]


async def post_comment(client, post_id, text="Lovely."):
    return await client.post(f"/posts/{post_id}/comments", json={"text": text})


async def create_comment(client, post_id, text="Lovely."):
    return (await post_comment(client, post_id, text)).raise_for_status().json()["id"]


async def list_post_ids(client, feed="latest"):
    return [post["id"] for post in await client.get_items("/posts", feed=feed)]
