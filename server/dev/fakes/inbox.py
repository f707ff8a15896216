from waxwing.core.schemas import ApiModel
from waxwing.providers.errors import ProviderError


class InboxMessage(ApiModel):
    recipient: str
    subject: str
    body: str


class FakeInbox:
    """An EmailSender and SmsSender that keeps its messages in memory."""

    def __init__(self) -> None:
        self.messages: list[InboxMessage] = []
        self.is_available = True

    async def send_email(self, address: str, subject: str, body: str) -> None:
        if not self.is_available:
            raise ProviderError("FakeInbox has is_available=False")
        self.messages.append(InboxMessage(recipient=address, subject=subject, body=body))

    async def send_sms(self, phone: str, text: str) -> None:
        await self.send_email(phone, "", text)

    def reset(self) -> None:
        self.messages.clear()
        self.is_available = True
