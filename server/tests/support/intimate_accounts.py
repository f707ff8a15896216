from uuid import uuid4

from tests.support.letters import send_letter
from waxwing.letters.models import RecipientKind
from waxwing.letters.schemas import Recipient


class AccountRoutes:
    """Requests on one intimate account. Each method takes the client that sends the request."""

    def __init__(self, account_id):
        self.id = account_id
        self.path = f"/intimate-accounts/{account_id}"
        self.recipient = Recipient(kind=RecipientKind.INTIMATE_ACCOUNT, id=account_id, name="Sam")

    async def get_detail(self, client):
        return await client.get_json(self.path)

    async def list_entries(self, client):
        return await client.get_items(f"{self.path}/entries")

    async def create_code(self, client):
        return (await client.post(f"{self.path}/activation-code")).raise_for_status().json()["code"]

    async def hand_over(self, owner, holder):
        (await submit_code(holder, await self.create_code(owner))).raise_for_status()

    async def add_note(self, client, text="A wish", entry_id=None):
        return await client.put(f"{self.path}/entries/{entry_id or uuid4()}", json={"kind": "note", "text": text})

    async def send_letter(self, client, **content_options):
        return await send_letter(client, recipient=self.recipient, **content_options)

    async def send_heart(self, client):
        return await client.post(f"{self.path}/hearts")

    async def close(self, client):
        return await client.post(f"{self.path}/close")

    async def undo_activation(self, client):
        return await client.delete(f"{self.path}/holder")


def create_account_input(kind="partner", name="Sam", due_date=None):
    return {"kind": kind, "name": name, "dueDate": due_date}


async def create_account(owner, holder=None, **input_options):
    response = await owner.post("/intimate-accounts", json=create_account_input(**input_options))
    account = AccountRoutes(response.raise_for_status().json()["id"])
    if holder:
        await account.hand_over(owner, holder)
    return account


async def submit_code(client, code):
    return await client.post("/intimate-accounts/activations", json={"code": code})
